import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { listDayEntries } from '@/db/repositories/entries';
import { saveSetting } from '@/db/repositories/settings';
import { getDayTotal, openApplePicker, seedEntries } from '@dev/testing/diaryActions';
import { createTestAmount } from '@dev/testing/fixtures';
import { advanceTime, renderApp, TEST_DATE } from '@dev/testing/renderApp';
import { setTimeZone } from '@dev/testing/timeZone';
import { pickDateOrTime, press, setAppState } from '@dev/testing/userActions';

const toast = createTestAmount('Toast', { carbs: 12, fiber: 2 });
const jam = createTestAmount('Jam', { carbs: 9 });

function renderBreakfast() {
  return renderApp({ seed: (writer) => seedEntries(writer, [toast, jam]) });
}

async function deleteByAccessibilityAction(name: string) {
  const row = screen.getByLabelText(new RegExp(`^${name}, `));
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();
}

test('says what to do on each empty meal', async () => {
  await renderApp();
  expect(screen.getAllByText('Nothing logged yet. Tap + to add food.')).toHaveLength(4);
});

test('leads with net carbs when that is the headline', async () => {
  await renderApp({
    seed(writer) {
      seedEntries(writer, [toast]);
      saveSetting(writer, 'headline', 'net');
    },
  });
  expect(screen.getByLabelText(/^Day total/)).toHaveTextContent('10.0g net carbs');
});

describe('switching the date', () => {
  const renderYesterday = () =>
    renderApp({ seed: (writer) => seedEntries(writer, [jam], { date: '2027-01-12' }) });

  test('steps to the previous day', async () => {
    await renderYesterday();
    await press('Previous day');
    expect(getDayTotal()).toBe('9.0 g carbs, 9.0 g net');
  });

  test('selects a day of the week strip', async () => {
    await renderYesterday();
    await press('Tuesday, January 12, has entries');
    expect(getDayTotal()).toBe('9.0 g carbs, 9.0 g net');
  });

  test('selects a date in the picker', async () => {
    await renderApp();
    await pickDateOrTime(/Choose a date$/, '2026-12-25');
    expect(screen.getByText('December 25, 2026')).toBeVisible();
  });

  test('returns to today with one tap', async () => {
    await renderYesterday();
    await press('Previous day');
    await press('Go to today');
    expect(screen.getByText('Wednesday, January 13')).toBeVisible();
  });
});

describe('the clock', () => {
  test('moves Today to the new day at midnight', async () => {
    await renderApp({ now: `${TEST_DATE}T23:58` });
    await advanceTime(3 * 60_000);
    expect(screen.getByText('Thursday, January 14')).toBeVisible();
  });

  test('logs to the new day after resuming in the morning', async () => {
    const { db } = await renderApp({ now: `${TEST_DATE}T23:58` });
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-14T07:00'));
    await setAppState('active');
    await openApplePicker();
    await press('Add to Breakfast');
    expect(listDayEntries(db, '2027-01-14')).toMatchObject([{ time: '07:00' }]);
  });

  test('keeps the date of a form that is open at midnight', async () => {
    const { db } = await renderApp({ now: `${TEST_DATE}T23:58` });
    await openApplePicker();
    await advanceTime(3 * 60_000);
    await press('Add to Breakfast');
    expect(listDayEntries(db, TEST_DATE)).toHaveLength(1);
  });

  test('keeps the date and total of an entry after a change of time zone', async () => {
    setTimeZone('Pacific/Auckland');
    const app = await renderApp({ now: `${TEST_DATE}T05:00` });
    await openApplePicker();
    await press('Add to Breakfast');
    setTimeZone('Asia/Kathmandu');
    await app.restart();
    await press('Wednesday, January 13, has entries');
    expect(getDayTotal()).toBe('25.1 g carbs, 20.8 g net');
  });
});

describe('deleting', () => {
  test('deletes an entry that is swiped open', async () => {
    await renderBreakfast();
    await act(async () => screen.UNSAFE_getAllByType(Swipeable)[0]!.props.onSwipeableWillOpen());
    expect(getDayTotal()).toBe('9.0 g carbs, 9.0 g net');
  });

  test('announces the undo', async () => {
    await renderBreakfast();
    await deleteByAccessibilityAction('Jam');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Deleted Jam. Undo is available.',
    );
  });

  test('withdraws the undo after 5 seconds', async () => {
    await renderBreakfast();
    await deleteByAccessibilityAction('Jam');
    await advanceTime(5000);
    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  test('gives the second of two deletions a full 5 seconds, and its undo survives a restart', async () => {
    const app = await renderBreakfast();
    const { id, grams, quantity, foodSnapshot } = listDayEntries(app.db, TEST_DATE)[1]!;
    await deleteByAccessibilityAction('Toast');
    await advanceTime(3000);
    await deleteByAccessibilityAction('Jam');
    await advanceTime(4990);
    await press('Undo');
    await app.restart();
    expect(listDayEntries(app.db, TEST_DATE)).toMatchObject([
      { id, grams, quantity, foodSnapshot },
    ]);
    expect(getDayTotal()).toBe('9.0 g carbs, 9.0 g net');
  });
});
