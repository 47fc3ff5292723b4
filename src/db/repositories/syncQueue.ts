import { count, eq, ne } from 'drizzle-orm';

import type { Change } from '@/api/types';

import {
  RECORD_TABLES,
  syncState,
  type RecordKind,
  type RecordTable,
  type SyncStatus,
} from '../schema';
import type { Database, Writer } from '../userStore';

export const RECORD_KINDS = Object.keys(RECORD_TABLES) as RecordKind[];

/** The account that this diary last synced with, and the last revision that it has seen. */
export type AccountLink = typeof syncState.$inferSelect;

export function getAccountLink(db: Database): AccountLink | undefined {
  return db.select().from(syncState).get();
}

export function saveAccountLink(writer: Writer, link: AccountLink): void {
  writer.db.delete(syncState).run();
  writer.db.insert(syncState).values(link).run();
}

/** Lists at most `limit` records that have `status`, as the API's changes. */
export function listChanges(db: Database, status: SyncStatus, limit: number): Change[] {
  const changes: Change[] = [];
  for (const kind of RECORD_KINDS) {
    if (changes.length === limit) break;
    const table: RecordTable = RECORD_TABLES[kind];
    const rows = db
      .select()
      .from(table)
      .where(eq(table.syncStatus, status))
      .limit(limit - changes.length)
      .all();
    for (const { id, updatedAt, deleted, syncStatus: _, ...data } of rows) {
      changes.push({ kind, id, updatedAt, deleted, data } as Change);
    }
  }
  return changes;
}

export function countChanges(db: Database, status: SyncStatus): number {
  return Object.values(RECORD_TABLES).reduce((total, table) => {
    const row = db
      .select({ rowCount: count() })
      .from(table)
      .where(eq(table.syncStatus, status))
      .get();
    return total + (row?.rowCount ?? 0);
  }, 0);
}

export function requeueRefusedRecords(writer: Writer): void {
  for (const table of Object.values(RECORD_TABLES)) {
    writer.db
      .update(table)
      .set({ syncStatus: 'pending' })
      .where(eq(table.syncStatus, 'refused'))
      .run();
  }
}

/** Queues every record for `accountId` and rewinds the cursor, so that the next sync is a Merge. */
export function prepareMerge(writer: Writer, accountId: string): void {
  for (const table of Object.values(RECORD_TABLES)) {
    writer.db
      .update(table)
      .set({ syncStatus: 'pending' })
      .where(ne(table.syncStatus, 'pending'))
      .run();
  }
  saveAccountLink(writer, { accountId, cursor: 0 });
}
