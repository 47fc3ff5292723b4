import { addFavorite, listFavoriteIds, removeFavorite } from '@/db/repositories/favorites';
import type { FoodSnapshot } from '@/domain/food';
import { playConfirmationHaptic } from '@/services/haptics';

import { useDatabaseQuery, useWrite } from './useDatabase';

export function useFavoriteIds(): string[] {
  return useDatabaseQuery(listFavoriteIds);
}

interface FavoriteToggle {
  isFavorite: boolean;
  toggleFavorite(): void;
}

export function useFavoriteToggle(foodId: string, food: FoodSnapshot): FavoriteToggle {
  const write = useWrite();
  const isFavorite = useFavoriteIds().includes(foodId);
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
