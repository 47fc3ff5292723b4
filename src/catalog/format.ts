/** The encodings that the catalog's build writes and the app reads. See docs/food-data.md. */
import type { Basis, FoodSource } from '@/domain/food';
import { isStopWord } from '@/domain/searchText';

/** The catalog stores an index into this list, so new datasets go at its end. */
const DATASETS = [
  { prefix: 'sr28', idLength: 5, publisher: 'USDA', menuYear: 2015 },
  { prefix: 'fndds', idLength: 1, publisher: 'USDA', menuYear: 2023 },
  { prefix: 'fdc', idLength: 1, publisher: 'USDA', menuYear: null },
  { prefix: 'menustat', idLength: 1, publisher: 'MenuStat', menuYear: 2022 },
  { prefix: 'cfd', idLength: 1, publisher: 'Comprehensive Food Database', menuYear: 2022 },
] as const;
export type DatasetPrefix = (typeof DATASETS)[number]['prefix'];

export const BASES: readonly Basis[] = ['mass', 'volume', 'count'];
export const SOURCES: readonly FoodSource[] = ['generic', 'brand', 'restaurant'];

/** Nutrient columns hold integers in units of 1 / NUTRIENT_SCALE. */
export const NUTRIENT_SCALE = 100;

export const FOOD_FLAGS = {
  isDrink: 1,
  hasUnlistedSugarAlcohols: 2,
  /** The nutrient columns are per default serving, as published, instead of per 100. */
  isPerServing: 4,
} as const;

/** A serving as stored in `serving_lists.servings`, a JSON array. */
export type StoredServing = [label: string, grams: number, isVolume: 0 | 1];

export const ALIAS_SEPARATOR = '|';

/** `food_index` has a prefix index for each length up to this one. */
export const MAX_INDEXED_PREFIX_LENGTH = 3;

/** From this `words.weight` on, a word is not a misspelling that the sources happen to contain. */
export const KNOWN_WORD_WEIGHT = 200;

/** Index tokens that no query word can produce, because words never contain "_". */
export const FILTER_TOKENS = { brands: '_b', drinks: '_d', restaurants: '_r' } as const;
export const EVERYDAY_TOKEN = '_e';

/** Returns the spelling-independent key of a vendor name: "benjerrys" for "Ben & Jerry's". */
export function createVendorKey(words: string[]): string {
  return words.filter((word) => !isStopWord(word)).join('');
}

/** Returns the index token of the foods whose brand or chain is commonly called `vendorKey`. */
export function createVendorToken(vendorKey: string): string {
  return `_v${vendorKey}`;
}

/** Returns the index token of the items of the chain whose name has `words`. */
export function createChainToken(words: string[]): string {
  return `_c${words.join('')}`;
}

const DATASET_SLOT_COUNT = 8;

/** Packs a dataset and its own id into the integer that `foods.key` stores. */
export function createFoodKey(prefix: DatasetPrefix, sourceId: number): number {
  return sourceId * DATASET_SLOT_COUNT + DATASETS.findIndex((dataset) => dataset.prefix === prefix);
}

export function getDataset(key: number): (typeof DATASETS)[number] {
  const dataset = DATASETS[key % DATASET_SLOT_COUNT];
  if (!dataset) throw new Error(`Food key ${key} refers to an unknown dataset`);
  return dataset;
}

/** Returns the public id of a food, such as "sr28:09003". */
export function formatFoodId(key: number): string {
  const { prefix, idLength } = getDataset(key);
  return `${prefix}:${String(Math.floor(key / DATASET_SLOT_COUNT)).padStart(idLength, '0')}`;
}

/** Returns the key of a public id, or null when `id` is not a catalog id. */
export function parseFoodId(id: string): number | null {
  const [, prefix, digits] = /^(\w+):(\d{1,12})$/.exec(id) ?? [];
  const dataset = DATASETS.find((candidate) => candidate.prefix === prefix);
  return dataset ? createFoodKey(dataset.prefix, Number(digits)) : null;
}
