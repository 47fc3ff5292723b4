import { count } from 'drizzle-orm';

import { customFoods, presets, type RecordTable } from '../schema';
import type { Database } from '../userStore';
import { whereLive } from './records';

export interface LibraryCounts {
  customFoodCount: number;
  presetCount: number;
}

function countRecords(db: Database, table: RecordTable): number {
  return db.select({ total: count() }).from(table).where(whereLive(table)).get()?.total ?? 0;
}

export function getLibraryCounts(db: Database): LibraryCounts {
  return { customFoodCount: countRecords(db, customFoods), presetCount: countRecords(db, presets) };
}
