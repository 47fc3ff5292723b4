import { goalFormSchema, toGoalFormValues } from '../goalForm';
import type { GoalScope } from '../goals';
import { JUST_COUNT_PLAN } from '../plans';

function parseCarbGoal(scope: GoalScope, text: string) {
  const values = toGoalFormValues(JUST_COUNT_PLAN);
  values.goals[scope].carbs = text;
  return goalFormSchema.safeParse(values);
}

test.each([
  ['lunch', '', 0],
  ['lunch', ' 37,5', 37.5],
  ['lunch', '500', 500],
  ['day', '1000', 1000],
] as const)('parses the %s goal "%s" as %d', (scope, text, expected) => {
  expect(parseCarbGoal(scope, text).data?.goals[scope].carbs).toBe(expected);
});

test.each([
  ['lunch', '500.1', 'Enter a number from 0 to 500.'],
  ['day', '1001', 'Enter a number from 0 to 1000.'],
] as const)('rejects the %s goal "%s"', (scope, text, message) => {
  expect(parseCarbGoal(scope, text).error?.issues).toMatchObject([
    { path: ['goals', scope, 'carbs'], message },
  ]);
});

test('opening and saving a goal that was typed as a fraction changes nothing', () => {
  const saved = parseCarbGoal('lunch', '33 1/3').data!;

  expect(goalFormSchema.parse(toGoalFormValues(saved))).toEqual(saved);
});
