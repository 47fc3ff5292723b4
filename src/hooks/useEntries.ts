import { useMemo } from 'react';

import { addEntries, findEntry, saveEntry, setEntriesDeleted } from '@/db/repositories/entries';
import { getDefaultEntryTime } from '@/domain/dates';
import type { Entry, EntrySchedule, FoodAmount, MealSlot } from '@/domain/diary';
import { MEAL_LABELS } from '@/domain/meals';
import { formatCount } from '@/domain/numbers';
import { playConfirmationHaptic } from '@/services/haptics';
import { showSnackbar } from '@/stores/snackbar';

import { useDatabaseQuery, useWrite } from './useDatabase';
import { useServices } from './useRuntime';

/** Each action is one transaction, and returns whether it was saved. */
export interface EntryActions {
  /** Logs `amounts` and offers an undo. A `target` without a time gets the default time. */
  logAmounts(amounts: FoodAmount[], target: MealSlot | EntrySchedule): boolean;
  updateEntry(entry: Entry): boolean;
  /** Deletes `entry` and offers an undo. */
  deleteEntry(entry: Entry): boolean;
}

function describeAmounts(amounts: FoodAmount[]): string {
  const [first] = amounts;
  return first && amounts.length === 1
    ? first.foodSnapshot.name
    : formatCount(amounts.length, 'food');
}

export function useEntryActions(): EntryActions {
  const write = useWrite();
  const { getNow } = useServices();

  return useMemo(() => {
    function setDeleted(ids: string[], deleted: boolean): boolean {
      return write((writer) => setEntriesDeleted(writer, ids, deleted)).ok;
    }

    return {
      logAmounts(amounts, target) {
        const outdatedName = amounts.find((amount) => amount.needsNewPortion)?.foodSnapshot.name;
        if (outdatedName !== undefined) {
          showSnackbar({
            text: `Nothing was added. The serving of ${outdatedName} has changed, so pick that food again.`,
          });
          return false;
        }
        const { date, meal } = target;
        const time = 'time' in target ? target.time : getDefaultEntryTime(date, getNow());
        const result = write((writer) => addEntries(writer, amounts, { date, meal, time }));
        if (!result.ok) return false;
        playConfirmationHaptic();
        showSnackbar({
          text: `Added ${describeAmounts(amounts)} to ${MEAL_LABELS[meal]}`,
          onUndo: () => setDeleted(result.value, true),
        });
        return true;
      },
      updateEntry: (entry) => write((writer) => saveEntry(writer, entry)).ok,
      deleteEntry(entry) {
        if (!setDeleted([entry.id], true)) return false;
        playConfirmationHaptic();
        showSnackbar({
          text: `Deleted ${entry.foodSnapshot.name}`,
          onUndo: () => setDeleted([entry.id], false),
        });
        return true;
      },
    };
  }, [write, getNow]);
}

export function useEntry(id: string): Entry | undefined {
  return useDatabaseQuery(findEntry, id);
}
