import { useState } from 'react';

import { getDefaultEntryTime } from '@/domain/dates';
import type { EntrySchedule, MealSlot } from '@/domain/diary';

import { useServices } from './useRuntime';

export interface ScheduleForm {
  isDirty: boolean;
  /** Returns the schedule. Until the user sets a time, that of a new entry follows the clock. */
  getSchedule(): EntrySchedule;
  updateSchedule(changes: Partial<EntrySchedule>): void;
}

/** Holds a form's meal, date and time. It keeps the date of `initial` across midnight. */
export function useScheduleForm(initial: MealSlot | EntrySchedule): ScheduleForm {
  const { getNow } = useServices();
  const [initialSchedule] = useState(initial);
  const [changes, setChanges] = useState<Partial<EntrySchedule>>({});
  const { date, meal, time } = { ...initialSchedule, ...changes };
  return {
    isDirty: Object.keys(changes).length > 0,
    getSchedule: () => ({
      date,
      meal,
      time: time === undefined ? getDefaultEntryTime(date, getNow()) : time,
    }),
    updateSchedule: (nextChanges) => setChanges({ ...changes, ...nextChanges }),
  };
}
