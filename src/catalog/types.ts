import type { Food } from '@/domain/food';

/** The subset of expo-sqlite's asynchronous API that the catalog uses. */
export interface CatalogDatabase {
  getAllAsync<Row>(sql: string, params: (string | number)[]): Promise<Row[]>;
}

export type CatalogFilter = 'all' | 'brands' | 'drinks' | 'restaurants';

export interface FoodSearchRequest {
  /** Text as typed. An empty query lists the foods of the filter or restaurant in rank order. */
  query: string;
  filter?: CatalogFilter;
  /** Restricts the results to the chain with this name. */
  restaurant?: string;
  /** Zero-based. The pages of one query neither overlap nor skip a food. */
  pageIndex?: number;
}

export interface FoodSearchPage {
  foods: Food[];
  hasMore: boolean;
  /** The query that was searched after a typo was corrected; null when none was. */
  correctedQuery: string | null;
}

export interface Restaurant {
  name: string;
  itemCount: number;
}

export interface SourceCredit {
  name: string;
  publisher: string;
  terms: string;
  foodCount: number;
}

export interface CatalogInfo {
  dbVersion: number;
  edition: 'starter' | 'full';
  foodCount: number;
  brandCount: number;
  restaurantCount: number;
  barcodeCount: number;
  sources: SourceCredit[];
}

/** The read-only food database. */
export interface Catalog {
  searchFoods(request: FoodSearchRequest): Promise<FoodSearchPage>;
  /** Returns the foods that exist among `ids`, in no particular order. */
  getFoods(ids: string[]): Promise<Food[]>;
  /** `gtin` is the 14-digit form that `parseBarcode` returns. */
  findFoodByBarcode(gtin: string): Promise<Food | null>;
  /** Lists the chains whose name matches `query`, or all chains, best known first. */
  listRestaurants(query: string): Promise<Restaurant[]>;
  /** Lists the chains whose whole name is part of `query`. */
  listNamedRestaurants(query: string): Promise<Restaurant[]>;
  getInfo(): Promise<CatalogInfo>;
}
