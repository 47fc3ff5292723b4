import type { LocalTime } from './dates';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snacks'] as const;
export type Meal = (typeof MEALS)[number];

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snacks: 'Snacks',
};

export const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

/** Returns the meal that is usually eaten at `time`. */
export function getDefaultMeal(time: LocalTime): Meal {
  if (time >= '04:00' && time < '11:00') return 'breakfast';
  if (time >= '11:00' && time < '15:00') return 'lunch';
  if (time >= '17:00' && time < '21:30') return 'dinner';
  return 'snacks';
}
