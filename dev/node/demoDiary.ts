import type { Catalog } from '@/catalog/types';
import { addEntries } from '@/db/repositories/entries';
import type { UserStore } from '@/db/userStore';
import { shiftDate, type LocalDate } from '@/domain/dates';
import type { FoodAmount } from '@/domain/diary';
import { MEALS, type Meal } from '@/domain/meals';
import { createFoodAmount, getDefaultPortion } from '@/domain/servings';

interface MealPattern {
  time: string;
  entryCount: number;
  queries: string[];
}

/** Ten entries a day. */
const MEAL_PATTERNS: Record<Meal, MealPattern> = {
  breakfast: {
    time: '07:45',
    entryCount: 3,
    queries: [
      'egg',
      'greek yogurt',
      'blueberries',
      'coffee',
      'whole wheat bread',
      'oatmeal',
      'bacon',
    ],
  },
  lunch: {
    time: '12:40',
    entryCount: 3,
    queries: [
      'chicken breast',
      'avocado',
      'tomato',
      'black beans',
      'cheddar',
      'orange',
      'tortilla',
    ],
  },
  dinner: {
    time: '19:10',
    entryCount: 3,
    queries: [
      'salmon',
      'broccoli',
      'brown rice',
      'green beans',
      'sweet potato',
      'steak',
      'spinach',
    ],
  },
  snacks: {
    time: '16:00',
    entryCount: 1,
    queries: ['almonds', 'strawberries', 'popcorn', 'carrot'],
  },
};

export const DEMO_ENTRIES_PER_DAY = 10;

interface Options {
  lastDate: LocalDate;
  dayCount: number;
  /** How many search results of each query the diary draws from. Each result is a distinct food. */
  resultsPerQuery?: number;
}

async function loadAmounts(
  catalog: Catalog,
  queries: string[],
  count: number,
): Promise<FoodAmount[]> {
  const pages = await Promise.all(queries.map((query) => catalog.searchFoods({ query })));
  const foods = pages.flatMap((page) => page.foods.slice(0, count));
  return foods.map((food) => createFoodAmount(food, getDefaultPortion(food)));
}

/** Logs `dayCount` days of catalog foods. The same options always give the same diary. */
export async function seedDemoDiary(
  store: UserStore,
  catalog: Catalog,
  options: Options,
): Promise<void> {
  const { lastDate, dayCount, resultsPerQuery = 1 } = options;
  for (const meal of MEALS) {
    const { time, entryCount, queries } = MEAL_PATTERNS[meal];
    const amounts = await loadAmounts(catalog, queries, resultsPerQuery);
    store.write((writer) => {
      for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
        const date = shiftDate(lastDate, -daysAgo);
        const firstIndex = (daysAgo * entryCount) % amounts.length;
        const mealAmounts = [...amounts, ...amounts].slice(firstIndex, firstIndex + entryCount);
        const now = new Date(`${date}T${time}`).getTime();
        addEntries({ ...writer, now }, mealAmounts, { date, meal, time });
      }
    });
  }
}
