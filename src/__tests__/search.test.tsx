import { fireEvent, screen } from '@testing-library/react-native';

import type { Catalog } from '@/catalog/types';
import { addFavorite } from '@/db/repositories/favorites';
import { listDayEntries } from '@/db/repositories/entries';
import { saveGoalSet } from '@/db/repositories/goals';
import { savePreset } from '@/db/repositories/presets';
import { EMPTY_GOAL_SET } from '@/domain/goals';
import { openNodeCatalog } from '@dev/node/openNodeCatalog';
import {
  APPLE_ROW,
  getDayTotal,
  listResultNames,
  openApplePicker,
  searchForMeal,
  seedCustomFood,
  seedEntries,
} from '@dev/testing/diaryActions';
import { createTestAmount, createTestSnapshot } from '@dev/testing/fixtures';
import { advanceTime, renderApp, TEST_DATE } from '@dev/testing/renderApp';
import { press, setAppState, typeText } from '@dev/testing/userActions';

function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

test('defaults the meal by time of day when opened from its tab', async () => {
  await renderApp({ now: `${TEST_DATE}T19:00` });
  await press('Add food to Breakfast');
  await press('Today tab');
  await press('Search tab');
  expect(screen.getByText('Add to Dinner')).toBeVisible();
});

test('keeps its default meal while the clock passes into the next', async () => {
  const { db } = await renderApp({ now: `${TEST_DATE}T10:59` });
  await press('Search tab');
  await advanceTime(2 * 60_000);
  await press('Add Apple');
  await press('Add Banana');
  expect(listDayEntries(db, TEST_DATE)).toMatchObject([
    { meal: 'breakfast' },
    { meal: 'breakfast' },
  ]);
});

test('follows the time of day on resume', async () => {
  await renderApp();
  await press('Search tab');
  jest.setSystemTime(new Date(`${TEST_DATE}T12:30`));
  await setAppState('active');
  expect(screen.getByText('Add to Lunch')).toBeVisible();
});

test('logs to the date that Today shows', async () => {
  const { db } = await renderApp();
  await press('Previous day');
  await searchForMeal('Lunch', 'apple');
  await press('Add Apple');
  expect(listDayEntries(db, '2027-01-12')).toMatchObject([{ meal: 'lunch', time: null }]);
});

test('shows what is left of the daily goal when the meal has none', async () => {
  await renderApp({
    seed(writer) {
      saveGoalSet(writer, { ...EMPTY_GOAL_SET, day: { carbs: 50, netCarbs: 0 } }, TEST_DATE);
      seedEntries(writer, [createTestAmount('Toast', { carbs: 12 })]);
    },
  });
  await press('Add food to Lunch');
  expect(screen.getByText('Today · 38.0 g left')).toBeVisible();
});

test('offers a custom food when nothing matches', async () => {
  await renderApp();
  await searchForMeal('Lunch', 'Zzyzxq qwvx');
  expect(screen.getByText('No match')).toBeVisible();
  await press('Create a custom food');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zzyzxq qwvx');
});

test.each(
  ['"', '*', 'AND', 'NEAR(', '🍎', 'a'.repeat(10_000)].map((query) => [query.slice(0, 8), query]),
)('answers the query %j without an error', async (_, query) => {
  await renderApp();
  await searchForMeal('Lunch', query);
  expect(screen.getByLabelText('Create a custom food')).toBeOnTheScreen();
});

test('keeps the newer results when a slow query answers late', async () => {
  const catalog = openNodeCatalog();
  const slowAnswer = createDeferred<void>();
  const searchFoods: Catalog['searchFoods'] = async (request) => {
    if (request.query === 'banana') await slowAnswer.promise;
    return catalog.searchFoods(request);
  };
  await renderApp({ services: { openCatalog: async () => ({ ...catalog, searchFoods }) } });
  await searchForMeal('Lunch', 'banana');
  await typeText('Search foods', 'apple');
  slowAnswer.resolve();
  await advanceTime();
  expect(listResultNames()[0]).toBe('Apple');
});

test('loads more results on scroll', async () => {
  await renderApp();
  await searchForMeal('Lunch', 'chicken');
  const countResults = () => screen.getByTestId('search-results').props.data[0].data.length;
  const firstPageCount = countResults();
  fireEvent(screen.getByTestId('search-results'), 'endReached');
  await advanceTime();
  expect(countResults()).toBeGreaterThan(firstPageCount);
});

test('lists the chains, and then the items of one', async () => {
  await renderApp();
  await searchForMeal('Lunch', 'mcdonalds');
  await press('Restaurants');
  await press(/^McDonald.s, [\d,]+ items$/);
  await typeText('Search foods', 'big mac');
  expect(listResultNames()[0]).toMatch(/big mac/i);
});

test('offers the menu of a chain that has no matching item', async () => {
  await renderApp();
  await searchForMeal('Lunch', 'burger king zzyzxq');
  await press(/^Burger King, [\d,]+ items$/);
  expect(screen.getByText('Menu items')).toBeVisible();
});

