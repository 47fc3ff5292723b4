import { asc, between, count, countDistinct, desc, gte, lt, type SQL } from 'drizzle-orm';

import { getTrailingRange, type DateRange, type LocalDate } from '@/domain/dates';
import { summarizeDays, type DaySummary, type DiaryExcerpt } from '@/domain/daySummary';
import { getTrends, type Trends } from '@/domain/trends';

import { entries } from '../schema';
import type { Database } from '../userStore';
import { listEntries } from './entries';
import { listGoalRecords } from './goals';
import { whereLive } from './records';
import { getSettings } from './settings';

/** A calendar month as `YYYY-MM`. As text, it sorts before each of its own dates. */
export type LocalMonth = string;

/** The number of months that each page adds to the Journal. */
export const JOURNAL_PAGE_SIZE = 3;

export interface EntryCounts {
  entryCount: number;
  dayCount: number;
}

function findDate(db: Database, order: SQL, condition?: SQL): LocalDate | undefined {
  return db
    .select({ date: entries.date })
    .from(entries)
    .where(whereLive(entries, condition))
    .orderBy(order)
    .limit(1)
    .get()?.date;
}

/** Returns the first date with an entry that is not before `from`. */
export function findNextLoggedDate(db: Database, from: LocalDate): LocalDate | undefined {
  return findDate(db, asc(entries.date), gte(entries.date, from));
}

/** Returns the range from the first entry's date to the last one's, or null without entries. */
export function findLoggedRange(db: Database): DateRange | null {
  const from = findDate(db, asc(entries.date));
  const to = findDate(db, desc(entries.date));
  return from && to ? { from, to } : null;
}

/** Lists the newest `limit` months that have an entry, with one index seek each. */
export function listLoggedMonths(db: Database, limit: number): LocalMonth[] {
  const months: LocalMonth[] = [];
  let date = findDate(db, desc(entries.date));
  while (date !== undefined && months.length < limit) {
    const month = date.slice(0, 7);
    months.push(month);
    date = findDate(db, desc(entries.date), lt(entries.date, month));
  }
  return months;
}

export function countEntries(db: Database, from: LocalDate, to: LocalDate): EntryCounts {
  const counts = db
    .select({ entryCount: count(), dayCount: countDistinct(entries.date) })
    .from(entries)
    .where(whereLive(entries, between(entries.date, from, to)))
    .get();
  return counts ?? { entryCount: 0, dayCount: 0 };
}

export function readExcerpt(db: Database, range: DateRange): DiaryExcerpt {
  return {
    entries: listEntries(db, range),
    goalRecords: listGoalRecords(db),
    headline: getSettings(db).headline,
  };
}

/** Returns the logged days of `month`, newest first. */
export function readMonthDays(db: Database, month: LocalMonth): DaySummary[] {
  // Dates compare as text, so day 31 is an upper bound for a month of any length.
  return summarizeDays(readExcerpt(db, { from: `${month}-01`, to: `${month}-31` })).reverse();
}

export function readTrends(db: Database, today: LocalDate, dayCount: number): Trends {
  const range = getTrailingRange(today, dayCount);
  return getTrends(readExcerpt(db, range), range);
}
