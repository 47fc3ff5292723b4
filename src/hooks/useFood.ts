import type { UseQueryResult } from '@tanstack/react-query';

import { getLastAmounts } from '@/db/repositories/foodHistory';
import type { Portion } from '@/domain/diary';
import { restoreFood, type Food, type FoodSnapshot } from '@/domain/food';
import { getSuggestedPortion } from '@/domain/servings';
import { findFoodByBarcode, loadFood } from '@/foods/loadFoods';

import { useFoodQuery, useFoodSources } from './useFoodQuery';

export interface SuggestedFood {
  food: Food;
  portion: Portion;
}

/** Loads the food with `id` and the portion to offer for it. The data is null when there is none. */
export function useFood(id: string): UseQueryResult<SuggestedFood | null> {
  return useFoodQuery(['food', id], async (sources) => {
    const food = await loadFood(sources, id);
    const lastAmount = getLastAmounts(sources.db, [id]).get(id);
    return food && { food, portion: getSuggestedPortion(food, lastAmount) };
  });
}

export function useBarcodeLookup(): (gtins: string[]) => Promise<Food | null> {
  const sources = useFoodSources();
  return (gtins) => findFoodByBarcode(sources, gtins);
}

/** Returns the food of `snapshot`. The current food, if any, supplies only its icon and notes. */
export function useSnapshotFood(foodId: string, snapshot: FoodSnapshot): Food {
  const currentFood = useFood(foodId).data?.food;
  return currentFood ? { ...currentFood, ...snapshot } : restoreFood(foodId, snapshot);
}
