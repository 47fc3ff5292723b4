import type { MealSlot } from '@/domain/diary';
import { useDiaryView } from '@/stores/diaryView';

/** Returns the date and meal that Search logs to. A form copies it into its own state on opening. */
export function useSearchSlot(): MealSlot {
  const date = useDiaryView((view) => view.selectedDate);
  const meal = useDiaryView((view) => view.searchMeal ?? view.defaultMeal);
  return { date, meal };
}
