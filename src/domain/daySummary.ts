import type { LocalDate } from './dates';
import type { Entry } from './diary';
import {
  getGoalGrams,
  getGoalSet,
  getGoalStatus,
  type GoalRecord,
  type GoalSet,
  type GoalStatus,
} from './goals';
import { groupBy } from './groupBy';
import { getHeadlineCount, getTotals, type Headline, type Totals } from './nutrition';

/** The entries of some days, oldest day first, with what is needed to compare them to goals. */
export interface DiaryExcerpt {
  entries: Entry[];
  goalRecords: GoalRecord[];
  headline: Headline;
}

/** A day that has at least one entry. */
export interface DaySummary {
  date: LocalDate;
  entries: Entry[];
  totals: Totals;
  goals: GoalSet;
  /** The headline's count of `totals`. */
  totalGrams: number;
  /** The headline's goal for the day, or 0 for none. */
  goalGrams: number;
  status: GoalStatus;
}

/** Summarizes each logged day of `excerpt` against the goals of that day, oldest first. */
export function summarizeDays({ entries, goalRecords, headline }: DiaryExcerpt): DaySummary[] {
  return [...groupBy(entries, (entry) => entry.date)].map(([date, dayEntries]) => {
    const totals = getTotals(dayEntries);
    const goals = getGoalSet(goalRecords, date);
    const totalGrams = getHeadlineCount(totals, headline);
    const goalGrams = getGoalGrams(goals, 'day', headline);
    const status = getGoalStatus(totalGrams, goalGrams);
    return { date, entries: dayEntries, totals, goals, totalGrams, goalGrams, status };
  });
}
