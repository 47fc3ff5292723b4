import type { Catalog } from '@/catalog/types';
import { findCustomFoodByBarcode, getCustomFoods } from '@/db/repositories/customFoods';
import { listFavorites } from '@/db/repositories/favorites';
import type { Database } from '@/db/userStore';
import { toFood } from '@/domain/customFood';
import { toFoodAmount, type FoodAmount, type Preset } from '@/domain/diary';
import { restoreFood, type Food } from '@/domain/food';
import { refreshAmount } from '@/domain/servings';

/** The two databases that hold foods. */
export interface FoodSources {
  db: Database;
  catalog: Catalog;
}

/** Returns the current version of each custom or catalog food among `ids`, by id. */
export async function loadFoods(sources: FoodSources, ids: string[]): Promise<Map<string, Food>> {
  const customFoods = getCustomFoods(sources.db, ids).map(toFood);
  // The user's own foods stay usable while the catalog is unavailable.
  const needsCatalog = customFoods.length < new Set(ids).size;
  const catalogFoods = needsCatalog ? await sources.catalog.getFoods(ids) : [];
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

/** Applies `refreshAmounts` to the items of all `presets` with one lookup. */
export async function refreshPresets(sources: FoodSources, presets: Preset[]): Promise<Preset[]> {
  const remainingItems = await refreshAmounts(
    sources,
    presets.flatMap((preset) => preset.items),
  );
  return presets.map(({ id, name, items }) => ({
    id,
    name,
    items: remainingItems.splice(0, items.length),
  }));
}

/** Lists the favorites, newest first. One whose food is gone is restored from its snapshot. */
export async function loadFavoriteFoods(sources: FoodSources): Promise<Food[]> {
  const favorites = listFavorites(sources.db);
  const foods = await loadFoods(
    sources,
    favorites.map((favorite) => favorite.id),
  );
  return favorites.flatMap(
    ({ id, foodSnapshot }) => foods.get(id) ?? (foodSnapshot ? restoreFood(id, foodSnapshot) : []),
  );
}

/** Returns the current food with `id`, or else the favorite that remains of it, or null. */
export async function loadFood(sources: FoodSources, id: string): Promise<Food | null> {
  const food = (await loadFoods(sources, [id])).get(id);
  return food ?? (await loadFavoriteFoods(sources)).find((favorite) => favorite.id === id) ?? null;
}

/** Returns the food with one of the barcodes `gtins`. The user's own food wins over the catalog's. */
export async function findFoodByBarcode(
  sources: FoodSources,
  gtins: string[],
): Promise<Food | null> {
  const customFood = gtins.map((gtin) => findCustomFoodByBarcode(sources.db, gtin)).find(Boolean);
  if (customFood) return toFood(customFood);
  const catalogFoods = await Promise.all(
    gtins.map((gtin) => sources.catalog.findFoodByBarcode(gtin)),
  );
  return catalogFoods.find(Boolean) ?? null;
}
