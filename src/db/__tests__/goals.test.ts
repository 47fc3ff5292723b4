import { EMPTY_GOAL_SET, getGoalSet } from '@/domain/goals';
import { openNodeStore } from '@dev/node/openNodeStore';

import { listGoalRecords, saveGoalSet } from '../repositories/goals';

const FIRST_GOALS = {
  ...EMPTY_GOAL_SET,
  lunch: { carbs: 45, netCarbs: 0 },
  dinner: { carbs: 60, netCarbs: 0 },
};
const LOWER_LUNCH = { ...FIRST_GOALS, lunch: { carbs: 30, netCarbs: 0 } };

async function lowerLunchGoalOn(date: string) {
  const store = await openNodeStore();
  store.write((writer) => saveGoalSet(writer, FIRST_GOALS, '2027-01-13'));
  store.write((writer) => saveGoalSet(writer, LOWER_LUNCH, date));
  return listGoalRecords(store.db);
}

test('writes only the scope that changed', async () => {
  const records = await lowerLunchGoalOn('2027-01-14');
  expect(records.filter((record) => record.effectiveDate === '2027-01-14')).toMatchObject([
    { scope: 'lunch' },
  ]);
});

test.each(['2027-01-12', '2027-01-13'])(
  'applies a change made after westward travel on %s',
  async (date) => {
    expect(getGoalSet(await lowerLunchGoalOn('2027-01-12'), date)).toEqual(LOWER_LUNCH);
  },
);
