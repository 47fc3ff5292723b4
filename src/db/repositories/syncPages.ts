/**
 * Writes whole pages of changes with one statement per record kind. The SQL is built from the schema
 * and run on the connection, because Drizzle's builder is slow with thousands of parameters. Call
 * these functions inside `UserStore.write`, whose transaction is on the same connection.
 */
import { getTableColumns, getTableName } from 'drizzle-orm';

import type { Change } from '@/api/types';

import type { SqlConnection, SqlValue } from '../connection';
import { RECORD_TABLES, type RecordTable, type UploadStatus } from '../schema';
import { RECORD_KINDS } from './syncQueue';

function groupByTable(changes: Change[]): [RecordTable, Change[]][] {
  return RECORD_KINDS.map((kind): [RecordTable, Change[]] => [
    RECORD_TABLES[kind],
    changes.filter((change) => change.kind === kind),
  ]).filter(([, tableChanges]) => tableChanges.length > 0);
}

function buildValuesClause(rowCount: number, columnCount: number): string {
  const row = `(${Array(columnCount).fill('?').join(',')})`;
  return `VALUES ${Array(rowCount).fill(row).join(',')}`;
}

function listColumnNames(table: RecordTable): string[] {
  return Object.values(getTableColumns(table)).map((column) => `"${column.name}"`);
}

/** Inserts `changes` as synced rows into the tables that `getTargetName` names. */
export function insertChanges(
  connection: SqlConnection,
  changes: Change[],
  getTargetName: (table: RecordTable) => string,
): void {
  for (const [table, tableChanges] of groupByTable(changes)) {
    const columns = Object.entries(getTableColumns(table));
    const params: SqlValue[] = [];
    for (const { id, updatedAt, deleted, data } of tableChanges) {
      const row: Record<string, unknown> = {
        ...data,
        id,
        updatedAt,
        deleted,
        syncStatus: 'synced',
      };
      for (const [key, column] of columns) {
        const value = row[key] ?? null;
        params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    const names = listColumnNames(table);
    connection.run(
      `INSERT INTO ${getTargetName(table)} (${names.join(',')})
       ${buildValuesClause(tableChanges.length, names.length)}
       ON CONFLICT (id) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(',')}
       WHERE sync_status = 'synced' OR updated_at <= excluded.updated_at`,
      params,
    );
  }
}

/** Stores each pulled change, unless the local record is newer and has not been uploaded. */
export function applyPulledChanges(connection: SqlConnection, changes: Change[]): void {
  insertChanges(connection, changes, getTableName);
}

/** Sets `status` on the records of `sentChanges`. A record that was edited since stays pending. */
export function settleSentChanges(
  connection: SqlConnection,
  sentChanges: Change[],
  status: UploadStatus,
): void {
  for (const [table, changes] of groupByTable(sentChanges)) {
    connection.run(
      `UPDATE ${getTableName(table)} SET sync_status = ?
       FROM (${buildValuesClause(changes.length, 2)}) AS sent
       WHERE id = sent.column1 AND updated_at = sent.column2`,
      [status, ...changes.flatMap(({ id, updatedAt }) => [id, updatedAt])],
    );
  }
}
