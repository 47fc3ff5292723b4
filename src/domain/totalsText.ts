import { formatCalories, formatDecimal, formatGrams, formatNutrient } from './numbers';
import type { OptionalNutrient, Totals } from './nutrition';

/** Formats one nutrient of `totals`. A "+" marks a sum from which some foods' values are missing. */
export function formatTotal(totals: Totals, nutrient: OptionalNutrient): string {
  const value = totals[nutrient];
  const isPartial = totals.partialNutrients.includes(nutrient);
  if (nutrient === 'kcal') return `${formatCalories(value)}${isPartial ? '+' : ''}`;
  return isPartial ? `${formatNutrient(value)}+ g` : formatGrams(value);
}

/** Formats a total against its goal, "28.0 / 30 g", or alone when `goalGrams` is 0. */
export function formatProgress(totalGrams: number, goalGrams: number): string {
  if (goalGrams === 0) return formatGrams(totalGrams);
  return `${formatNutrient(totalGrams)} / ${formatDecimal(goalGrams)} g`;
}
