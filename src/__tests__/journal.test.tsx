import { fireEvent, screen } from '@testing-library/react-native';

import { addEntries } from '@/db/repositories/entries';
import { saveGoalSet } from '@/db/repositories/goals';
import type { Writer } from '@/db/userStore';
import { EMPTY_GOAL_SET } from '@/domain/goals';
import { openNodeConnection } from '@dev/node/openNodeStore';
import { createTestAmount } from '@dev/testing/fixtures';
import { advanceTime, renderApp, TEST_DATE } from '@dev/testing/renderApp';
import { press } from '@dev/testing/userActions';

import { addToBreakfast, getDayLabels, logCarbs } from './journalSupport';

const VIEWPORT_HEIGHT = 800;
const MONTH_HEIGHT = 2000;

async function openJournal(seed?: (writer: Writer) => void) {
  const connection = openNodeConnection();
  await renderApp({ seed, services: { openUserConnection: async () => connection } });
  await press('Journal tab');
  const getRows = jest.spyOn(connection, 'getRows');
  return {
    /** Lists the months whose entries were read since the last call. */
    takeReadMonths() {
      const parameters = getRows.mock.calls.map(([, params]) => params.join());
      getRows.mockClear();
      return parameters.flatMap((text) => /^(\d{4}-\d\d)-01,\1-31$/.exec(text)?.[1] ?? []);
    },
  };
}

/** Reports the layout that a phone would, with the top of the month at `index` in view. */
async function scrollToMonth(index: number) {
  const list = screen.getByTestId('journal-list');
  const months: string[] = list.props.data;
  const height = months.length * MONTH_HEIGHT;
  const size = { width: 390, height: VIEWPORT_HEIGHT };
  fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  months.forEach((month, monthIndex) => {
    const section = screen.queryByTestId(`${month} section`);
    const layout = { x: 0, y: monthIndex * MONTH_HEIGHT, width: 390, height: MONTH_HEIGHT };
    if (section) fireEvent(section, 'layout', { nativeEvent: { layout } });
  });
  fireEvent(list, 'contentSizeChange', 390, height);
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: index * MONTH_HEIGHT },
      contentSize: { width: 390, height },
      layoutMeasurement: size,
    },
  });
  await advanceTime(100);
}

async function scrollThroughMonths(monthCount: number) {
  for (let index = 0; index < monthCount; index += 1) {
    // The second call reports the layout of the months that the first one rendered.
    await scrollToMonth(index);
    await scrollToMonth(index);
  }
}

function seedTwelveMonths(writer: Writer) {
  for (let month = 1; month <= 12; month += 1) {
    logCarbs(writer, `2026-${String(month).padStart(2, '0')}-15`, month);
  }
}

test('an empty journal leads to Today', async () => {
  await openJournal();

  await press('Log your first food');

  expect(screen.getByLabelText('Add food to Breakfast')).toBeVisible();
});

test('days are listed newest first with their carbs and net carbs', async () => {
  await openJournal((writer) => {
    logCarbs(writer, '2027-01-08', 12);
    logCarbs(writer, TEST_DATE, 20);
    const amounts = [createTestAmount('Beans', { carbs: 27, fiber: 8 })];
    addEntries(writer, amounts, { date: TEST_DATE, meal: 'dinner', time: null });
  });

  expect(getDayLabels()).toEqual([
    'Today, 2 entries, 47.0 g carbs, 39.0 g net',
    'Friday, Jan 8, 1 entry, 12.0 g carbs, 12.0 g net',
  ]);
});

test('the first and last days of a month are grouped under that month', async () => {
  await openJournal((writer) => {
    for (const date of ['2027-01-01', '2026-12-31', '2026-12-01']) logCarbs(writer, date, 5);
  });

  await scrollThroughMonths(2);

  expect(screen.getByTestId('2027-01 section')).toHaveTextContent(/^January 2027Friday, Jan 1/);
  expect(screen.getByTestId('2026-12 section')).toHaveTextContent(
    /^December 2026Thursday, Dec 31.*Tuesday, Dec 1/,
  );
});

test('a day is over only against the goal of that day', async () => {
  await openJournal((writer) => {
    saveGoalSet(writer, { ...EMPTY_GOAL_SET, day: { carbs: 50, netCarbs: 0 } }, '2027-01-01');
    saveGoalSet(writer, { ...EMPTY_GOAL_SET, day: { carbs: 22, netCarbs: 0 } }, TEST_DATE);
    logCarbs(writer, '2027-01-12', 40);
    logCarbs(writer, TEST_DATE, 40);
  });

  expect(getDayLabels()).toEqual([
    'Today, 1 entry, 40.0 g carbs, 40.0 g net, 18.0 g over',
    'Yesterday, 1 entry, 40.0 g carbs, 40.0 g net',
  ]);
});

test('tapping a day opens Today at that date', async () => {
  await openJournal((writer) => logCarbs(writer, '2027-01-08', 12));

  await press(/^Friday, Jan 8/);

  expect(screen.getByLabelText('Friday, January 8. Choose a date')).toBeVisible();
  expect(screen.getByLabelText('Day total: 12.0 g carbs, 12.0 g net')).toBeVisible();
});

test('a food logged on another tab is in the Journal on return', async () => {
  await openJournal();

  await press('Today tab');
  await addToBreakfast('12');
  await press('Journal tab');

  expect(getDayLabels()).toEqual(['Today, 1 entry, 12.0 g carbs, 12.0 g net']);
});

test('scrolling loads older pages', async () => {
  await openJournal(seedTwelveMonths);
  expect(screen.queryByText('January 2026')).toBeNull();

  await scrollThroughMonths(12);

  expect(screen.getByText('January 2026')).toBeVisible();
});

test('the Journal reads nothing after a write until it is focused again', async () => {
  const { takeReadMonths } = await openJournal((writer) => logCarbs(writer, TEST_DATE, 12));

  await press('Settings tab');
  await press('Net carbs');
  expect(takeReadMonths()).toEqual([]);
  await press('Journal tab');

  expect(takeReadMonths()).toEqual(['2027-01']);
});

test('a write does not reread the months that were scrolled past', async () => {
  const { takeReadMonths } = await openJournal(seedTwelveMonths);
  await scrollThroughMonths(12);
  expect(takeReadMonths()).toContain('2026-08');

  await press('Settings tab');
  await press('Net carbs');
  await press('Journal tab');

  const readMonths = takeReadMonths();
  expect(readMonths).toContain('2026-01');
  expect(readMonths).not.toContain('2026-08');
});
