import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { RecordTable } from '../schema';
import type { Writer } from '../userStore';

/** The columns of `Table` that a local write supplies. */
export type RecordValues<Table extends RecordTable> = Omit<
  Table['$inferSelect'],
  'updatedAt' | 'deleted' | 'syncStatus'
>;

/** Filters out tombstones. The literal 0 lets SQLite use the partial indexes. */
export function whereLive(table: RecordTable, ...conditions: (SQL | undefined)[]): SQL | undefined {
  return and(sql`${table.deleted} = 0`, ...conditions);
}

/** An edit must win over the version it replaces, even if that came from a clock that is ahead. */
function getNextUpdatedAt(table: RecordTable, now: number): SQL {
  return sql`max(${now}, ${table.updatedAt} + 1)`;
}

/** Inserts or replaces a record as live, and queues it for upload. */
export function saveRecord<Table extends RecordTable>(
  writer: Writer,
  table: Table,
  values: RecordValues<Table>,
): void {
  const anyTable: RecordTable = table;
  const row = { ...values, deleted: false, syncStatus: 'pending', updatedAt: writer.now };
  writer.db
    .insert(anyTable)
    .values(row as unknown as RecordTable['$inferInsert'])
    .onConflictDoUpdate({
      target: anyTable.id,
      set: {
        ...values,
        deleted: false,
        syncStatus: 'pending',
        updatedAt: getNextUpdatedAt(table, writer.now),
      },
    })
    .run();
}

/** Turns a record into a tombstone or back, and queues it for upload. */
export function setRecordDeleted(
  writer: Writer,
  table: RecordTable,
  id: string,
  deleted: boolean,
): void {
  writer.db
    .update(table)
    .set({ deleted, syncStatus: 'pending', updatedAt: getNextUpdatedAt(table, writer.now) })
    .where(eq(table.id, id))
    .run();
}
