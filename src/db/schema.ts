import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  real,
  sqliteTable,
  text,
  type IndexBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import type { ServingUnit } from '@/domain/customFood';
import type { FoodAmount } from '@/domain/diary';
import type { Basis, FoodSnapshot, Nutrients, Serving } from '@/domain/food';
import type { GoalScope } from '@/domain/goals';
import type { Meal } from '@/domain/meals';
import type { Settings } from '@/domain/settings';

/** `pending` rows are the upload queue. A `refused` row was rejected by the server. */
export type UploadStatus = 'pending' | 'synced' | 'refused';

/** Columns of every synced table. A table's other columns are its record's `data` in the API. */
const recordColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  syncStatus: text('sync_status').$type<UploadStatus>().notNull(),
};

function createSyncIndex(tableName: string, syncStatus: SQLiteColumn): IndexBuilder {
  return index(`${tableName}_by_sync_status`).on(syncStatus);
}

export const entries = sqliteTable(
  'entries',
  {
    ...recordColumns,
    date: text('date').notNull(),
    time: text('time'),
    meal: text('meal').$type<Meal>().notNull(),
    foodId: text('food_id'),
    servingLabel: text('serving_label').notNull(),
    grams: real('grams').notNull(),
    quantity: real('quantity').notNull(),
    createdAt: integer('created_at').notNull(),
    foodSnapshot: text('food_snapshot', { mode: 'json' }).$type<FoodSnapshot>().notNull(),
  },
  (table) => [
    index('entries_by_date')
      .on(table.date, table.createdAt)
      .where(sql`deleted = 0`),
    index('entries_by_food')
      .on(table.foodId, table.createdAt)
      .where(sql`deleted = 0`),
    createSyncIndex('entries', table.syncStatus),
  ],
);

export const favorites = sqliteTable(
  'favorites',
  {
    ...recordColumns,
    addedAt: integer('added_at').notNull(),
    foodSnapshot: text('food_snapshot', { mode: 'json' }).$type<FoodSnapshot>(),
  },
  (table) => [createSyncIndex('favorites', table.syncStatus)],
);

export const presets = sqliteTable(
  'presets',
  {
    ...recordColumns,
    name: text('name').notNull(),
    items: text('items', { mode: 'json' }).$type<FoodAmount[]>().notNull(),
  },
  (table) => [createSyncIndex('presets', table.syncStatus)],
);

export const customFoods = sqliteTable(
  'custom_foods',
  {
    ...recordColumns,
    name: text('name').notNull(),
    brand: text('brand'),
    isDrink: integer('is_drink', { mode: 'boolean' }).notNull(),
    basis: text('basis').$type<Basis>().notNull(),
    servings: text('servings', { mode: 'json' }).$type<Serving[]>().notNull(),
    per100: text('per_100', { mode: 'json' }).$type<Nutrients>().notNull(),
    carbsExcludeFiber: integer('carbs_exclude_fiber', { mode: 'boolean' }).notNull(),
    barcode: text('barcode'),
    servingSize: real('serving_size').notNull(),
    servingUnit: text('serving_unit').$type<ServingUnit>().notNull(),
  },
  (table) => [createSyncIndex('custom_foods', table.syncStatus)],
);

/** The id is `<effectiveDate>:<scope>`. */
export const goals = sqliteTable(
  'goals',
  {
    ...recordColumns,
    effectiveDate: text('effective_date').notNull(),
    scope: text('scope').$type<GoalScope>().notNull(),
    carbs: real('carbs').notNull(),
    netCarbs: real('net_carbs').notNull(),
  },
  (table) => [createSyncIndex('goals', table.syncStatus)],
);

/** The id is a key of `Settings`. A setting at its default has no row. */
export const settings = sqliteTable('settings', {
  ...recordColumns,
  value: text('value').$type<Settings[keyof Settings]>().notNull(),
});

/** At most one row: the account that this diary last synced with, and that account's cursor. */
export const syncState = sqliteTable('sync_state', {
  accountId: text('account_id').primaryKey(),
  cursor: integer('cursor').notNull(),
});

/** The synced tables, by the record's `kind` in the API. */
export const RECORD_TABLES = {
  entry: entries,
  favorite: favorites,
  preset: presets,
  customFood: customFoods,
  goal: goals,
  setting: settings,
};

export type RecordKind = keyof typeof RECORD_TABLES;
export type RecordTable = (typeof RECORD_TABLES)[RecordKind];
