import { shiftDate, type DateRange } from '@/domain/dates';
import { createCsvFile, formatCsvRecords } from '@/domain/exportCsv';
import { createReportHtml } from '@/domain/report';
import { yieldToEventLoop } from '@/services/eventLoop';

import type { Database, UserStore } from '../userStore';
import { listEntries } from './entries';
import { findNextLoggedDate, readExcerpt } from './journal';
import { getSettings } from './settings';

const BATCH_DAY_COUNT = 30;
const MAX_ATTEMPT_COUNT = 3;

async function readCsvBatches(db: Database, range: DateRange): Promise<string[]> {
  const batches: string[] = [];
  let from = findNextLoggedDate(db, range.from);
  while (from !== undefined && from <= range.to) {
    const isLastBatch = from > shiftDate(range.to, -BATCH_DAY_COUNT);
    const to = isLastBatch ? range.to : shiftDate(from, BATCH_DAY_COUNT - 1);
    batches.push(formatCsvRecords(listEntries(db, { from, to })));
    if (isLastBatch) break;
    await yieldToEventLoop();
    from = findNextLoggedDate(db, shiftDate(to, 1));
  }
  return batches;
}

/**
 * Builds the CSV of `range` in batches, so that the UI keeps responding and only one batch of
 * entries is in memory. A sync between batches could move an entry from one batch to another, so
 * any write starts the export again.
 */
export async function buildCsv(store: UserStore, range: DateRange): Promise<string> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const version = store.getVersion();
    const batches = await readCsvBatches(store.db, range);
    if (store.getVersion() === version) return createCsvFile(batches);
  }
  throw new Error(`The diary changed during each of ${MAX_ATTEMPT_COUNT} export attempts.`);
}

export function buildReportHtml(db: Database, range: DateRange): string {
  return createReportHtml(readExcerpt(db, range), range, getSettings(db).units);
}
