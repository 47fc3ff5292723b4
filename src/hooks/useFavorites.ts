import { addFavorite, getFavoriteIds, removeFavorite } from '@/db/repositories/favorites';
import type { FoodSnapshot } from '@/domain/food';
import { playConfirmationHaptic } from '@/services/haptics';

import { useDatabaseQuery, useWrite } from './useDatabase';

export function useFavoriteIds(): Set<string> {
  return useDatabaseQuery(getFavoriteIds);
}

interface FavoriteToggle {
  isFavorite: boolean;
  toggleFavorite(): void;
}

export function useFavoriteToggle(foodId: string, food: FoodSnapshot): FavoriteToggle {
  const write = useWrite();
  const isFavorite = useFavoriteIds().has(foodId);
  return {
    isFavorite,
    toggleFavorite() {
      const result = write((writer) =>
        isFavorite ? removeFavorite(writer, foodId) : addFavorite(writer, foodId, food),
      );
      if (result.ok) playConfirmationHaptic();
    },
  };
}
