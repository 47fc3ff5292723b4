import { screen } from '@testing-library/react-native';

import { saveCustomFood } from '@/db/repositories/customFoods';
import { listDayEntries } from '@/db/repositories/entries';
import type { Writer } from '@/db/userStore';
import {
  APPLE_ROW,
  getDayTotal,
  searchForMeal,
  seedCustomFood,
  seedEntries,
} from '@dev/testing/diaryActions';
import { createTestCustomFood } from '@dev/testing/fixtures';
import { renderApp, TEST_DATE } from '@dev/testing/renderApp';
import {
  countActions,
  pickDateOrTime,
  press,
  selectOption,
  typeText,
} from '@dev/testing/userActions';

function seedYesterdayBreakfast(writer: Writer) {
  const amounts = [
    seedCustomFood(writer, 'Toast', { carbs: 12 }),
    seedCustomFood(writer, 'Jam', { carbs: 9 }),
  ];
  seedEntries(writer, amounts, { date: '2027-01-12' });
  return amounts;
}

async function openQuickAdd() {
  await press('Add food to Lunch');
  await press('Quick add');
}

describe('actions from Today and back', () => {
  test('two searched foods, one by weight, take 8', async () => {
    const { db } = await renderApp();
    const actionCount = await countActions(async () => {
      await searchForMeal('Lunch', 'banana');
      await press('Add Banana');
      await typeText('Search foods', 'apple');
      await press(APPLE_ROW);
      await press(/Enter in grams$/);
      await typeText('Quantity', '225');
      await press('Add to Lunch');
    });
    expect(actionCount).toBe(8);
    expect(listDayEntries(db, TEST_DATE)).toMatchObject([{ quantity: 1 }, { quantity: 225 }]);
    expect(screen.getByLabelText(/^Day total/)).toBeVisible();
  });

  test('two foods eaten before take 4', async () => {
    await renderApp({ seed: seedYesterdayBreakfast });
    const actionCount = await countActions(async () => {
      await press('Add food to Lunch');
      await press('Add Toast');
      await press('Add Jam');
      await press('Done');
    });
    expect([actionCount, getDayTotal()]).toEqual([4, '21.0 g carbs, 21.0 g net']);
  });

  test('a quick add takes 4', async () => {
    await renderApp();
    const actionCount = await countActions(async () => {
      await openQuickAdd();
      expect(screen.getByLabelText('Carbs')).toHaveProp('autoFocus', true);
      await typeText('Carbs', '42');
      await press('Add to Lunch');
    });
    expect([actionCount, getDayTotal()]).toEqual([4, '42.0 g carbs, 42.0 g net']);
  });

  test('repeating yesterday takes 1', async () => {
    await renderApp({ seed: seedYesterdayBreakfast });
    const actionCount = await countActions(() => press('Repeat yesterday · 21.0 g, Breakfast'));
    expect([actionCount, getDayTotal()]).toEqual([1, '21.0 g carbs, 21.0 g net']);
  });
});

test('selects the query after a one-tap add, so that typing starts the next search', async () => {
  await renderApp();
  await searchForMeal('Lunch', 'banana');
  await press('Add Banana');
  expect(screen.getByLabelText('Search foods')).toHaveProp('selection', { start: 0, end: 6 });
});

test('repeats yesterday with the corrected values of a food', async () => {
  await renderApp({
    seed(writer) {
      const [toast] = seedYesterdayBreakfast(writer);
      saveCustomFood(writer, createTestCustomFood('Toast', { carbs: 15 }), toast!.foodId!);
    },
  });
  await press(/^Repeat yesterday · 24.0 g/);
  expect(getDayTotal()).toBe('24.0 g carbs, 24.0 g net');
});

test('copies a meal to another day and meal', async () => {
  const { db } = await renderApp({ seed: seedYesterdayBreakfast });
  await press('Previous day');
  await press('Breakfast options');
  await press(/^Copy meal/);
  await selectOption('Meal', 'snacks');
  await pickDateOrTime(/^Date, /, '2027-01-15');
  await press('Add to Snacks');
  expect(listDayEntries(db, '2027-01-15')).toMatchObject([{ meal: 'snacks' }, { meal: 'snacks' }]);
});

describe('quick add', () => {
  test('takes a name and fiber', async () => {
    await renderApp();
    await openQuickAdd();
    await typeText('Carbs', '42');
    await typeText('Fiber (optional)', '2');
    await typeText('Name (optional)', 'Cake');
    await press('Add to Lunch');
    expect(screen.getByLabelText('Cake, 1 serving, 42.0 g carbs, 40.0 g net')).toBeVisible();
  });

  test('refuses fiber above carbs', async () => {
    await renderApp();
    await openQuickAdd();
    await typeText('Carbs', '2');
    await typeText('Fiber (optional)', '5');
    await press('Add to Lunch');
    expect(screen.getByRole('alert')).toHaveTextContent('Fiber can’t be more than carbs.');
  });

  test('is edited by its carbs', async () => {
    await renderApp();
    await openQuickAdd();
    await typeText('Carbs', '42');
    await press('Add to Lunch');
    await press(/^Quick add, /);
    await typeText('Carbs', '24');
    await press('Save');
    expect(getDayTotal()).toBe('24.0 g carbs, 24.0 g net');
  });
});
