import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getMillisecondsUntilMidnight, type LocalDate } from '@/domain/dates';
import { setClock, useDiaryView } from '@/stores/diaryView';

import { useServices } from './useRuntime';

export function useToday(): LocalDate {
  return useDiaryView((view) => view.today);
}

/** Keeps `useToday` current across midnight and app resume. The root layout calls it once. */
export function useTodayUpdates(): void {
  const { getNow } = useServices();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;
    function updateToday(): void {
      const now = getNow();
      setClock(now);
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateToday, getMillisecondsUntilMidnight(now));
    }
    updateToday();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [getNow]);
}
