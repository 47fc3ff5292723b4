import { restoreFood, type Food, type FoodSnapshot } from './food';
import type { MeasureUnit } from './units';

export type ServingUnit = MeasureUnit | 'piece';

export interface CustomFoodData extends Omit<FoodSnapshot, 'restaurant'> {
  isDrink: boolean;
  /** A GTIN-14, or null. */
  barcode: string | null;
  /** The size and unit as typed, so that the form reopens with the same figures. */
  servingSize: number;
  servingUnit: ServingUnit;
}

export interface CustomFood extends CustomFoodData {
  id: string;
}

export function toFood(customFood: CustomFood): Food {
  const { id, isDrink } = customFood;
  const food = restoreFood(id, { ...customFood, restaurant: null });
  return { ...food, source: 'custom', category: isDrink ? 'drink' : 'other', isDrink };
}
