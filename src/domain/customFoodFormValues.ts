import type { CustomFood } from './customFood';
import {
  formatServingSize,
  limitCalories,
  MAX_NAME_LENGTH,
  NUTRIENT_RANGE,
  type CustomFoodFormValues,
} from './customFoodForm';
import { getVendorName, type Food, type Nutrients } from './food';
import { formatDecimal } from './numbers';
import { scaleNutrients } from './nutrition';
import { getDefaultPortion } from './servings';

export const EMPTY_CUSTOM_FOOD_VALUES: CustomFoodFormValues = {
  name: '',
  brand: '',
  servingDescription: '',
  servingSize: '1',
  servingUnit: 'piece',
  carbs: '',
  fiber: '',
  sugarAlcohol: '',
  kcal: '',
  protein: '',
  fat: '',
  isDrink: false,
  carbsExcludeFiber: false,
  barcode: '',
};

/** Formats `value` for a field, with every digit that a label or a scale gives. */
export function formatFieldValue(value: number | null): string {
  return value === null ? '' : formatDecimal(value, 4);
}

function formatNutrientFields(
  per100: Nutrients,
  servingGrams: number,
): Record<keyof Nutrients, string> {
  const { carbs, fiber, sugarAlcohol, kcal, protein, fat } = scaleNutrients(
    per100,
    servingGrams / 100,
  );
  return {
    carbs: formatFieldValue(carbs),
    fiber: formatFieldValue(fiber),
    sugarAlcohol: formatFieldValue(sugarAlcohol),
    kcal: formatFieldValue(limitCalories(kcal)),
    protein: formatFieldValue(protein),
    fat: formatFieldValue(fat),
  };
}

/** Returns the values that reopen `food` as it was typed. */
export function getEditValues(food: CustomFood): CustomFoodFormValues {
  const { servingSize, servingUnit, isDrink, carbsExcludeFiber } = food;
  const { servingLabel, grams } = getDefaultPortion({ ...food, restaurant: null });
  return {
    ...formatNutrientFields(food.per100, grams),
    name: food.name,
    brand: food.brand ?? '',
    servingDescription:
      servingLabel === formatServingSize(servingSize, servingUnit) ? '' : servingLabel,
    servingSize: formatFieldValue(servingSize),
    servingUnit,
    isDrink,
    carbsExcludeFiber,
    barcode: food.barcode ?? '',
  };
}

function truncateText(text: string): string {
  return [...text].slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns the values of a copy of the catalog's `food`, for its default serving. */
export function getCopyValues(food: Food): CustomFoodFormValues {
  const [serving] = food.servings;
  const { label, grams } =
    serving && serving.grams <= NUTRIENT_RANGE.max ? serving : { label: '', grams: 100 };
  const isCounted = food.basis === 'count';
  return {
    ...formatNutrientFields(food.per100, grams),
    name: truncateText(food.name),
    brand: truncateText(getVendorName(food) ?? ''),
    servingDescription: truncateText(label),
    servingSize: isCounted ? '1' : formatFieldValue(grams),
    servingUnit: isCounted ? 'piece' : food.basis === 'mass' ? 'g' : 'ml',
    isDrink: food.isDrink,
    carbsExcludeFiber: food.carbsExcludeFiber,
    barcode: '',
  };
}
