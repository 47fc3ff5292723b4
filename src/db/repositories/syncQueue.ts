import { and, count, eq, ne, type SQL } from 'drizzle-orm';

import type { Change } from '@/api/types';

import {
  RECORD_TABLES,
  syncState,
  type RecordKind,
  type RecordTable,
  type UploadStatus,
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
export function listChanges(db: Database, status: UploadStatus, limit: number): Change[] {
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

function countRecords(db: Database, getFilter: (table: RecordTable) => SQL | undefined): number {
  return Object.values(RECORD_TABLES).reduce((total, table) => {
    const row = db.select({ rowCount: count() }).from(table).where(getFilter(table)).get();
    return total + (row?.rowCount ?? 0);
  }, 0);
}

export function countChanges(db: Database, status: UploadStatus): number {
  return countRecords(db, (table) => eq(table.syncStatus, status));
}

function whereRefusedTombstone(table: RecordTable): SQL | undefined {
  return and(eq(table.syncStatus, 'refused'), eq(table.deleted, true));
}

export function countRefusedTombstones(db: Database): number {
  return countRecords(db, whereRefusedTombstone);
}

/** Also rewinds the cursor, so that the next sync pulls any earlier version that the server has. */
export function discardRefusedTombstones(writer: Writer): void {
  for (const table of Object.values(RECORD_TABLES)) {
    writer.db.delete(table).where(whereRefusedTombstone(table)).run();
  }
  writer.db.update(syncState).set({ cursor: 0 }).run();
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

export function isLinkedToOtherAccount(db: Database, accountId: string): boolean {
  const link = getAccountLink(db);
  return link !== undefined && link.accountId !== accountId;
}

/**
 * Queues every record for `accountId` and rewinds the cursor, so that the next sync is a Merge.
 * Another account's tombstones are deleted first, because they still hold their data.
 */
export function prepareMerge(writer: Writer, accountId: string): void {
  const isAccountChange = isLinkedToOtherAccount(writer.db, accountId);
  for (const table of Object.values(RECORD_TABLES)) {
    if (isAccountChange) writer.db.delete(table).where(eq(table.deleted, true)).run();
    writer.db
      .update(table)
      .set({ syncStatus: 'pending' })
      .where(ne(table.syncStatus, 'pending'))
      .run();
  }
  saveAccountLink(writer, { accountId, cursor: 0 });
}
