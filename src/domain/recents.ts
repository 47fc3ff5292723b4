import type { Meal } from './meals';

const MAX_USUAL_COUNT = 6;
const MAX_RECENT_COUNT = 20;
/** A food becomes usual for a meal once it has been logged there this often. */
const MIN_USUAL_USE_COUNT = 2;

export interface RecentFoodIds {
  /** The foods most often logged at the meal, most frequent first. */
  usualIds: string[];
  /** The other foods, newest first. */
  recentIds: string[];
}

/** Selects the suggestions for `meal` from `uses`, which is sorted newest first. */
export function selectRecentFoods(
  uses: { foodId: string; meal: Meal }[],
  meal: Meal,
): RecentFoodIds {
  const useCounts = new Map<string, number>();
  for (const use of uses) {
    useCounts.set(use.foodId, (useCounts.get(use.foodId) ?? 0) + (use.meal === meal ? 1 : 0));
  }
  const usualIds = [...useCounts]
    .filter(([, count]) => count >= MIN_USUAL_USE_COUNT)
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .slice(0, MAX_USUAL_COUNT)
    .map(([foodId]) => foodId);
  const recentIds = [...useCounts.keys()].filter((id) => !usualIds.includes(id));
  return { usualIds, recentIds: recentIds.slice(0, MAX_RECENT_COUNT) };
}
