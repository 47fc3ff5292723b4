import { desc } from 'drizzle-orm';

import type { Favorite } from '@/domain/diary';
import { createSnapshot, type FoodSnapshot } from '@/domain/food';

import { favorites } from '../schema';
import type { Database, Writer } from '../userStore';
import { saveRecord, setRecordDeleted, whereLive } from './records';

/** Lists the favorites, newest first. */
export function listFavorites(db: Database): Favorite[] {
  return db
    .select()
    .from(favorites)
    .where(whereLive(favorites))
    .orderBy(desc(favorites.addedAt))
    .all();
}

export function listFavoriteIds(db: Database): string[] {
  const rows = db.select({ id: favorites.id }).from(favorites).where(whereLive(favorites)).all();
  return rows.map((row) => row.id);
}

export function addFavorite(writer: Writer, foodId: string, food: FoodSnapshot): void {
  const foodSnapshot = createSnapshot(food);
  saveRecord(writer, favorites, { id: foodId, addedAt: writer.now, foodSnapshot });
}

export function removeFavorite(writer: Writer, foodId: string): void {
  setRecordDeleted(writer, favorites, foodId, true);
}
