import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase, SQLiteRunResult } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** A synchronous SQLite connection. Each call runs one statement to its end and releases it. */
export interface SqlConnection {
  run(sql: string, params: SqlValue[]): SQLiteRunResult;
  /** Returns each row as an array of column values. */
  getRows(sql: string, params: SqlValue[]): unknown[][];
}

/**
 * Runs Drizzle's Expo driver on `connection`. The driver never finalizes the statements that it
 * prepares, so giving it an expo-sqlite database directly leaks native memory on every query.
 * Read through the query builder or `values()`; `all()` and `get()` on raw SQL are not supported.
 */
export function createDrizzleDatabase(connection: SqlConnection): ExpoSQLiteDatabase {
  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (params: SqlValue[]) => connection.run(sql, params),
      executeForRawResultSync: (params: SqlValue[]) => ({
        getAllSync: () => connection.getRows(sql, params),
      }),
    }),
  };
  return drizzle(client as unknown as SQLiteDatabase);
}
