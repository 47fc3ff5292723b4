import { desc, eq, inArray, sql } from 'drizzle-orm';

import type { CustomFood, CustomFoodData } from '@/domain/customFood';

import { customFoods } from '../schema';
import type { Database, Writer } from '../userStore';
import { removeFavorite } from './favorites';
import { saveRecord, setRecordDeleted, whereLive } from './records';

export function listCustomFoods(db: Database): CustomFood[] {
  return db
    .select()
    .from(customFoods)
    .where(whereLive(customFoods))
    .orderBy(sql`${customFoods.name} collate nocase`)
    .all();
}

/** Returns the custom foods that exist among `ids`. */
export function getCustomFoods(db: Database, ids: string[]): CustomFood[] {
  return db
    .select()
    .from(customFoods)
    .where(whereLive(customFoods, inArray(customFoods.id, ids)))
    .all();
}

/** Returns the most recently saved custom food with the barcode `gtin`. */
export function findCustomFoodByBarcode(db: Database, gtin: string): CustomFood | undefined {
  return db
    .select()
    .from(customFoods)
    .where(whereLive(customFoods, eq(customFoods.barcode, gtin)))
    .orderBy(desc(customFoods.updatedAt))
    .get();
}

/** Updates the food with `id`, or creates one without it. Returns the food's id. */
export function saveCustomFood(
  writer: Writer,
  food: CustomFoodData,
  id = writer.createId(),
): string {
  saveRecord(writer, customFoods, { ...food, id });
  return id;
}

/** Deletes the food and its favorite. Entries and presets keep their snapshots. */
export function deleteCustomFood(writer: Writer, id: string): void {
  setRecordDeleted(writer, customFoods, id, true);
  removeFavorite(writer, id);
}
