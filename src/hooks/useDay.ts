import { readDay, type Day } from '@/db/repositories/days';
import { listLoggedDates } from '@/db/repositories/entries';
import type { DateRange, LocalDate } from '@/domain/dates';

import { useDatabaseQuery } from './useDatabase';

export function useDay(date: LocalDate): Day {
  return useDatabaseQuery(readDay, date);
}

export function useLoggedDates({ from, to }: DateRange): LocalDate[] {
  return useDatabaseQuery(listLoggedDates, from, to);
}
