import { asc, between, eq } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/domain/dates';
import { toFoodAmount, type Entry, type EntrySchedule, type FoodAmount } from '@/domain/diary';

import { entries } from '../schema';
import type { Database, Writer } from '../userStore';
import { saveRecord, setRecordDeleted, whereLive } from './records';

/** Lists the entries of `range`, oldest day first and within a day in the order of logging. */
export function listEntries(db: Database, { from, to }: DateRange): Entry[] {
  return db
    .select()
    .from(entries)
    .where(whereLive(entries, between(entries.date, from, to)))
    .orderBy(asc(entries.date), asc(entries.createdAt))
    .all();
}

export function listDayEntries(db: Database, date: LocalDate): Entry[] {
  return listEntries(db, { from: date, to: date });
}

/** Lists the dates from `from` to `to`, inclusive, that have an entry. */
export function listLoggedDates(db: Database, from: LocalDate, to: LocalDate): LocalDate[] {
  return db
    .selectDistinct({ date: entries.date })
    .from(entries)
    .where(whereLive(entries, between(entries.date, from, to)))
    .all()
    .map((row) => row.date);
}

export function findEntry(db: Database, id: string): Entry | undefined {
  return db
    .select()
    .from(entries)
    .where(whereLive(entries, eq(entries.id, id)))
    .get();
}

export function saveEntry(writer: Writer, entry: Entry): void {
  const { id, date, time, meal, createdAt } = entry;
  saveRecord(writer, entries, { ...toFoodAmount(entry), id, date, time, meal, createdAt });
}

/** Logs one entry per amount and returns their ids. `createdAt` keeps the order of `amounts`. */
export function addEntries(
  writer: Writer,
  amounts: FoodAmount[],
  schedule: EntrySchedule,
): string[] {
  return amounts.map((amount, index) => {
    const id = writer.createId();
    saveEntry(writer, { ...amount, ...schedule, id, createdAt: writer.now + index });
    return id;
  });
}

export function setEntriesDeleted(writer: Writer, ids: string[], deleted: boolean): void {
  ids.forEach((id) => setRecordDeleted(writer, entries, id, deleted));
}
