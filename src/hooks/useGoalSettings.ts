import { listGoalRecords, saveGoalSet } from '@/db/repositories/goals';
import { getSettings, saveSetting } from '@/db/repositories/settings';
import type { Database } from '@/db/userStore';
import { toLocalDate, type LocalDate } from '@/domain/dates';
import { getGoalSet } from '@/domain/goals';
import type { GoalSettings } from '@/domain/plans';

import { useDatabaseQuery, useWrite } from './useDatabase';
import { useToday } from './useToday';

interface CurrentGoalSettings extends GoalSettings {
  /** False until a goal dates from before today. Until then, earlier days follow today's goals. */
  hasEarlierGoals: boolean;
}

function readGoalSettings(db: Database, today: LocalDate): CurrentGoalSettings {
  const records = listGoalRecords(db);
  return {
    headline: getSettings(db).headline,
    goals: getGoalSet(records, today),
    hasEarlierGoals: records.some((record) => record.effectiveDate < today),
  };
}

/** Returns the headline and the goals that are in effect today. */
export function useGoalSettings(): CurrentGoalSettings {
  return useDatabaseQuery(readGoalSettings, useToday());
}

/** Returns a function that applies its argument from today on, and returns whether it saved. */
export function useSaveGoalSettings(): (settings: GoalSettings) => boolean {
  const write = useWrite();
  return ({ headline, goals }) =>
    write((writer) => {
      saveSetting(writer, 'headline', headline);
      saveGoalSet(writer, goals, toLocalDate(writer.now));
    }).ok;
}
