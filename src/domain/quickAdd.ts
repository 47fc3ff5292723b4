import { z } from 'zod';

import { checkCarbParts, MAX_NAME_LENGTH, NUTRIENT_RANGE } from './customFoodForm';
import { formatFieldValue } from './customFoodFormValues';
import type { FoodAmount } from './diary';
import { NOMINAL_SERVING_SIZE } from './food';
import { createNumberField, createOptionalNumberField } from './numberField';
import { getNutrition } from './nutrition';
import { createTextField } from './textField';

const DEFAULT_NAME = 'Quick add';
const SERVING = { label: '1 serving', grams: NOMINAL_SERVING_SIZE, isVolume: false };

export const quickAddSchema = z
  .object({
    carbs: createNumberField(NUTRIENT_RANGE),
    fiber: createOptionalNumberField(NUTRIENT_RANGE),
    name: createTextField(MAX_NAME_LENGTH),
  })
  .superRefine((fields, context) =>
    checkCarbParts({ ...fields, sugarAlcohol: null, carbsExcludeFiber: false }, context),
  )
  .transform(({ carbs, fiber, name }): FoodAmount => ({
    foodId: null,
    servingLabel: SERVING.label,
    grams: SERVING.grams,
    quantity: 1,
    foodSnapshot: {
      name: name || DEFAULT_NAME,
      brand: null,
      restaurant: null,
      basis: 'count',
      servings: [SERVING],
      per100: { carbs, fiber, sugarAlcohol: null, kcal: null, protein: null, fat: null },
      carbsExcludeFiber: false,
    },
  }));

export type QuickAddValues = z.input<typeof quickAddSchema>;

/** Returns the values that reopen a quick-add `amount`, or empty values without one. */
export function getQuickAddValues(amount: FoodAmount | undefined): QuickAddValues {
  if (!amount) return { carbs: '', fiber: '', name: '' };
  const { carbs, fiber } = getNutrition(amount);
  const { name } = amount.foodSnapshot;
  return {
    carbs: formatFieldValue(carbs),
    fiber: formatFieldValue(fiber),
    name: name === DEFAULT_NAME ? '' : name,
  };
}
