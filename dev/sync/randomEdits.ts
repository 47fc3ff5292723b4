import { deleteCustomFood, saveCustomFood } from '@/db/repositories/customFoods';
import { saveEntry, setEntriesDeleted } from '@/db/repositories/entries';
import { addFavorite, removeFavorite } from '@/db/repositories/favorites';
import { saveGoalSet } from '@/db/repositories/goals';
import { deletePreset, savePreset } from '@/db/repositories/presets';
import { saveSetting } from '@/db/repositories/settings';
import type { Writer } from '@/db/userStore';
import { EMPTY_GOAL_SET } from '@/domain/goals';
import { MEALS } from '@/domain/meals';
import { createTestAmount, createTestCustomFood } from '@dev/testing/fixtures';

import type { TestDevice } from './TestDevice';

export interface Random {
  /** Returns a number from 0 up to 1. */
  getFraction(): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator with the constants of Numerical Recipes. */
export function createRandom(seed: number): Random {
  // Spreads consecutive seeds, whose first values would otherwise be nearly equal.
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  function getFraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }
  return {
    getFraction,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(getFraction() * items.length)] as Item,
  };
}

/** Few ids, so that devices often edit the same record. */
const RECORD_IDS = [1, 2, 3, 4].map((index) => `00000000-0000-4000-8000-00000000000${index}`);
const DATE = '2027-01-13';

/** Makes one edit through the app's repositories, and returns its name. */
export function editAtRandom(device: TestDevice, random: Random): string {
  const id = random.pick(RECORD_IDS);
  const meal = random.pick(MEALS);
  const carbs = random.getFraction() * 100;
  const amount = createTestAmount('Apple', { carbs });
  const edits: Record<string, (writer: Writer) => unknown> = {
    saveEntry: (writer) =>
      saveEntry(writer, { ...amount, id, date: DATE, meal, time: null, createdAt: writer.now }),
    deleteEntry: (writer) => setEntriesDeleted(writer, [id], true),
    undoDelete: (writer) => setEntriesDeleted(writer, [id], false),
    addFavorite: (writer) => addFavorite(writer, id, amount.foodSnapshot),
    removeFavorite: (writer) => removeFavorite(writer, id),
    savePreset: (writer) => savePreset(writer, { name: 'Usual', items: [amount] }, id),
    deletePreset: (writer) => deletePreset(writer, id),
    saveCustomFood: (writer) => saveCustomFood(writer, createTestCustomFood('Bar', { carbs }), id),
    deleteCustomFood: (writer) => deleteCustomFood(writer, id),
    saveGoal: (writer) =>
      saveGoalSet(writer, { ...EMPTY_GOAL_SET, [meal]: { carbs, netCarbs: 0 } }, DATE),
    saveSetting: (writer) => saveSetting(writer, 'units', random.pick(['us', 'metric'] as const)),
  };
  const [name, edit] = random.pick(Object.entries(edits));
  device.store.write(edit);
  return name;
}
