import type { LocalDate } from '@/domain/dates';
import type { Entry } from '@/domain/diary';
import { getGoalSet, type GoalSet } from '@/domain/goals';

import type { Database } from '../userStore';
import { listDayEntries } from './entries';
import { listGoalRecords } from './goals';

export interface Day {
  entries: Entry[];
  goals: GoalSet;
}

export function readDay(db: Database, date: LocalDate): Day {
  return { entries: listDayEntries(db, date), goals: getGoalSet(listGoalRecords(db), date) };
}
