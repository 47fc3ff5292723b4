import { EMPTY_GOAL_SET, getGoalGrams, GOAL_SCOPES } from '../goals';
import { formatGoalSummary, listMatchingPlans, PLANS } from '../plans';

function getPlan(name: string) {
  return PLANS.find((plan) => plan.name === name)!;
}

test.each([
  ['Just count', 'carbs', [0, 0, 0, 0, 0]],
  ['Diabetes carb counting', 'carbs', [45, 45, 45, 15, 150]],
  ['Keto', 'net', [0, 0, 0, 0, 20]],
  ['Low carb', 'net', [0, 0, 0, 0, 50]],
  ['Liberal low carb', 'net', [0, 0, 0, 0, 100]],
  ['Atkins 20', 'net', [0, 0, 0, 0, 20]],
  ['Atkins 40', 'net', [0, 0, 0, 0, 40]],
  ['Atkins 100', 'net', [0, 0, 0, 0, 100]],
  ['South Beach, phase 1', 'net', [0, 0, 0, 0, 40]],
  ['Bernstein 6-12-12', 'carbs', [6, 12, 12, 0, 0]],
])('%s counts %s with the meal and day goals %j', (name, expectedHeadline, expectedGoals) => {
  const { headline, goals } = getPlan(name);

  expect(headline).toBe(expectedHeadline);
  expect(GOAL_SCOPES.map((scope) => getGoalGrams(goals, scope, headline))).toEqual(expectedGoals);
});

test('plans with the same values all match', () => {
  const names = listMatchingPlans(getPlan('Keto')).map((plan) => plan.name);

  expect(names).toEqual(['Keto', 'Atkins 20']);
});

test('an additional goal matches no plan', () => {
  const goals = { ...EMPTY_GOAL_SET, day: { carbs: 30, netCarbs: 20 } };

  expect(listMatchingPlans({ headline: 'net', goals })).toEqual([]);
});

test.each([
  ['Diabetes carb counting', '45 / 45 / 45 / 15 g · 150 g a day'],
  ['Bernstein 6-12-12', '6 / 12 / 12 / – g'],
  ['Keto', '20 g net a day'],
  ['Just count', 'No carb goals set'],
])('summarizes %s as "%s"', (name, expected) => {
  expect(formatGoalSummary(getPlan(name))).toBe(expected);
});

test('the summary says so when only the other count has goals', () => {
  const { goals } = getPlan('Diabetes carb counting');

  expect(formatGoalSummary({ headline: 'net', goals })).toBe('No net-carb goals set');
});
