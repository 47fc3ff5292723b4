import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Database from 'libsql';

import {
  ALIAS_SEPARATOR,
  BASES,
  FOOD_FLAGS,
  NUTRIENT_SCALE,
  SOURCES,
  createFoodKey,
  type StoredServing,
} from '@/catalog/format';
import type { CatalogInfo } from '@/catalog/types';
import { FOOD_CATEGORIES } from '@/domain/food';
import { createSearchTokens } from '@/domain/searchText';

import type { RankedFood } from './rankFoods';
import { createVocabulary, getVendorText, listIndexTokens } from './searchIndex';
import { isDrink } from './sourceFood';
import type { VendorProfile } from './vendorProfiles';

export interface CatalogContent {
  /** In static rank order. */
  foods: RankedFood[];
  /** Best known first. */
  vendors: VendorProfile[];
  info: Pick<CatalogInfo, 'dbVersion' | 'edition' | 'sources'>;
  /** Identifies the inputs, so that `--if-stale` can tell whether they changed. */
  fingerprint: string;
}

const SCHEMA = `
  CREATE TABLE metadata (info TEXT NOT NULL, fingerprint TEXT NOT NULL);
  CREATE TABLE vendors (
    id INTEGER PRIMARY KEY, name TEXT NOT NULL, source INTEGER NOT NULL,
    item_count INTEGER NOT NULL, tokens TEXT
  );
  CREATE TABLE serving_lists (id INTEGER PRIMARY KEY, servings TEXT NOT NULL);
  CREATE TABLE foods (
    rank INTEGER PRIMARY KEY, key INTEGER NOT NULL, name TEXT NOT NULL, aliases TEXT,
    vendor_id INTEGER, prior INTEGER NOT NULL, detail TEXT, category INTEGER NOT NULL,
    basis INTEGER NOT NULL, flags INTEGER NOT NULL, serving_list_id INTEGER NOT NULL,
    carbs INTEGER NOT NULL, fiber INTEGER, sugar_alcohol INTEGER, kcal INTEGER,
    protein INTEGER, fat INTEGER
  );
  CREATE TABLE barcodes (gtin INTEGER PRIMARY KEY, food_rank INTEGER NOT NULL);
  CREATE TABLE words (word TEXT PRIMARY KEY, weight INTEGER NOT NULL) WITHOUT ROWID;
  CREATE VIRTUAL TABLE food_index USING fts5(
    tokens, content='', columnsize=0, detail=none, prefix='1 2 3',
    tokenize="ascii tokenchars '_%'"
  );`;

const FINAL_STATEMENTS = `
  CREATE UNIQUE INDEX foods_by_key ON foods (key);
  CREATE INDEX chains ON vendors (source) WHERE source = ${SOURCES.indexOf('restaurant')};
  INSERT INTO food_index (food_index) VALUES ('optimize');`;

type Cell = string | number | null;

const INSERT_BATCH_SIZE = 2000;

/** Inserts `items` in JSON batches, which is several times faster than libsql's per-row binding. */
function insertRows<Item>(
  database: Database.Database,
  table: string,
  items: Item[],
  createRow: (item: Item, rowId: number) => Cell[],
): void {
  let statement: Database.Statement | undefined;
  for (let start = 0; start < items.length; start += INSERT_BATCH_SIZE) {
    const rows = items
      .slice(start, start + INSERT_BATCH_SIZE)
      .map((item, index) => createRow(item, start + index + 1));
    const cells = rows[0]?.map((_, index) => `value ->> ${index}`).join(', ');
    statement ??= database.prepare(`INSERT INTO ${table} SELECT ${cells} FROM json_each(?)`);
    statement.run([JSON.stringify(rows)]);
  }
}

function encodeServings({ food }: RankedFood): string {
  return JSON.stringify(
    food.servings.map(({ label, grams, isVolume }): StoredServing => [
      label,
      grams,
      isVolume ? 1 : 0,
    ]),
  );
}

function insertFoods(database: Database.Database, { foods, vendors }: CatalogContent): void {
  const vendorIds = new Map(vendors.map((vendor, index) => [vendor, index + 1]));
  const servingListIds = new Map<string, number>();
  const getServingListId = (servings: string): number => {
    if (!servingListIds.has(servings)) servingListIds.set(servings, servingListIds.size + 1);
    return servingListIds.get(servings) ?? 0;
  };

  insertRows(database, 'foods', foods, (rankedFood, rank) => {
    const { food, vendor, prior } = rankedFood;
    const { carbs, fiber, sugarAlcohol, kcal, protein, fat } = food.nutrients;
    return [
      rank,
      createFoodKey(food.dataset, food.sourceId),
      food.name,
      food.aliases?.join(ALIAS_SEPARATOR) || null,
      (vendor && vendorIds.get(vendor)) ?? null,
      Math.round(prior),
      food.detail ?? null,
      FOOD_CATEGORIES.indexOf(food.category),
      BASES.indexOf(food.basis),
      (isDrink(food) ? FOOD_FLAGS.isDrink : 0) |
        (food.hasUnlistedSugarAlcohols ? FOOD_FLAGS.hasUnlistedSugarAlcohols : 0) |
        (food.isPerServing ? FOOD_FLAGS.isPerServing : 0),
      getServingListId(encodeServings(rankedFood)),
      ...[carbs, fiber, sugarAlcohol, kcal, protein, fat].map((amount) =>
        amount === null ? null : Math.round(amount * NUTRIENT_SCALE),
      ),
    ];
  });
  insertRows(database, 'serving_lists', [...servingListIds], ([servings, id]) => [id, servings]);
}

function insertContent(database: Database.Database, content: CatalogContent): CatalogInfo {
  const { foods, vendors, fingerprint } = content;
  const barcodes = foods.flatMap(({ food }, index) =>
    (food.barcodes ?? []).map((gtin) => [gtin, index + 1]),
  );
  const info: CatalogInfo = {
    ...content.info,
    foodCount: foods.length,
    brandCount: vendors.filter(({ source }) => source === 'brand').length,
    restaurantCount: vendors.filter(({ source }) => source === 'restaurant').length,
    barcodeCount: barcodes.length,
  };

  insertRows(database, 'metadata', [info], () => [JSON.stringify(info), fingerprint]);
  insertRows(database, 'vendors', vendors, (vendor, id) => [
    id,
    vendor.name,
    SOURCES.indexOf(vendor.source),
    vendor.foods.length,
    vendor.source === 'restaurant' ? createSearchTokens(getVendorText(vendor)).join(' ') : null,
  ]);
  insertFoods(database, content);
  insertRows(database, 'barcodes', barcodes, (row) => row);
  insertRows(database, 'words', createVocabulary(foods), (row) => row);
  insertRows(database, 'food_index (rowid, tokens)', foods, (food, rank) => [
    rank,
    listIndexTokens(food).join(' '),
  ]);
  return info;
}

/** Writes the catalog to `outputPath` atomically: after a failure the previous file is intact. */
export function writeCatalog(outputPath: string, content: CatalogContent): CatalogInfo {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  const database = new Database(':memory:');
  try {
    database.exec(SCHEMA);
    const info = insertContent(database, content);
    database.exec(FINAL_STATEMENTS);
    database.prepare('VACUUM INTO ?').run([temporaryPath]);
    renameSync(temporaryPath, outputPath);
    return info;
  } finally {
    database.close();
    rmSync(temporaryPath, { force: true });
  }
}
