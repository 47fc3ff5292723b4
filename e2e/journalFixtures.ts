import { addEntries } from '@/db/repositories/entries';
import { saveGoalSet } from '@/db/repositories/goals';
import { saveSetting } from '@/db/repositories/settings';
import type { UserStore } from '@/db/userStore';
import { shiftDate } from '@/domain/dates';
import { EMPTY_GOAL_SET } from '@/domain/goals';
import { seedDemoDiary } from '@dev/node/demoDiary';
import { openNodeCatalog } from '@dev/node/openNodeCatalog';
import { createTestAmount } from '@dev/testing/fixtures';

import { PREVIEW_DATE } from './support/preview';

/** Seeds 200 days with a gap of three, and a daily goal that was lowered three weeks ago. */
export async function seedLongDiary(store: UserStore): Promise<void> {
  const catalog = openNodeCatalog();
  await seedDemoDiary(store, catalog, { lastDate: shiftDate(PREVIEW_DATE, -15), dayCount: 185 });
  await seedDemoDiary(store, catalog, { lastDate: PREVIEW_DATE, dayCount: 12 });
  store.write((writer) => {
    saveGoalSet(writer, { ...EMPTY_GOAL_SET, day: { carbs: 180, netCarbs: 0 } }, '2026-06-01');
    const goals = {
      ...EMPTY_GOAL_SET,
      breakfast: { carbs: 45, netCarbs: 0 },
      day: { carbs: 150, netCarbs: 0 },
    };
    saveGoalSet(writer, goals, shiftDate(PREVIEW_DATE, -21));
  });
}

/** Seeds long names, markup as a name and four-digit totals, with net carbs as the headline. */
export function seedExtremeDiary(store: UserStore): void {
  const amounts = [
    createTestAmount('Grandmother’s triple-layer crème brûlée cheesecake, 12" dish', {
      carbs: 987.6,
      fiber: 12.4,
      kcal: 9120,
    }),
    createTestAmount('<img src="x"> & <b>chips</b>', { carbs: 298.5 }),
    createTestAmount('W'.repeat(60), { carbs: 0.4 }),
  ];
  store.write((writer) => {
    saveSetting(writer, 'headline', 'net');
    saveGoalSet(writer, { ...EMPTY_GOAL_SET, day: { carbs: 0, netCarbs: 20 } }, '2026-12-01');
    for (const date of [PREVIEW_DATE, '2026-12-30']) {
      addEntries(writer, amounts, { date, meal: 'dinner', time: '22:45' });
    }
  });
}
