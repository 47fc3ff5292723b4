import {
  deleteCustomFood,
  getCustomFoods,
  listCustomFoods,
  saveCustomFood,
} from '@/db/repositories/customFoods';
import type { Database } from '@/db/userStore';
import type { CustomFood, CustomFoodData } from '@/domain/customFood';

import { useDatabaseQuery, useWrite } from './useDatabase';

export function useCustomFoods(): CustomFood[] {
  return useDatabaseQuery(listCustomFoods);
}

function findCustomFood(db: Database, id: string | undefined): CustomFood | undefined {
  return id === undefined ? undefined : getCustomFoods(db, [id])[0];
}

export function useCustomFood(id: string | undefined): CustomFood | undefined {
  return useDatabaseQuery(findCustomFood, id);
}

/** Each action returns whether it was saved. */
interface CustomFoodActions {
  /** Creates the food unless one with `id` exists. */
  saveFood(food: CustomFoodData, id?: string): boolean;
  deleteFood(id: string): boolean;
}

export function useCustomFoodActions(): CustomFoodActions {
  const write = useWrite();
  return {
    saveFood: (food, id) => write((writer) => saveCustomFood(writer, food, id)).ok,
    deleteFood: (id) => write((writer) => deleteCustomFood(writer, id)).ok,
  };
}
