import type { CustomFoodData } from '@/domain/customFood';
import type { FoodAmount } from '@/domain/diary';
import { NOMINAL_SERVING_SIZE, type FoodSnapshot, type Nutrients } from '@/domain/food';

export function createNutrients(values: Partial<Nutrients> = {}): Nutrients {
  return {
    carbs: 0,
    fiber: null,
    sugarAlcohol: null,
    kcal: null,
    protein: null,
    fat: null,
    ...values,
  };
}

/** Returns a made-up food whose one piece has `perPiece`. */
export function createTestSnapshot(name: string, perPiece: Partial<Nutrients>): FoodSnapshot {
  return {
    name,
    brand: null,
    restaurant: null,
    basis: 'count',
    servings: [{ label: '1 piece', grams: NOMINAL_SERVING_SIZE, isVolume: false }],
    per100: createNutrients(perPiece),
    carbsExcludeFiber: false,
  };
}

/** Returns one piece of a made-up food. */
export function createTestAmount(
  name: string,
  perPiece: Partial<Nutrients>,
  foodId: string | null = `test:${name}`,
): FoodAmount {
  const foodSnapshot = createTestSnapshot(name, perPiece);
  return {
    foodId,
    foodSnapshot,
    servingLabel: '1 piece',
    grams: NOMINAL_SERVING_SIZE,
    quantity: 1,
  };
}

export function createTestCustomFood(name: string, perPiece: Partial<Nutrients>): CustomFoodData {
  const { restaurant: _, ...snapshot } = createTestSnapshot(name, perPiece);
  return { ...snapshot, isDrink: false, barcode: null, servingSize: 1, servingUnit: 'piece' };
}
