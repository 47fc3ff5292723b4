import { listDates, type DateRange, type LocalDate } from './dates';
import { summarizeDays, type DaySummary, type DiaryExcerpt } from './daySummary';
import { filterByMeal, type Entry } from './diary';
import { getVendorName } from './food';
import { getGoalGrams, getGoalSet, type GoalStatus } from './goals';
import { groupBy } from './groupBy';
import { MEALS, type Meal } from './meals';
import { getHeadlineCount, getTotals, type CarbCounts } from './nutrition';

const TOP_FOOD_COUNT = 5;

export interface Average extends CarbCounts {
  /** The number of days that the average covers. */
  dayCount: number;
}

export interface TrendBar {
  date: LocalDate;
  /** Null on a day without entries. */
  totalGrams: number | null;
  goalGrams: number;
  status: GoalStatus;
}

export interface TopFood extends CarbCounts {
  key: string;
  name: string;
  vendorName: string | null;
  entryCount: number;
  /** This food's fraction of the headline's count over the range, from 0 to 1. */
  share: number;
}

export interface Trends {
  loggedDays: DaySummary[];
  /** One for every date of the range. */
  bars: TrendBar[];
  /** The largest total or goal among `bars`, and at least 1. */
  scaleGrams: number;
  /** Over the logged days; null when there are none. */
  dayAverage: Average | null;
  /** Over the days on which that meal was logged; null when there are none. */
  mealAverages: { meal: Meal; average: Average | null }[];
  /** The logged days that had a goal. */
  goalDayCount: number;
  withinGoalDayCount: number;
  topFoods: TopFood[];
}

/** A day without an entry is unknown rather than 0 g, so it does not count. */
function getAverage(entries: Entry[]): Average | null {
  const dayCount = new Set(entries.map((entry) => entry.date)).size;
  if (dayCount === 0) return null;
  const { carbs, netCarbs } = getTotals(entries);
  return { carbs: carbs / dayCount, netCarbs: netCarbs / dayCount, dayCount };
}

/** A quick-add entry has no food, so it is grouped by its name. */
function getFoodKey({ foodId, foodSnapshot }: Entry): string {
  return foodId ?? `name:${foodSnapshot.name.toLowerCase()}`;
}

function listTopFoods({ entries, headline }: DiaryExcerpt): TopFood[] {
  const rangeGrams = getHeadlineCount(getTotals(entries), headline);
  const foods: TopFood[] = [];
  for (const [key, foodEntries] of groupBy(entries, getFoodKey)) {
    const { carbs, netCarbs } = getTotals(foodEntries);
    const grams = getHeadlineCount({ carbs, netCarbs }, headline);
    const latestSnapshot = foodEntries[foodEntries.length - 1]?.foodSnapshot;
    if (grams === 0 || !latestSnapshot) continue;
    foods.push({
      key,
      name: latestSnapshot.name,
      vendorName: getVendorName(latestSnapshot),
      entryCount: foodEntries.length,
      share: grams / rangeGrams,
      carbs,
      netCarbs,
    });
  }
  return foods.sort((left, right) => right.share - left.share).slice(0, TOP_FOOD_COUNT);
}

/** Computes the trends of `range` from `excerpt`, which holds exactly the entries of that range. */
export function getTrends(excerpt: DiaryExcerpt, range: DateRange): Trends {
  const { entries, goalRecords, headline } = excerpt;
  const loggedDays = summarizeDays(excerpt);
  const daysByDate = new Map(loggedDays.map((day) => [day.date, day]));
  const bars = listDates(range).map(
    (date): TrendBar =>
      daysByDate.get(date) ?? {
        date,
        totalGrams: null,
        goalGrams: getGoalGrams(getGoalSet(goalRecords, date), 'day', headline),
        status: 'none',
      },
  );
  const goalDays = loggedDays.filter((day) => day.status !== 'none');
  return {
    loggedDays,
    bars,
    scaleGrams: Math.max(1, ...bars.map((bar) => Math.max(bar.totalGrams ?? 0, bar.goalGrams))),
    dayAverage: getAverage(entries),
    mealAverages: MEALS.map((meal) => ({ meal, average: getAverage(filterByMeal(entries, meal)) })),
    goalDayCount: goalDays.length,
    withinGoalDayCount: goalDays.filter((day) => day.status !== 'over').length,
    topFoods: listTopFoods(excerpt),
  };
}

/** Formats a fraction as a whole percentage: "23%", or "<1%" below that. */
export function formatShare(share: number): string {
  return share < 0.01 ? '<1%' : `${Math.round(share * 100)}%`;
}
