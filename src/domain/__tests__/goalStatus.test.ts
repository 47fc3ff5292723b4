import vectors from '../../../test-vectors/nutrition.json';
import {
  EMPTY_GOAL_SET,
  formatGoalBalance,
  getGoalGrams,
  getGoalSet,
  getGoalStatus,
  type GoalRecord,
} from '../goals';

test.each(vectors.goalStatus)('$total g of $goal g is $expected', ({ total, goal, expected }) => {
  expect(getGoalStatus(total, goal)).toBe(expected);
});

test('is amber when 5.1, 16.1 and 8.8 g meet a goal of 30 g', () => {
  expect(getGoalStatus(5.1 + 16.1 + 8.8, 30)).toBe('warning');
});

test.each([
  [28, '2.0 g left'],
  [30.04, '0.0 g left'],
  [33, '3.0 g over'],
])('describes %d g of 30 g as %s', (total, expected) => {
  expect(formatGoalBalance(total, 30)).toBe(expected);
});

describe('effective dates', () => {
  const records: GoalRecord[] = [
    { effectiveDate: '2027-01-05', scope: 'lunch', carbs: 45, netCarbs: 0 },
    { effectiveDate: '2027-01-10', scope: 'lunch', carbs: 30, netCarbs: 0 },
  ];

  test.each([
    ['2027-01-01', 45],
    ['2027-01-09', 45],
    ['2027-01-10', 30],
  ])('the goal on %s is %d g', (date, expected) => {
    expect(getGoalSet(records, date).lunch.carbs).toBe(expected);
  });
});

describe('the day goal', () => {
  const mealGoal = { carbs: 45, netCarbs: 0 };
  const threeMeals = { ...EMPTY_GOAL_SET, breakfast: mealGoal, lunch: mealGoal, dinner: mealGoal };

  test('sums the meal goals when all four are set', () => {
    expect(getGoalGrams({ ...threeMeals, snacks: mealGoal }, 'day', 'carbs')).toBe(180);
  });

  test('is absent while a meal has no goal', () => {
    expect(getGoalGrams(threeMeals, 'day', 'carbs')).toBe(0);
  });

  test('prefers its own value to the sum', () => {
    const goals = { ...threeMeals, snacks: mealGoal, day: { carbs: 150, netCarbs: 0 } };
    expect(getGoalGrams(goals, 'day', 'carbs')).toBe(150);
  });
});
