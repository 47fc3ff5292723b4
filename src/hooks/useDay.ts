import { listDayEntries, listLoggedDates } from '@/db/repositories/entries';
import { listGoalRecords } from '@/db/repositories/goals';
import type { Database } from '@/db/userStore';
import type { DateRange, LocalDate } from '@/domain/dates';
import type { Entry } from '@/domain/diary';
import { getGoalSet, type GoalSet } from '@/domain/goals';

import { useDatabaseQuery } from './useDatabase';

export interface Day {
  entries: Entry[];
  goals: GoalSet;
}

export function readDay(db: Database, date: LocalDate): Day {
  return { entries: listDayEntries(db, date), goals: getGoalSet(listGoalRecords(db), date) };
}

export function useDay(date: LocalDate): Day {
  return useDatabaseQuery(readDay, date);
}

export function useLoggedDates({ from, to }: DateRange): LocalDate[] {
  return useDatabaseQuery(listLoggedDates, from, to);
}
