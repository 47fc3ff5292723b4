import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { listDayEntries } from '@/db/repositories/entries';
import { saveGoalSet } from '@/db/repositories/goals';
import type { Writer } from '@/db/userStore';
import { EMPTY_GOAL_SET, type GoalScope } from '@/domain/goals';
import {
  APPLE_ROW,
  getDayTotal,
  openApplePicker,
  searchForMeal,
  seedCustomFood,
  seedEntries,
} from '@dev/testing/diaryActions';
import { createTestAmount } from '@dev/testing/fixtures';
import { advanceTime, renderApp, TEST_DATE } from '@dev/testing/renderApp';
import { pickDateOrTime, press, selectOption, typeText } from '@dev/testing/userActions';

test('acceptance 1: adds 1 medium apple to Breakfast without a network', async () => {
  await renderApp();
  await openApplePicker();
  await press('Add to Breakfast');

  expect(screen.getByLabelText('Breakfast: 25.1 g carbs, 20.8 g net')).toBeVisible();
  expect(getDayTotal()).toBe('25.1 g carbs, 20.8 g net');
});

test('reads a quantity with a decimal comma', async () => {
  await renderApp({ seed: (writer) => seedCustomFood(writer, 'Muffin', { carbs: 20 }) });
  await searchForMeal('Breakfast', 'muffin');
  await press(/^Muffin, 1 piece/);
  await typeText('Quantity', '1,5');
  expect(screen.getByLabelText('Carbs: 30.0 g')).toBeVisible();
});

test.each([
  ['two', '“two” isn’t a number. Try 1.5 or 1/2.'],
  ['100', 'Enter a number from 0.1 to 99.'],
  ['', 'Enter a number.'],
])('blocks the quantity %j, says why and keeps the text', async (text, message) => {
  const { db } = await renderApp();
  await openApplePicker();
  await typeText('Quantity', text);
  await press('Add to Breakfast');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(text);
  expect(listDayEntries(db, TEST_DATE)).toEqual([]);
});

test('shows no carb figure for an invalid quantity', async () => {
  await renderApp();
  await openApplePicker();
  await typeText('Quantity', '1,250');
  expect(screen.getByLabelText('Carbs: –')).toBeVisible();
});

test('converts the amount when the weight beneath the quantity is tapped', async () => {
  await renderApp();
  await openApplePicker();
  await press('182 g. Enter in grams');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('182');
});

test.each([
  ['2', 'g', '364'],
  ['150', '100 g', '1'],
  ['1,250', 'g', '1,250'],
])('turns the quantity %s into the option %s as %s', async (text, option, expected) => {
  await renderApp();
  await openApplePicker();
  await typeText('Quantity', text);
  await selectOption('Serving', option);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(expected);
});

test('selects the quantity on focus', async () => {
  await renderApp();
  await openApplePicker();
  fireEvent(screen.getByLabelText('Quantity'), 'focus');
  expect(screen.getByLabelText('Quantity')).toHaveProp('selection', { start: 0, end: 1 });
});

test('keeps the chosen meal while the food is corrected', async () => {
  await renderApp();
  await openApplePicker();
  await selectOption('Meal', 'dinner');
  await press('Copy to My foods and correct');
  await press('Save');
  expect(screen.getByLabelText('Add to Dinner')).toBeVisible();
});

test('logs to the chosen meal, date and time', async () => {
  const { db } = await renderApp();
  await openApplePicker();
  await selectOption('Meal', 'dinner');
  await pickDateOrTime(/^Date, /, '2027-01-11');
  await pickDateOrTime('Time, Not set', '19:15');
  await press('Add to Dinner');
  expect(listDayEntries(db, '2027-01-11')).toMatchObject([{ meal: 'dinner', time: '19:15' }]);
});

test('logs nothing on cancel, and one entry on a double tap', async () => {
  const { db } = await renderApp();
  await openApplePicker();
  await press('Close');
  expect(listDayEntries(db, TEST_DATE)).toHaveLength(0);

  await press(APPLE_ROW);
  const addButton = screen.getByLabelText('Add to Breakfast');
  act(() => [1, 2].forEach(() => fireEvent.press(addButton)));
  await advanceTime();
  expect(listDayEntries(db, TEST_DATE)).toHaveLength(1);
});

test('returns to Search after "Add and keep searching"', async () => {
  await renderApp();
  await openApplePicker();
  await press('Add and keep searching');
  expect(screen.getByLabelText('Breakfast so far: 25.1 g')).toBeVisible();
});

test('shows a failed write and keeps the input', async () => {
  const { db } = await renderApp();
  await openApplePicker();
  await typeText('Quantity', '2');
  db.run(sql`pragma query_only = on`);
  await press('Add to Breakfast');

  expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
});

describe('what fits', () => {
  function seedGoal(scope: GoalScope) {
    return (writer: Writer) => {
      saveGoalSet(writer, { ...EMPTY_GOAL_SET, [scope]: { carbs: 45, netCarbs: 0 } }, TEST_DATE);
      seedEntries(writer, [createTestAmount('Latte', { carbs: 19 })]);
    };
  }

  test('shows the total of the meal after this food', async () => {
    await renderApp({ seed: seedGoal('breakfast') });
    await openApplePicker();
    expect(screen.getByLabelText('Breakfast after this: 44.1 / 45 g')).toBeVisible();
  });

  test('selects the largest amount within the goal with one tap', async () => {
    await renderApp({ seed: seedGoal('breakfast') });
    await openApplePicker();
    await press('Up to 188 g fits your Breakfast goal. Use this amount');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('188');
  });

  test('uses the daily goal when the meal has none', async () => {
    await renderApp({ seed: seedGoal('day') });
    await openApplePicker();
    expect(screen.getByLabelText('Day after this: 44.1 / 45 g')).toBeVisible();
  });
});
