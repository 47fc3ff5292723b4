import type { FoodAmount, Portion } from './diary';
import { removeFloatNoise } from './numbers';
import { getHeadlineCount, getNutrition, type Headline } from './nutrition';
import { findServingOption, getQuantityRange } from './servings';
import { getDisplayUnit, isMeasureUnit, isMetricUnit, type UnitSystem } from './units';

/** `unlimited` means that even the largest quantity that can be entered fits. */
export type Fit = { kind: 'portion'; portion: Portion } | { kind: 'none' } | { kind: 'unlimited' };

/**
 * Returns the largest portion of the food of `amount` whose headline count is at most
 * `remainingGrams`. It is in whole g or ml, or in tenths of an oz, fl oz or serving, rounded down.
 * An `amount` that is already in a unit keeps that unit.
 */
export function getLargestFit(
  amount: Omit<FoodAmount, 'quantity' | 'foodId'>,
  remainingGrams: number,
  headline: Headline,
  units: UnitSystem,
): Fit {
  const { foodSnapshot } = amount;
  const { basis } = foodSnapshot;
  const keepsUnit = basis === 'count' || isMeasureUnit(amount.servingLabel);
  const unit = keepsUnit
    ? undefined
    : findServingOption(foodSnapshot, getDisplayUnit(basis, units));
  const { label, grams } = unit ?? { label: amount.servingLabel, grams: amount.grams };

  const countPerUnit = getHeadlineCount(
    getNutrition({ foodSnapshot, grams, quantity: 1 }),
    headline,
  );
  if (removeFloatNoise(countPerUnit) === 0) return { kind: 'unlimited' };

  const stepsPerUnit = isMetricUnit(label) ? 1 : 10;
  const quantity =
    Math.floor(removeFloatNoise((remainingGrams / countPerUnit) * stepsPerUnit)) / stepsPerUnit;
  const { min, max } = getQuantityRange(label);
  if (quantity < min) return { kind: 'none' };
  if (quantity > max) return { kind: 'unlimited' };
  return { kind: 'portion', portion: { servingLabel: label, grams, quantity } };
}
