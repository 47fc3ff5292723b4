import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import Database from 'libsql';

import type { CatalogInfo } from '@/catalog/types';
import { FOOD_CATEGORIES } from '@/domain/food';

const BUILD_DIRECTORIES = ['.', 'curation', 'sources', 'text'];
/** The app's modules whose output the file stores. */
const SHARED_MODULES = [
  'catalog/format',
  'catalog/parseName',
  'domain/searchText',
  'domain/searchTextSynonyms',
].map((name) => `../../src/${name}.ts`);

/** Hashes the code and curation that determine the catalog's content. */
export function computeFingerprint(): string {
  const buildFiles = BUILD_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(__dirname, directory))
      .filter((fileName) => /\.(ts|csv)$/.test(fileName))
      .map((fileName) => path.join(directory, fileName)),
  );
  const hash = createHash('sha256').update(FOOD_CATEGORIES.join());
  for (const file of [...buildFiles.sort(), ...SHARED_MODULES]) {
    hash.update(readFileSync(path.join(__dirname, file)));
  }
  return hash.digest('hex');
}

/** Returns the edition of the catalog at `filePath`, or null when it is missing, damaged or stale. */
export function readCurrentEdition(filePath: string): CatalogInfo['edition'] | null {
  if (!existsSync(filePath)) return null;
  const fingerprint = computeFingerprint();
  const database = new Database(filePath);
  try {
    const statement = database.prepare('SELECT info FROM metadata WHERE fingerprint = ?');
    const [row] = statement.all([fingerprint]) as { info: string }[];
    return row ? (JSON.parse(row.info) as CatalogInfo).edition : null;
  } catch {
    return null;
  } finally {
    database.close();
  }
}
