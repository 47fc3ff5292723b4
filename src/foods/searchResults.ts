import { getLastAmounts } from '@/db/repositories/foodHistory';
import type { Preset } from '@/domain/diary';
import type { Food } from '@/domain/food';
import { createFoodAmount, getSuggestedPortion } from '@/domain/servings';

import { refreshPresets, type FoodSources } from './loadFoods';
import type { SearchPage, SearchResult, SearchSection } from './searchTypes';

/** Pairs each of `foods` with the portion in which it was last logged, or its default. */
export function createFoodResults({ db }: FoodSources, foods: Food[]): SearchResult[] {
  if (foods.length === 0) return [];
  const lastAmounts = getLastAmounts(
    db,
    foods.map((food) => food.id),
  );
  return foods.map((food) => {
    const amount = createFoodAmount(food, getSuggestedPortion(food, lastAmounts.get(food.id)));
    return { kind: 'food', key: food.id, food, amount };
  });
}

export async function createPresetResults(
  sources: FoodSources,
  presets: Preset[],
): Promise<SearchResult[]> {
  const currentPresets = await refreshPresets(sources, presets);
  return currentPresets.map((preset) => ({ kind: 'preset', key: preset.id, preset }));
}

/** Joins the sections of `pages` by title. A result stays only in the first place it appears. */
export function mergeSections(pages: SearchPage[]): SearchSection[] {
  const resultsByTitle = new Map<string, SearchResult[]>();
  const seenKeys = new Set<string>();
  for (const { title, data } of pages.flatMap((page) => page.sections)) {
    const newResults = data.filter((result) => !seenKeys.has(result.key));
    newResults.forEach((result) => seenKeys.add(result.key));
    if (newResults.length > 0) {
      resultsByTitle.set(title, [...(resultsByTitle.get(title) ?? []), ...newResults]);
    }
  }
  return [...resultsByTitle].map(([title, data]) => ({ title, data }));
}
