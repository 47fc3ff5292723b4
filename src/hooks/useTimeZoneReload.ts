import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { reloadIfTimeZoneChanged } from '@/services/timeZone';

/** Picks up a new time zone while the calling screen has focus, so that no open form is lost. */
export function useTimeZoneReload(): void {
  useFocusEffect(
    useCallback(() => {
      reloadIfTimeZoneChanged();
      const subscription = AppState.addEventListener('change', reloadIfTimeZoneChanged);
      return () => subscription.remove();
    }, []),
  );
}
