import { existsSync } from 'node:fs';
import path from 'node:path';

import Database from 'libsql';

import { createCatalog } from '@/catalog/createCatalog';
import type { Catalog, CatalogDatabase } from '@/catalog/types';

export const CATALOG_PATH = path.resolve(__dirname, '../../assets/foods.db');

/** Opens the catalog file at `filePath` for queries only. */
export function openNodeCatalogDatabase(filePath: string = CATALOG_PATH): CatalogDatabase {
  if (!existsSync(filePath)) {
    throw new Error(`No catalog at ${filePath}. Run "npm run foods:build".`);
  }
  const database = new Database(filePath);
  database.exec('PRAGMA query_only = ON');
  return {
    getAllAsync: async <Row>(sql: string, params: (string | number)[]) =>
      database.prepare(sql).all(params) as Row[],
  };
}

export function openNodeCatalog(filePath: string = CATALOG_PATH): Catalog {
  return createCatalog(openNodeCatalogDatabase(filePath));
}
