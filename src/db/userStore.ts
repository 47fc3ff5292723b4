import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SQLiteRunResult } from 'expo-sqlite';

import { createDrizzleDatabase, type SqlConnection } from './connection';

/** The user database, or a transaction on it. */
export type Database = BaseSQLiteDatabase<'sync', SQLiteRunResult>;

/** What a repository needs to write. All of one writer's changes commit together. */
export interface Writer {
  db: Database;
  /** Milliseconds since the epoch, read once when the transaction began. */
  now: number;
  createId(): string;
}

/** `local` is an action of the user; `sync` is a change made by the sync engine. */
export type WriteOrigin = 'local' | 'sync';

export interface UserStore {
  db: Database;
  /** Runs `action` in one transaction, then notifies the subscribers once. */
  write<Result>(action: (writer: Writer) => Result, origin?: WriteOrigin): Result;
  subscribe(listener: (origin: WriteOrigin) => void): () => void;
  /** Returns a number that increases with every committed write. */
  getVersion(): number;
}

/** The default export of the generated `migrations/migrations.js`. */
export type Migrations = Parameters<typeof migrate>[1];

export interface UserStoreDependencies {
  connection: SqlConnection;
  migrations: Migrations;
  getNow(): number;
  createId(): string;
}

/** Migrates `connection` and wraps it. A failed migration rolls back and rejects. */
export async function openUserStore(dependencies: UserStoreDependencies): Promise<UserStore> {
  const { connection, migrations, getNow, createId } = dependencies;
  const db = createDrizzleDatabase(connection);
  await migrate(db, migrations);

  const listeners = new Set<(origin: WriteOrigin) => void>();
  let version = 0;

  return {
    db,
    write(action, origin = 'local') {
      const result = db.transaction((tx) => action({ db: tx, now: getNow(), createId }));
      version += 1;
      listeners.forEach((listener) => listener(origin));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getVersion: () => version,
  };
}
