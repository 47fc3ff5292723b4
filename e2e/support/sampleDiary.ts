import { saveCustomFood } from '@/db/repositories/customFoods';
import { addEntries } from '@/db/repositories/entries';
import { addFavorite } from '@/db/repositories/favorites';
import { saveGoalSet } from '@/db/repositories/goals';
import { savePreset } from '@/db/repositories/presets';
import type { UserStore } from '@/db/userStore';
import { shiftDate } from '@/domain/dates';
import type { FoodAmount } from '@/domain/diary';
import { EMPTY_GOAL_SET } from '@/domain/goals';
import { createFoodAmount, getDefaultPortion } from '@/domain/servings';
import { seedDemoDiary } from '@dev/node/demoDiary';
import { openNodeCatalog } from '@dev/node/openNodeCatalog';
import { createTestCustomFood } from '@dev/testing/fixtures';

import { PREVIEW_DATE } from './preview';

/** Returns the default serving of the first search result of each query. */
function findAmounts(queries: string[]): Promise<FoodAmount[]> {
  const catalog = openNodeCatalog();
  return Promise.all(
    queries.map(async (query) => {
      const [food] = (await catalog.searchFoods({ query })).foods;
      if (!food) throw new Error(`The catalog has no result for query "${query}".`);
      return createFoodAmount(food, getDefaultPortion(food));
    }),
  );
}

/** Seeds a diary at lunchtime: past days, meal goals, favorites, own foods and a preset. */
export async function seedSampleDiary(store: UserStore): Promise<void> {
  await seedDemoDiary(store, openNodeCatalog(), {
    lastDate: shiftDate(PREVIEW_DATE, -1),
    dayCount: 14,
  });
  const breakfast = await findAmounts(['apple', 'cottage cheese']);
  const lunch = await findAmounts(['lentil soup']);
  const createGoal = (carbs: number) => ({ carbs, netCarbs: 0 });

  store.write((writer) => {
    const goals = {
      breakfast: createGoal(30),
      lunch: createGoal(60),
      dinner: createGoal(45),
      snacks: createGoal(15),
    };
    saveGoalSet(writer, { ...EMPTY_GOAL_SET, ...goals }, '2027-01-01');
    addEntries(writer, breakfast, { date: PREVIEW_DATE, meal: 'breakfast', time: '07:50' });
    addEntries(writer, lunch, { date: PREVIEW_DATE, meal: 'lunch', time: '12:30' });
    breakfast.forEach(
      ({ foodId, foodSnapshot }) => foodId && addFavorite(writer, foodId, foodSnapshot),
    );
    saveCustomFood(writer, createTestCustomFood('Seed crackers', { carbs: 6, fiber: 4 }));
    saveCustomFood(writer, createTestCustomFood('Market sourdough', { carbs: 22, fiber: 1 }));
    savePreset(writer, { name: 'Usual breakfast', items: breakfast });
  });
}