describe('ranking', () => {
  test('puts own foods and presets before the catalog', async () => {
    await renderApp({
      seed(writer) {
        const crumble = seedCustomFood(writer, 'Grandma’s apple crumble', { carbs: 40 });
        savePreset(writer, { name: 'Apples and tea', items: [crumble] });
      },
    });
    await searchForMeal('Lunch', 'apple');
    expect(listResultNames().slice(0, 3)).toEqual([
      'Grandma’s apple crumble',
      'Apples and tea',
      'Apple',
    ]);
  });

  test('puts a logged food before the rest of the catalog', async () => {
    await renderApp();
    await searchForMeal('Lunch', 'apple juice');
    const [juiceName] = listResultNames();
    fireEvent.press(screen.getAllByLabelText(`Add ${juiceName}`)[0]!);
    await press('Done');
    await searchForMeal('Dinner', 'apple');
    expect(listResultNames().slice(0, 2)).toEqual([juiceName, 'Apple']);
  });

  test('suggests the usual foods of the meal before more recent ones', async () => {
    await renderApp({
      seed(writer) {
        const porridge = seedCustomFood(writer, 'Porridge', { carbs: 30 });
        seedEntries(writer, [porridge], { date: '2027-01-10' });
        seedEntries(writer, [porridge], { date: '2027-01-11' });
        seedEntries(writer, [seedCustomFood(writer, 'Stew', { carbs: 20 })], {
          date: '2027-01-12',
          meal: 'dinner',
        });
      },
    });
    await press('Add food to Breakfast');
    expect(screen.getByText('Usual for Breakfast')).toBeVisible();
    expect(listResultNames().slice(0, 2)).toEqual(['Porridge', 'Stew']);
  });
});

describe('one-tap add', () => {
  test('logs the last amount of the food', async () => {
    await renderApp();
    await openApplePicker();
    await typeText('Quantity', '2');
    await press('Add to Breakfast');
    await searchForMeal('Lunch', 'apple');
    await press('Add Apple');
    expect(screen.getByLabelText('Lunch so far: 50.3 g')).toBeVisible();
  });

  test('can be undone', async () => {
    const { db } = await renderApp();
    await searchForMeal('Lunch', 'apple');
    await press('Add Apple');
    await press('Undo');
    expect(listDayEntries(db, TEST_DATE)).toEqual([]);
  });

  test('logs once on a double tap', async () => {
    const { db } = await renderApp();
    await searchForMeal('Lunch', 'apple');
    await press('Add Apple');
    await press('Add Apple');
    expect(listDayEntries(db, TEST_DATE)).toHaveLength(1);
  });

  test('moves no row', async () => {
    await renderApp();
    await searchForMeal('Lunch', 'apple');
    const names = listResultNames();
    fireEvent.press(screen.getAllByLabelText(/^Add Apple./)[0]!);
    await advanceTime();
    expect(listResultNames()).toEqual(names);
  });
});

describe('favorites', () => {
  test('acceptance 5: a starred food is under Favorites until it is unstarred', async () => {
    await renderApp();
    await openApplePicker();
    await press('Add to favorites');
    await press('Close');
    await press('Clear search');
    await press('Favorites');
    expect(listResultNames()).toEqual(['Apple']);

    await press(APPLE_ROW);
    await press('Remove from favorites');
    await press('Close');
    expect(screen.getByText('No favorites yet')).toBeVisible();
  });

  test('logs a favorite from its snapshot after a refresh removed its food', async () => {
    await renderApp({
      seed: (writer) =>
        addFavorite(writer, 'fdc:0', createTestSnapshot('Old cereal', { carbs: 22 })),
    });
    await press('Add food to Lunch');
    await press('Favorites');
    await press(/^Old cereal, /);
    await press('Add to Lunch');
    expect(getDayTotal()).toBe('22.0 g carbs, 22.0 g net');
  });
});

describe('the catalog', () => {
  test('shows a waiting state while the file is copied', async () => {
    await renderApp({ services: { openCatalog: () => createDeferred<Catalog>().promise } });
    await press('Add food to Lunch');
    expect(screen.getByText('Unpacking the food database')).toBeVisible();
  });

  test('is not needed for My foods', async () => {
    await renderApp({
      services: { openCatalog: () => Promise.reject(new Error('Disk full')) },
      seed: (writer) => seedCustomFood(writer, 'Scone', { carbs: 25 }),
    });
    await press('Add food to Lunch');
    await press('My foods');
    await press(/^Scone, /);
    expect(screen.getByLabelText('Carbs: 25.0 g')).toBeVisible();
  });

  test('opens on Retry after a failure', async () => {
    const openCatalog = jest.fn().mockRejectedValue(new Error('Disk full'));
    await renderApp({ services: { openCatalog } });
    await searchForMeal('Lunch', 'apple');
    openCatalog.mockResolvedValue(openNodeCatalog());
    await press('Retry');
    expect(screen.getByLabelText(APPLE_ROW)).toBeVisible();
  });

  test('leaves a past total unchanged when its food has new values', async () => {
    const oldApple = createTestAmount('Apple', { carbs: 19 }, 'sr28:09003');
    await renderApp({ seed: (writer) => seedEntries(writer, [oldApple]) });
    await press(/^Apple, /);
    await press('Save');
    expect(getDayTotal()).toBe('19.0 g carbs, 19.0 g net');
  });
});
