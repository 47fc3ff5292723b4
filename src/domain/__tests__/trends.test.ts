import type { DiaryExcerpt } from '../daySummary';
import type { Entry } from '../diary';
import type { GoalRecord } from '../goals';
import { getTrends } from '../trends';
import { createEntry } from './entryFixtures';

const RANGE = { from: '2027-01-10', to: '2027-01-13' };

function computeTrends(entries: Entry[], excerpt: Partial<DiaryExcerpt> = {}) {
  return getTrends({ entries, goalRecords: [], headline: 'carbs', ...excerpt }, RANGE);
}

function createDayGoal(effectiveDate: string, carbs: number): GoalRecord {
  return { effectiveDate, scope: 'day', carbs, netCarbs: 0 };
}

const THREE_DAYS = [
  createEntry('Toast', { carbs: 20 }, { date: '2027-01-10' }),
  createEntry('Egg', { carbs: 0 }, { date: '2027-01-11' }),
  createEntry('Rice', { carbs: 40 }, { date: '2027-01-13' }),
];

test('the average counts a day of 0 g and skips a day without entries', () => {
  expect(computeTrends(THREE_DAYS).dayAverage).toEqual({ carbs: 20, netCarbs: 20, dayCount: 3 });
});

test('a range without entries has no average', () => {
  expect(computeTrends([]).dayAverage).toBeNull();
});

test('the bar of a day without entries is unknown rather than 0', () => {
  expect(computeTrends(THREE_DAYS).bars.map((bar) => bar.totalGrams)).toEqual([20, 0, null, 40]);
});

test('each day is compared with the goal of that day', () => {
  const goalRecords = [createDayGoal('2027-01-01', 20), createDayGoal('2027-01-12', 15)];

  const trends = computeTrends(THREE_DAYS, { goalRecords });

  expect(trends.bars.map((bar) => bar.status)).toEqual(['warning', 'within', 'none', 'over']);
  expect(trends).toMatchObject({ withinGoalDayCount: 2, goalDayCount: 3 });
});

test('a day without a goal is neither within nor over it', () => {
  const goalRecords = [createDayGoal('2027-01-01', 30), createDayGoal('2027-01-11', 0)];

  expect(computeTrends(THREE_DAYS, { goalRecords })).toMatchObject({
    withinGoalDayCount: 1,
    goalDayCount: 1,
  });
});

test('the scale includes a goal that is above every total', () => {
  const goalRecords = [createDayGoal('2027-01-01', 150)];

  expect(computeTrends(THREE_DAYS, { goalRecords }).scaleGrams).toBe(150);
});

test('a meal is averaged over the days on which it was logged', () => {
  const entries = [
    ...THREE_DAYS,
    createEntry('Pasta', { carbs: 50 }, { meal: 'dinner' }),
    createEntry('Pear', { carbs: 10 }, { meal: 'dinner' }),
  ];

  const averages = computeTrends(entries).mealAverages.map(({ average }) => average?.carbs);

  expect(averages).toEqual([undefined, 20, 60, undefined]);
});

test('top foods are summed per food and omit foods without carbs', () => {
  const entries = [...THREE_DAYS, createEntry('Toast', { carbs: 20 }, { quantity: 2 })];

  expect(computeTrends(entries).topFoods).toMatchObject([
    { name: 'Toast', carbs: 60, entryCount: 2, share: 0.6 },
    { name: 'Rice', carbs: 40, entryCount: 1, share: 0.4 },
  ]);
});

test('top foods are ranked by the headline', () => {
  const entries = [
    createEntry('Bran', { carbs: 30, fiber: 25 }),
    createEntry('Jam', { carbs: 10 }),
  ];

  const names = computeTrends(entries, { headline: 'net' }).topFoods.map((food) => food.name);

  expect(names).toEqual(['Jam', 'Bran']);
});

test('quick-add entries with different names stay separate foods', () => {
  const entries = ['Cake', 'cake', 'Soup'].map((name) =>
    createEntry(name, { carbs: 10 }, { foodId: null }),
  );

  expect(computeTrends(entries).topFoods.map((food) => food.entryCount)).toEqual([2, 1]);
});
