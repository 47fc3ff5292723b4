import { desc, isNotNull, sql } from 'drizzle-orm';

import type { FoodAmount } from '@/domain/diary';
import type { Meal } from '@/domain/meals';

import { entries } from '../schema';
import type { Database } from '../userStore';
import { whereLive } from './records';

export interface FoodUse {
  foodId: string;
  meal: Meal;
}

export interface LoggedFood {
  foodId: string;
  /** The brand or restaurant and the name, as last logged. */
  label: string;
}

/** Lists the food and meal of the latest `limit` entries, newest first. */
export function listLatestFoodUses(db: Database, limit: number): FoodUse[] {
  return db
    .select({ foodId: sql<string>`${entries.foodId}`, meal: entries.meal })
    .from(entries)
    .where(whereLive(entries, isNotNull(entries.foodId)))
    .orderBy(desc(entries.date), desc(entries.createdAt))
    .limit(limit)
    .all();
}

/** Selects the rowid of the latest entry of the food `ids.value`, with one index seek. */
const LATEST_ROWID = sql`(
  select rowid from entries where deleted = 0 and food_id = ids.value
  order by created_at desc limit 1
)`;

/** Returns the most recently logged amount of each food among `foodIds`, by food id. */
export function getLastAmounts(db: Database, foodIds: string[]): Map<string | null, FoodAmount> {
  const rows = db
    .select()
    .from(entries)
    .where(sql`rowid in (select ${LATEST_ROWID} from json_each(${JSON.stringify(foodIds)}) as ids)`)
    .all();
  return new Map(rows.map((row) => [row.foodId, row]));
}

/**
 * Lists every food that has an entry, most recently logged first. The query jumps through the index
 * from one food id to the next, so its cost follows the number of foods and not of entries.
 */
export function listLoggedFoods(db: Database): LoggedFood[] {
  const rows = db.values<[string, string]>(sql`
    with recursive ids(value) as (
      select min(food_id) from entries where deleted = 0
      union all
      select (select min(food_id) from entries where deleted = 0 and food_id > ids.value)
      from ids where ids.value is not null
    )
    select food_id,
      coalesce(food_snapshot ->> 'restaurant', food_snapshot ->> 'brand', '')
        || ' ' || (food_snapshot ->> 'name')
    from entries where rowid in (select ${LATEST_ROWID} from ids)
    order by created_at desc
  `);
  return rows.map(([foodId, label]) => ({ foodId, label }));
}
