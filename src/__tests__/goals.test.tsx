import { screen } from '@testing-library/react-native';

import { listGoalRecords, saveGoalSet } from '@/db/repositories/goals';
import { getSettings } from '@/db/repositories/settings';
import type { Writer } from '@/db/userStore';
import { EMPTY_GOAL_SET } from '@/domain/goals';
import { COLORS } from '@/theme/tokens';
import { openNodeConnection } from '@dev/node/openNodeStore';
import { advanceTime, renderApp, TEST_DATE } from '@dev/testing/renderApp';
import { press, typeText } from '@dev/testing/userActions';

import { addToBreakfast, logCarbs } from './journalSupport';

const BREAKFAST_FIELD = 'Breakfast carbs goal in grams';

async function openGoals() {
  await press('Settings tab');
  await press(/^Plan and goals, /);
}

async function setBreakfastGoal(text: string) {
  await openGoals();
  await typeText(BREAKFAST_FIELD, text);
  await press('Save goals');
  await press('Today tab');
}

function seedBreakfastGoal(writer: Writer) {
  saveGoalSet(writer, { ...EMPTY_GOAL_SET, breakfast: { carbs: 45, netCarbs: 0 } }, '2027-01-01');
}

function expectBreakfastBarColor(backgroundColor: string) {
  expect(screen.getByTestId('Breakfast goal fill')).toHaveStyle({ backgroundColor });
}

test('acceptance 3: 28 g against a Breakfast goal of 30 g is amber, and 3 g more is red', async () => {
  await renderApp();
  await setBreakfastGoal('30');
  await addToBreakfast('28');
  expectBreakfastBarColor(COLORS.light.warningBar);

  await addToBreakfast('3');

  expectBreakfastBarColor(COLORS.light.danger);
  expect(screen.getByText('1.0 g over')).toBeVisible();
});

test('lowering a goal today leaves the goal and color of yesterday', async () => {
  await renderApp({
    seed(writer) {
      seedBreakfastGoal(writer);
      logCarbs(writer, '2027-01-12', 30);
      logCarbs(writer, TEST_DATE, 30);
    },
  });

  await setBreakfastGoal('20');
  expectBreakfastBarColor(COLORS.light.danger);
  await press('Previous day');

  expect(screen.getByText('30.0 / 45 g')).toBeVisible();
  expectBreakfastBarColor(COLORS.light.action);
});

test('saving writes a record only for the goal that changed', async () => {
  const { db } = await renderApp({ seed: seedBreakfastGoal });
  await openGoals();

  await typeText('Whole day net carbs goal in grams', '37,5');
  await press('Save goals');

  expect(listGoalRecords(db)).toMatchObject([
    { effectiveDate: '2027-01-01', scope: 'breakfast' },
    { effectiveDate: TEST_DATE, scope: 'day', carbs: 0, netCarbs: 37.5 },
  ]);
});

test('a goal that changes while the form is open updates its field and keeps typed text', async () => {
  const goals = { ...EMPTY_GOAL_SET, dinner: { carbs: 60, netCarbs: 0 } };
  await renderApp({
    now: `${TEST_DATE}T23:59`,
    seed(writer) {
      seedBreakfastGoal(writer);
      saveGoalSet(writer, goals, '2027-01-14');
    },
  });
  await openGoals();
  await typeText(BREAKFAST_FIELD, '30');

  await advanceTime(60_000);

  expect(screen.getByLabelText('Dinner carbs goal in grams')).toHaveDisplayValue('60');
  expect(screen.getByLabelText(BREAKFAST_FIELD)).toHaveDisplayValue('30');
});

test('a goal above the limit is not saved and shows its error', async () => {
  const { db } = await renderApp();
  await openGoals();

  await typeText(BREAKFAST_FIELD, '501');
  await press('Save goals');

  expect(screen.getByText('Enter a number from 0 to 500.')).toBeVisible();
  expect(listGoalRecords(db)).toEqual([]);
});

test('a plan fills the form, and its numbers stay editable', async () => {
  await renderApp();
  await openGoals();

  await press(/^Plan, /);
  await press(/^Diabetes carb counting/);
  await typeText(BREAKFAST_FIELD, '30');
  expect(screen.getByLabelText('Plan, Custom')).toBeVisible();
  await press('Save goals');

  expect(screen.getByText('30 / 45 / 45 / 15 g · 135 g a day')).toBeVisible();
});

test('a plan replaces the headline and every earlier goal', async () => {
  const { db } = await renderApp({ seed: seedBreakfastGoal });
  await openGoals();

  await press(/^Plan, /);
  await press(/^Keto/);
  await press('Save goals');

  expect(getSettings(db).headline).toBe('net');
  expect(listGoalRecords(db).slice(1)).toMatchObject([
    { scope: 'breakfast', carbs: 0, netCarbs: 0 },
    { scope: 'day', carbs: 0, netCarbs: 20 },
  ]);
});

test('closing the form after choosing a plan asks first', async () => {
  const confirm = jest.fn(async () => false);
  await renderApp({ services: { confirm } });
  await openGoals();
  await press(/^Plan, /);
  await press(/^Diabetes carb counting/);

  await press('Close');

  expect(confirm).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText(BREAKFAST_FIELD)).toHaveDisplayValue('45');
});

test('closing the unchanged form does not ask', async () => {
  const { services } = await renderApp({ seed: seedBreakfastGoal });
  await openGoals();

  await press('Close');

  expect(services.confirm).not.toHaveBeenCalled();
  expect(screen.queryByLabelText(BREAKFAST_FIELD)).toBeNull();
});

test('a failed save shows an error and keeps the input', async () => {
  const connection = openNodeConnection();
  await renderApp({ services: { openUserConnection: async () => connection } });
  await openGoals();
  await typeText(BREAKFAST_FIELD, '30');
  connection.run('PRAGMA query_only = ON', []);

  await press('Save goals');

  expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
  expect(screen.getByLabelText(BREAKFAST_FIELD)).toHaveDisplayValue('30');
});
