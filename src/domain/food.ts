/** Nutrient amounts in grams, energy in kcal. `null` means unknown and is never treated as 0. */
export interface Nutrients {
  carbs: number;
  fiber: number | null;
  sugarAlcohol: number | null;
  kcal: number | null;
  protein: number | null;
  fat: number | null;
}

/** What `per100` refers to: 100 g, 100 ml, or one serving of unknown weight. */
export type Basis = 'mass' | 'volume' | 'count';

/** The `grams` value of one serving of a `count` food. It is never displayed. */
export const NOMINAL_SERVING_SIZE = 100;

export interface Serving {
  /** The whole amount without its weight, such as "1 medium" or "½ cup". */
  label: string;
  /** Size in the food's basis: g for `mass`, ml for `volume`, nominal for `count`. */
  grams: number;
  /** True when `label` is a volume of a liquid, so that `label` and `grams` give its density. */
  isVolume: boolean;
}

/** Everything needed to display and edit an amount of a food after that food is gone. */
export interface FoodSnapshot {
  name: string;
  brand: string | null;
  restaurant: string | null;
  basis: Basis;
  /** The first serving is the default. */
  servings: Serving[];
  per100: Nutrients;
  /** True for UK, EU and Australian labels, whose carbs already exclude fiber. */
  carbsExcludeFiber: boolean;
}

export type FoodSource = 'generic' | 'brand' | 'restaurant' | 'custom';

/** The catalog stores an index into this list, so a change requires a new `dbVersion`. */
export const FOOD_CATEGORIES = [
  'other',
  'fruit',
  'vegetable',
  'grain',
  'bread',
  'cereal',
  'pasta',
  'legume',
  'nut',
  'dairy',
  'cheese',
  'egg',
  'meat',
  'poultry',
  'seafood',
  'soup',
  'sandwich',
  'pizza',
  'meal',
  'snack',
  'candy',
  'dessert',
  'frozenDessert',
  'condiment',
  'oil',
  'drink',
  'coffee',
  'alcohol',
] as const;
export type FoodCategory = (typeof FOOD_CATEGORIES)[number];

/** Where a catalog food's nutrient values were published. */
export interface FoodOrigin {
  /** Short credit, such as "USDA" or "MenuStat". */
  publisher: string;
  /** The year of a restaurant food's menu; null for other foods. */
  year: number | null;
}

export interface Food extends FoodSnapshot {
  id: string;
  source: FoodSource;
  category: FoodCategory;
  isDrink: boolean;
  /** Qualifies a plain name, such as "Raw, with skin" for "Apple". */
  detail: string | null;
  origin: FoodOrigin | null;
  /** The ingredients name a sugar alcohol or allulose whose amount is not listed. */
  hasUnlistedSugarAlcohols: boolean;
}

/** Returns only the snapshot fields of `food`. */
export function createSnapshot(food: FoodSnapshot): FoodSnapshot {
  const { name, brand, restaurant, basis, servings, per100, carbsExcludeFiber } = food;
  return { name, brand, restaurant, basis, servings, per100, carbsExcludeFiber };
}

/** Returns the restaurant or brand of `food`, or null for a plain food. */
export function getVendorName(food: Pick<FoodSnapshot, 'brand' | 'restaurant'>): string | null {
  return food.restaurant ?? food.brand;
}

/** Returns the restaurant or brand of `food`, if any, followed by its name. */
export function getFoodLabel(food: FoodSnapshot): string {
  return `${getVendorName(food) ?? ''} ${food.name}`.trim();
}

/** Builds a food from the `snapshot` of one that no longer exists. */
export function restoreFood(id: string, snapshot: FoodSnapshot): Food {
  return {
    ...createSnapshot(snapshot),
    id,
    source: snapshot.restaurant ? 'restaurant' : snapshot.brand ? 'brand' : 'generic',
    category: 'other',
    isDrink: false,
    detail: null,
    origin: null,
    hasUnlistedSugarAlcohols: false,
  };
}
