import type { DatasetPrefix } from '@/catalog/format';
import type { SourceCredit } from '@/catalog/types';
import type { Basis, FoodCategory, Nutrients, Serving } from '@/domain/food';

export interface Vendor {
  source: 'brand' | 'restaurant';
  name: string;
}

/** Published nutrient values. `carbs` is null only until validation. */
export interface SourceNutrients extends Omit<Nutrients, 'carbs'> {
  carbs: number | null;
  sugars: number | null;
}

export const UNKNOWN_NUTRIENTS: Readonly<SourceNutrients> = {
  carbs: null,
  fiber: null,
  sugars: null,
  sugarAlcohol: null,
  kcal: null,
  protein: null,
  fat: null,
};

/** A food between its importer and the catalog file. */
export interface SourceFood {
  dataset: DatasetPrefix;
  sourceId: number;
  name: string;
  detail?: string;
  vendor: Vendor | null;
  category: FoodCategory;
  basis: Basis;
  servings: Serving[];
  nutrients: SourceNutrients;
  /** `nutrients` are per default serving instead of per 100 g or ml. */
  isPerServing?: boolean;
  hasUnlistedSugarAlcohols?: boolean;
  /** Alcohol may supply energy that the macronutrients do not explain. */
  mayContainAlcohol?: boolean;
  /** Other complete names, ranked like `name`. */
  aliases?: string[];
  /** Text that is searchable but not displayed. */
  keywords?: string;
  barcodes?: number[];
  /** The zero-based position in the table of everyday foods. */
  everydayIndex?: number;
  /** Points for `prior` from what only the source knows, such as "this is baby food". */
  priorAdjustment?: number;
}

export type RejectRow = (reason: string) => void;

export interface Importer {
  credit: Omit<SourceCredit, 'foodCount'>;
  /** The files that it reads from the data directory. */
  fileNames: string[];
  /** Fewer accepted foods than this mean that the source is truncated. */
  minFoodCount: number;
  /** Returns the source's foods, and calls `rejectRow` for each row that it drops. */
  importFoods(dataDirectory: string, rejectRow: RejectRow): Promise<SourceFood[]>;
}

const DRINK_CATEGORIES: FoodCategory[] = ['drink', 'coffee', 'alcohol'];
const DRINKABLE_DAIRY =
  /^(?!.*\b(dry|dried|powder(ed)?|condensed|evaporated|cheese|cream(er)?|yogh?urt(?! (drink|smoothie)))\b).*(milk|\bkefir|\begg ?nog|\bdrink|\bsmoothie|\bshake)\b/i;

export function isDrink({ category, name }: Pick<SourceFood, 'category' | 'name'>): boolean {
  return (
    DRINK_CATEGORIES.includes(category) || (category === 'dairy' && DRINKABLE_DAIRY.test(name))
  );
}
