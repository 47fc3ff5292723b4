import { screen } from '@testing-library/react-native';

import { addEntries } from '@/db/repositories/entries';
import { saveGoalSet } from '@/db/repositories/goals';
import { saveSetting } from '@/db/repositories/settings';
import type { Writer } from '@/db/userStore';
import { shiftDate } from '@/domain/dates';
import { EMPTY_GOAL_SET } from '@/domain/goals';
import { COLORS } from '@/theme/tokens';
import { createTestAmount } from '@dev/testing/fixtures';
import { renderApp, TEST_DATE } from '@dev/testing/renderApp';
import { press } from '@dev/testing/userActions';

import { logCarbs } from './journalSupport';

async function openTrends(seed: (writer: Writer) => void) {
  await renderApp({ seed });
  await press('Journal tab');
}

function seedThreeDays(writer: Writer) {
  logCarbs(writer, '2027-01-10', 20);
  logCarbs(writer, '2027-01-11', 0);
  logCarbs(writer, TEST_DATE, 40, 'dinner');
}

test('days of 20, 0 and 40 g and a day without entries average 20.0 g over 3 days', async () => {
  await openTrends(seedThreeDays);

  expect(screen.getByLabelText('Average of 3 logged days: 20.0 g carbs')).toBeVisible();
});

test('each meal shows its average, or a dash when it was never logged', async () => {
  await openTrends(seedThreeDays);

  expect(screen.getByLabelText('Breakfast: 10.0 g')).toBeVisible();
  expect(screen.getByLabelText('Lunch: –')).toBeVisible();
});

test('a day over the goal has a red bar and does not count as within goal', async () => {
  await openTrends((writer) => {
    seedThreeDays(writer);
    saveGoalSet(writer, { ...EMPTY_GOAL_SET, day: { carbs: 30, netCarbs: 0 } }, '2027-01-01');
  });

  expect(screen.getByText('2 of 3 days')).toBeVisible();
  expect(screen.getByTestId(`${TEST_DATE} bar`)).toHaveStyle({
    backgroundColor: COLORS.light.heroOver,
  });
});

test.each([30, 90])('the period of %d days includes its first day and no earlier', async (days) => {
  await openTrends((writer) => {
    logCarbs(writer, shiftDate(TEST_DATE, 1 - days), 12);
    logCarbs(writer, shiftDate(TEST_DATE, -days), 99);
  });
  expect(screen.getByText('Nothing logged in the last 7 days')).toBeVisible();

  await press(`${days} days`);

  expect(screen.getByLabelText('Average of 1 logged day: 12.0 g carbs')).toBeVisible();
});

test('top foods are listed with their share of the headline count', async () => {
  await openTrends((writer) => {
    saveSetting(writer, 'headline', 'net');
    const amounts = [
      createTestAmount('Bran', { carbs: 40, fiber: 30 }),
      createTestAmount('Rice', { carbs: 30 }),
    ];
    addEntries(writer, amounts, { date: TEST_DATE, meal: 'lunch', time: null });
  });

  await press('Top foods, Rice · 75% of net carbs');

  expect(screen.getByText('1 entry · 25%')).toBeVisible();
});
