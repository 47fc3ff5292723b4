/**
 * Holds a downloaded backup in temporary copies of the record tables until the user has chosen.
 * expo-sqlite keeps temporary tables in native memory, so they never reach the file or an OS backup.
 */
import { getTableName } from 'drizzle-orm';

import type { Change } from '@/api/types';

import type { SqlConnection } from '../connection';
import {
  customFoods,
  entries,
  favorites,
  presets,
  RECORD_TABLES,
  type RecordTable,
} from '../schema';
import { insertChanges } from './syncPages';

/** Counts of live records, except where noted. */
export interface BackupSummary {
  /** False when the account has no records, not even tombstones. */
  hasBackupRecords: boolean;
  backupEntryCount: number;
  localEntryCount: number;
  /** Entries that only this phone has. */
  removedEntryCount: number;
  /** Custom foods, presets and favorites that only this phone has. */
  removedItemCount: number;
}

const TABLES = Object.values(RECORD_TABLES);
const ITEM_TABLES = [customFoods, presets, favorites];

function getStagedName(table: RecordTable): string {
  return `staged_${getTableName(table)}`;
}

function countRows(connection: SqlConnection, source: string): number {
  return Number(connection.getRows(`SELECT count(*) FROM (SELECT 1 FROM ${source})`, [])[0]?.[0]);
}

export function dropStagedBackup(connection: SqlConnection): void {
  for (const table of TABLES)
    connection.run(`DROP TABLE IF EXISTS temp.${getStagedName(table)}`, []);
}

export function createStagedBackup(connection: SqlConnection): void {
  dropStagedBackup(connection);
  for (const table of TABLES) {
    const name = getStagedName(table);
    connection.run(`CREATE TEMP TABLE ${name} AS SELECT * FROM ${getTableName(table)} WHERE 0`, []);
    connection.run(`CREATE UNIQUE INDEX temp.${name}_by_id ON ${name} (id)`, []);
  }
}

export function stageChanges(connection: SqlConnection, changes: Change[]): void {
  insertChanges(connection, changes, getStagedName);
}

/** Returns whether the phone has a live entry, custom food, preset or favorite. */
export function hasLocalContent(connection: SqlConnection): boolean {
  return [entries, ...ITEM_TABLES].some(
    (table) => countRows(connection, `${getTableName(table)} WHERE deleted = 0 LIMIT 1`) > 0,
  );
}

export function summarizeStagedBackup(connection: SqlConnection): BackupSummary {
  function countRemovedRecords(table: RecordTable): number {
    return countRows(
      connection,
      `${getTableName(table)} AS local WHERE deleted = 0 AND NOT EXISTS
       (SELECT 1 FROM ${getStagedName(table)} AS staged WHERE staged.id = local.id AND staged.deleted = 0)`,
    );
  }

  return {
    hasBackupRecords: TABLES.some(
      (table) => countRows(connection, `${getStagedName(table)} LIMIT 1`) > 0,
    ),
    backupEntryCount: countRows(connection, `${getStagedName(entries)} WHERE deleted = 0`),
    localEntryCount: countRows(connection, `${getTableName(entries)} WHERE deleted = 0`),
    removedEntryCount: countRemovedRecords(entries),
    removedItemCount: ITEM_TABLES.reduce((total, table) => total + countRemovedRecords(table), 0),
  };
}

/** Swaps every local record for the staged ones. Call it inside `UserStore.write`. */
export function replaceWithStagedBackup(connection: SqlConnection): void {
  for (const table of TABLES) {
    connection.run(`DELETE FROM ${getTableName(table)}`, []);
    connection.run(`INSERT INTO ${getTableName(table)} SELECT * FROM ${getStagedName(table)}`, []);
  }
}
