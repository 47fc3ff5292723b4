import { toLocalTime } from '@/domain/dates';
import type { MealSlot } from '@/domain/diary';
import { getDefaultMeal } from '@/domain/meals';
import { useDiaryView } from '@/stores/diaryView';

import { useServices } from './useRuntime';

/** Returns the date and meal that Search logs to. A form copies it into its own state on opening. */
export function useSearchSlot(): MealSlot {
  const { getNow } = useServices();
  const date = useDiaryView((view) => view.selectedDate);
  const meal = useDiaryView((view) => view.searchMeal);
  return { date, meal: meal ?? getDefaultMeal(toLocalTime(getNow())) };
}
