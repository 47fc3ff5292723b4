import { z } from 'zod';

import type { CustomFoodData } from './customFood';
import { createCustomFood, limitCalories, MAX_NAME_LENGTH, NUTRIENT_RANGE } from './customFoodForm';
import type { FoodAmount } from './diary';
import type { Nutrients } from './food';
import { createNumberField } from './numberField';
import { formatGrams } from './numbers';
import { getNutrition, getTotals, scaleNutrients, type OptionalNutrient } from './nutrition';
import { createNameField } from './textField';
import { MEASURE_UNITS } from './units';

const YIELD_RANGE = { min: 1, max: 50_000 };

const dishFields = z.object({
  name: createNameField(MAX_NAME_LENGTH),
  /** The cooked weight or the number of portions, according to `yieldUnit`. */
  yieldAmount: createNumberField(YIELD_RANGE),
  yieldUnit: z.enum(['g', 'oz', 'portions']),
});

export type DishFormValues = z.input<typeof dishFields>;

/** Returns the fiber of `item` that its net carbs subtract. */
function getSubtractedFiber(item: FoodAmount): number {
  const { carbs, fiber } = getNutrition(item);
  return item.foodSnapshot.carbsExcludeFiber ? 0 : Math.min(fiber ?? 0, carbs);
}

/**
 * Sums `items` into one label whose net carbs equal the sum of theirs. It therefore counts only the
 * fiber and sugar alcohols that each item subtracts. Other partly known nutrients become unknown.
 */
function sumIngredients(items: FoodAmount[]): Nutrients {
  const totals = getTotals(items);
  const getCompleteTotal = (nutrient: OptionalNutrient): number | null =>
    totals.partialNutrients.includes(nutrient) ? null : totals[nutrient];
  const fiber = items.reduce((sum, item) => sum + getSubtractedFiber(item), 0);
  const sugarAlcohol = Math.max(0, totals.carbs - totals.netCarbs - fiber);
  return {
    carbs: totals.carbs,
    fiber: fiber > 0 || totals.fiber === 0 ? fiber : null,
    sugarAlcohol: totals.sugarAlcohol === null ? null : sugarAlcohol,
    kcal: getCompleteTotal('kcal'),
    protein: getCompleteTotal('protein'),
    fat: getCompleteTotal('fat'),
  };
}

/** Returns the schema that turns the dish cooked from `items` into a food per 100 g or portion. */
export function createDishSchema(items: FoodAmount[]): z.ZodType<CustomFoodData, DishFormValues> {
  const dish = sumIngredients(items);
  return dishFields.transform(({ name, yieldAmount, yieldUnit }, context) => {
    const isWeighed = yieldUnit !== 'portions';
    const servingCount = isWeighed
      ? (yieldAmount * MEASURE_UNITS[yieldUnit].metricSize) / 100
      : yieldAmount;
    const serving = scaleNutrients(dish, 1 / servingCount);

    if (serving.carbs > (isWeighed ? 100 : NUTRIENT_RANGE.max)) {
      const message = isWeighed
        ? `The dish can’t weigh less than its ${formatGrams(dish.carbs)} of carbs.`
        : `A portion can have at most ${NUTRIENT_RANGE.max} g of carbs. Use more portions.`;
      context.addIssue({ code: 'custom', path: ['yieldAmount'], message });
      return z.NEVER;
    }
    return createCustomFood({
      ...serving,
      kcal: limitCalories(serving.kcal),
      name,
      brand: '',
      servingDescription: isWeighed ? '' : '1 portion',
      servingSize: isWeighed ? 100 : 1,
      servingUnit: isWeighed ? 'g' : 'piece',
      isDrink: false,
      carbsExcludeFiber: false,
      barcode: null,
    });
  });
}
