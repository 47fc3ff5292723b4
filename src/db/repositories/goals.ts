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

/** Writes a record only for each scope that changes, so that other devices' edits survive. */
export function saveGoalSet(writer: Writer, goalSet: GoalSet, effectiveDate: LocalDate): void {
  const currentSet = getGoalSet(listGoalRecords(writer.db), effectiveDate);
  for (const scope of GOAL_SCOPES) {
    const { carbs, netCarbs } = goalSet[scope];
    if (carbs === currentSet[scope].carbs && netCarbs === currentSet[scope].netCarbs) continue;
    const id = `${effectiveDate}:${scope}`;
    saveRecord(writer, goals, { id, effectiveDate, scope, carbs, netCarbs });
  }
}
