import type { Catalog } from '@/catalog/types';
import { getCustomFoods } from '@/db/repositories/customFoods';
import type { Database } from '@/db/userStore';
import { toFood } from '@/domain/customFood';
import { toFoodAmount, type FoodAmount } from '@/domain/diary';
import type { Food } from '@/domain/food';
import { refreshAmount } from '@/domain/servings';

/** The two databases that hold foods. */
export interface FoodSources {
  db: Database;
  catalog: Catalog;
}

/** Returns the current version of each custom or catalog food among `ids`, by id. */
export async function loadFoods(sources: FoodSources, ids: string[]): Promise<Map<string, Food>> {
  if (ids.length === 0) return new Map();
  const catalogFoods = await sources.catalog.getFoods(ids);
  const customFoods = getCustomFoods(sources.db, ids).map(toFood);
  return new Map([...catalogFoods, ...customFoods].map((food) => [food.id, food]));
}

/** Prepares saved `amounts` for logging again: each takes its current food, if that still exists. */
export async function refreshAmounts(
  sources: FoodSources,
  amounts: FoodAmount[],
): Promise<FoodAmount[]> {
  const ids = amounts.map((amount) => amount.foodId).filter((id) => id !== null);
  const foods = await loadFoods(sources, ids);
  return amounts.map((amount) => {
    const food = amount.foodId === null ? undefined : foods.get(amount.foodId);
    return refreshAmount(toFoodAmount(amount), food);
  });
}
