import { screen } from '@testing-library/react-native';

import { listGoalRecords, saveGoalSet } from '@/db/repositories/goals';
import { settings } from '@/db/schema';
import { EMPTY_GOAL_SET } from '@/domain/goals';
import { renderApp, TEST_DATE } from '@dev/testing/renderApp';
import { press } from '@dev/testing/userActions';

test('one tap skips the first launch and writes no record', async () => {
  const { db } = await renderApp({ isFirstLaunch: true });
  expect(screen.getByLabelText(/^Just count/)).toBeChecked();

  await press('Start my diary');

  expect(screen.getByLabelText('Add food to Breakfast')).toBeVisible();
  expect(listGoalRecords(db)).toEqual([]);
  expect(db.select().from(settings).all()).toEqual([]);
});

test('the first-launch screen does not return after a restart', async () => {
  const app = await renderApp({ isFirstLaunch: true });
  await press('Start my diary');

  await app.restart();

  expect(screen.getByLabelText('Add food to Breakfast')).toBeVisible();
});

test('a plan from the longer list sets the headline and the goal of Today', async () => {
  await renderApp({ isFirstLaunch: true });

  await press('More plans');
  await press(/^Atkins 40/);
  await press('Start my diary');

  expect(screen.getByText('g net carbs')).toBeVisible();
  expect(screen.getByText('40.0 g left')).toBeVisible();
});

test('skipping keeps goals that the diary already has', async () => {
  const goals = { ...EMPTY_GOAL_SET, day: { carbs: 130, netCarbs: 0 } };
  await renderApp({ isFirstLaunch: true, seed: (writer) => saveGoalSet(writer, goals, TEST_DATE) });

  await press('Start my diary');

  expect(screen.getByText('130.0 g left')).toBeVisible();
});

test('Restore from backup opens the restore screen', async () => {
  await renderApp({ isFirstLaunch: true });

  await press('Restore from backup');

  expect(screen.getByRole('heading', { name: 'Restore' })).toBeVisible();
});
