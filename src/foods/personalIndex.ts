import { listCustomFoods } from '@/db/repositories/customFoods';
import { listLoggedFoods } from '@/db/repositories/foodHistory';
import { listPresets } from '@/db/repositories/presets';
import type { Database } from '@/db/userStore';
import { parseBarcode } from '@/domain/barcode';
import { toFood } from '@/domain/customFood';
import type { Preset } from '@/domain/diary';
import { getFoodLabel, type Food } from '@/domain/food';
import { createQueryMatcher, createSearchTokens } from '@/domain/searchText';

/** Matches queries against the user's own foods, presets and history, as of its first use. */
export interface PersonalIndex {
  /** `queries` are alternative spellings, such as the typed query and its correction. */
  matchCustomFoods(queries: string[]): Food[];
  matchPresets(queries: string[]): Preset[];
  /** Returns food ids, most recently logged first. */
  matchLoggedFoodIds(queries: string[]): string[];
}

/**
 * Returns a function that filters the items of `listItems` by their label. Items whose label holds
 * nothing but the query come first. The list is read and tokenized on the first call.
 */
export function createLabelFilter<Item>(
  listItems: () => Item[],
  getLabel: (item: Item) => string,
): (queries: string[]) => Item[] {
  let rows: { item: Item; tokens: string[] }[] | undefined;
  return (queries) => {
    rows ??= listItems().map((item) => ({ item, tokens: createSearchTokens(getLabel(item)) }));
    const matchers = queries.map(createQueryMatcher);
    const queryLength = createSearchTokens(queries[0] ?? '').length;
    const matches = rows.filter(({ tokens }) => matchers.some((isMatch) => isMatch(tokens)));
    return [
      ...matches.filter(({ tokens }) => tokens.length === queryLength),
      ...matches.filter(({ tokens }) => tokens.length !== queryLength),
    ].map(({ item }) => item);
  };
}

export function createPersonalIndex(db: Database): PersonalIndex {
  const filterCustomFoods = createLabelFilter(() => listCustomFoods(db).map(toFood), getFoodLabel);
  const filterLoggedFoods = createLabelFilter(
    () => listLoggedFoods(db),
    (food) => food.label,
  );

  return {
    matchCustomFoods(queries) {
      const barcode = parseBarcode(queries[0] ?? '');
      if (!barcode.ok) return filterCustomFoods(queries);
      return listCustomFoods(db)
        .filter((food) => barcode.gtins.some((gtin) => gtin === food.barcode))
        .map(toFood);
    },
    matchPresets: createLabelFilter(
      () => listPresets(db),
      (preset) => preset.name,
    ),
    matchLoggedFoodIds: (queries) => filterLoggedFoods(queries).map((food) => food.foodId),
  };
}
