import type { LocalDate } from './dates';
import { MEALS, type Meal } from './meals';
import { formatGrams, removeFloatNoise, roundHalfUp, sumValues } from './numbers';
import { getHeadlineCount, type CarbCounts, type Headline } from './nutrition';

export type GoalScope = Meal | 'day';
export const GOAL_SCOPES: readonly GoalScope[] = [...MEALS, 'day'];

/** The goals of one scope from `effectiveDate` on. A count of 0 means no goal. */
export interface GoalRecord extends CarbCounts {
  effectiveDate: LocalDate;
  scope: GoalScope;
}

export type GoalSet = Record<GoalScope, CarbCounts>;
export type GoalStatus = 'none' | 'within' | 'warning' | 'over';

const NO_GOAL: CarbCounts = { carbs: 0, netCarbs: 0 };
const WARNING_RATIO = 0.9;

export const EMPTY_GOAL_SET: GoalSet = {
  breakfast: NO_GOAL,
  lunch: NO_GOAL,
  dinner: NO_GOAL,
  snacks: NO_GOAL,
  day: NO_GOAL,
};

/**
 * Returns the goals in effect on `date`. `records` is sorted by `effectiveDate`, ascending.
 * Days before the first effective date use the goals of that date.
 */
export function getGoalSet(records: GoalRecord[], date: LocalDate): GoalSet {
  const firstDate = records[0]?.effectiveDate ?? date;
  const lookupDate = date < firstDate ? firstDate : date;
  const goals = { ...EMPTY_GOAL_SET };
  for (const { effectiveDate, scope, carbs, netCarbs } of records) {
    if (effectiveDate <= lookupDate) goals[scope] = { carbs, netCarbs };
  }
  return goals;
}

/** Returns the goal in grams, or 0 for none. A day without its own goal sums four meal goals. */
export function getGoalGrams(goals: GoalSet, scope: GoalScope, headline: Headline): number {
  const ownGoal = getHeadlineCount(goals[scope], headline);
  if (scope !== 'day' || ownGoal > 0) return ownGoal;
  const mealGoals = MEALS.map((meal) => getHeadlineCount(goals[meal], headline));
  if (mealGoals.includes(0)) return 0;
  return sumValues(mealGoals);
}

/** Returns the scope whose goal limits a food in `meal`: the meal, or the day if only that has one. */
export function getLimitingScope(goals: GoalSet, meal: Meal, headline: Headline): GoalScope {
  const hasGoal = (scope: GoalScope): boolean => getGoalGrams(goals, scope, headline) > 0;
  return !hasGoal(meal) && hasGoal('day') ? 'day' : meal;
}

/** Compares the displayed (rounded) `totalGrams` with `goalGrams`; 0 means no goal. */
export function getGoalStatus(totalGrams: number, goalGrams: number): GoalStatus {
  if (goalGrams === 0) return 'none';
  const displayedTotal = roundHalfUp(totalGrams, 1);
  if (displayedTotal > goalGrams) return 'over';
  return displayedTotal >= removeFloatNoise(goalGrams * WARNING_RATIO) ? 'warning' : 'within';
}

/** Formats the distance from the displayed total to the goal: "2.0 g left" or "3.0 g over". */
export function formatGoalBalance(totalGrams: number, goalGrams: number): string {
  const remainingGrams = goalGrams - roundHalfUp(totalGrams, 1);
  return `${formatGrams(Math.abs(remainingGrams))} ${remainingGrams < 0 ? 'over' : 'left'}`;
}
