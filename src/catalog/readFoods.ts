import { FOOD_CATEGORIES, type Food } from '@/domain/food';

import {
  BASES,
  FOOD_FLAGS,
  NUTRIENT_SCALE,
  SOURCES,
  formatFoodId,
  getDataset,
  type StoredServing,
} from './format';
import type { CatalogDatabase } from './types';

interface FoodRow {
  key: number;
  name: string;
  detail: string | null;
  vendor: string | null;
  source: number | null;
  category: number;
  basis: number;
  flags: number;
  servings: string;
  carbs: number;
  fiber: number | null;
  sugar_alcohol: number | null;
  kcal: number | null;
  protein: number | null;
  fat: number | null;
}

/** How a food is joined to one requested value, `requested.value`. */
const LOOKUP_CONDITIONS = {
  rank: 'foods.rank = requested.value',
  key: 'foods.key = requested.value',
  gtin: 'foods.rank = (SELECT food_rank FROM barcodes WHERE gtin = requested.value)',
};

function decodeEnum<Value>(values: readonly Value[], index: number): Value {
  const value = values[index];
  if (value === undefined) throw new Error(`Index ${index} is not one of ${values.join(', ')}`);
  return value;
}

function decodeFood(row: FoodRow): Food {
  const source = decodeEnum(SOURCES, row.source ?? 0);
  const servings = (JSON.parse(row.servings) as StoredServing[]).map(
    ([label, grams, isVolume]) => ({ label, grams, isVolume: isVolume === 1 }),
  );
  const [defaultServing] = servings;
  const divisor =
    row.flags & FOOD_FLAGS.isPerServing && defaultServing
      ? (NUTRIENT_SCALE * defaultServing.grams) / 100
      : NUTRIENT_SCALE;
  const decodeNutrient = (value: number | null): number | null =>
    value === null ? null : value / divisor;
  const { publisher, menuYear } = getDataset(row.key);

  return {
    id: formatFoodId(row.key),
    name: row.name,
    detail: row.detail,
    brand: source === 'brand' ? row.vendor : null,
    restaurant: source === 'restaurant' ? row.vendor : null,
    source,
    category: decodeEnum(FOOD_CATEGORIES, row.category),
    basis: decodeEnum(BASES, row.basis),
    servings,
    per100: {
      carbs: row.carbs / divisor,
      fiber: decodeNutrient(row.fiber),
      sugarAlcohol: decodeNutrient(row.sugar_alcohol),
      kcal: decodeNutrient(row.kcal),
      protein: decodeNutrient(row.protein),
      fat: decodeNutrient(row.fat),
    },
    carbsExcludeFiber: false,
    isDrink: (row.flags & FOOD_FLAGS.isDrink) !== 0,
    hasUnlistedSugarAlcohols: (row.flags & FOOD_FLAGS.hasUnlistedSugarAlcohols) !== 0,
    origin: { publisher, year: source === 'restaurant' ? menuYear : null },
  };
}

/** Returns the foods whose `column` is among `values`, in the order of `values`. */
export async function readFoods(
  database: CatalogDatabase,
  column: keyof typeof LOOKUP_CONDITIONS,
  values: number[],
): Promise<Food[]> {
  if (values.length === 0) return [];
  const rows = await database.getAllAsync<FoodRow>(
    `SELECT foods.key, foods.name, detail, vendors.name AS vendor, vendors.source, category, basis,
       flags, servings, carbs, fiber, sugar_alcohol, kcal, protein, fat
     FROM json_each(?) AS requested
     CROSS JOIN foods ON ${LOOKUP_CONDITIONS[column]}
     JOIN serving_lists ON serving_lists.id = foods.serving_list_id
     LEFT JOIN vendors ON vendors.id = foods.vendor_id
     ORDER BY requested.key`,
    [JSON.stringify(values)],
  );
  return rows.map(decodeFood);
}
