import { asc } from 'drizzle-orm';

import type { LocalDate } from '@/domain/dates';
import { getGoalSet, GOAL_SCOPES, type GoalRecord, type GoalSet } from '@/domain/goals';

import { goals } from '../schema';
import type { Database, Writer } from '../userStore';
import { saveRecord, whereLive } from './records';

/** Lists every goal by `effectiveDate`, ascending, as `getGoalSet` requires. */
export function listGoalRecords(db: Database): GoalRecord[] {
  return db.select().from(goals).where(whereLive(goals)).orderBy(asc(goals.effectiveDate)).all();
}

/**
 * Puts `goalSet` in effect from `today` on. It writes only the scopes that change, so that other
 * devices' edits to the rest survive.
 */
export function saveGoalSet(writer: Writer, goalSet: GoalSet, today: LocalDate): void {
  const records = listGoalRecords(writer.db);
  // After westward travel, or from a device in another time zone, records can be dated after today.
  const laterDates = records.map((record) => record.effectiveDate).filter((date) => date > today);

  for (const effectiveDate of new Set([today, ...laterDates])) {
    const earlierRecords = listGoalRecords(writer.db).filter(
      (record) => record.effectiveDate <= effectiveDate,
    );
    const currentSet = getGoalSet(earlierRecords, effectiveDate);
    for (const scope of GOAL_SCOPES) {
      const { carbs, netCarbs } = goalSet[scope];
      if (carbs === currentSet[scope].carbs && netCarbs === currentSet[scope].netCarbs) continue;
      saveRecord(writer, goals, {
        id: `${effectiveDate}:${scope}`,
        effectiveDate,
        scope,
        carbs,
        netCarbs,
      });
    }
  }
}
