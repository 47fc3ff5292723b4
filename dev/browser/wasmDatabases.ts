import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { Asset } from 'expo-asset';

import { createCatalog } from '@/catalog/createCatalog';
import type { Catalog } from '@/catalog/types';
import type { SqlConnection, SqlValue } from '@/db/connection';

import catalogAssetId from '../../assets/foods.db';

declare global {
  interface Window {
    /** Defined by public/index.html. */
    loadSqlite(): Promise<Sqlite3Static>;
  }
}

let sqlitePromise: Promise<Sqlite3Static> | undefined;

function getSqlite(): Promise<Sqlite3Static> {
  sqlitePromise ??= window.loadSqlite();
  return sqlitePromise;
}

async function openDatabaseFromUrl(url: string): Promise<Database> {
  const [sqlite, response] = await Promise.all([getSqlite(), fetch(url)]);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const { capi, wasm, oo1 } = sqlite;
  const database = new oo1.DB();
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const pointer = wasm.allocFromTypedArray(bytes);
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
  );
  return database;
}

/** sqlite-wasm rejects an empty list of bindings. */
function toBindings(params: SqlValue[]): SqlValue[] | undefined {
  return params.length > 0 ? params : undefined;
}

export async function openWasmCatalog(): Promise<Catalog> {
  const database = await openDatabaseFromUrl(Asset.fromModule(catalogAssetId).uri);
  return createCatalog({
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) =>
      database.selectObjects(sql, toBindings(params)) as Row[],
  });
}

/**
 * Opens the diary in localStorage, which holds about 5 MB. With `diaryUrl` it opens an in-memory
 * copy of that SQLite file instead.
 */
export async function openWasmConnection(diaryUrl: string | undefined): Promise<SqlConnection> {
  const { capi, oo1 } = await getSqlite();
  const database = diaryUrl ? await openDatabaseFromUrl(diaryUrl) : new oo1.JsStorageDb('local');
  return {
    run(sql, params) {
      database.exec({ sql, bind: toBindings(params) });
      const lastInsertRowId = Number(capi.sqlite3_last_insert_rowid(database));
      return { changes: database.changes(), lastInsertRowId };
    },
    getRows: (sql, params) => database.selectArrays(sql, toBindings(params)),
  };
}
