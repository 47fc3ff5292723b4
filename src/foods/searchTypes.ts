import type { CatalogFilter, Restaurant } from '@/catalog/types';
import type { FoodAmount, Preset } from '@/domain/diary';
import type { Food } from '@/domain/food';
import type { Meal } from '@/domain/meals';

export type SearchFilter = CatalogFilter | 'favorites' | 'custom' | 'presets';

export interface SearchRequest {
  query: string;
  filter: SearchFilter;
  /** The chain whose items the Restaurants filter lists. */
  restaurant: string | undefined;
  /** The meal whose usual foods an empty query suggests. */
  meal: Meal;
}

/** One tap on a result's "+" logs a food's `amount` or a preset's items. */
export type SearchResult =
  | { kind: 'food'; key: string; food: Food; amount: FoodAmount }
  | { kind: 'preset'; key: string; preset: Preset }
  | { kind: 'restaurant'; key: string; restaurant: Restaurant };

export interface SearchSection {
  title: string;
  data: SearchResult[];
}

export interface SearchPage {
  sections: SearchSection[];
  hasMore: boolean;
  correctedQuery: string | null;
}
