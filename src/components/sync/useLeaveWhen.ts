import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { goBack } from '@/components/ui/ScreenHeader';

/** Closes the screen once `isFinished` and it is in front, so a late response closes no other. */
export function useLeaveWhen(isFinished: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (isFinished) goBack();
    }, [isFinished]),
  );
}
