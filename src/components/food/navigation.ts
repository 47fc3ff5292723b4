import { router } from 'expo-router';

import type { LocalDate } from '@/domain/dates';
import { selectDate } from '@/stores/diaryView';

/** Where a food picked through Search goes. Routes carry it in their `target` parameter. */
export type FoodTarget = 'diary' | 'preset';

/** Closes every form and shows Today at `date`. */
export function returnToToday(date: LocalDate): void {
  selectDate(date);
  router.dismissTo('/');
}
