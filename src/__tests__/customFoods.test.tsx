import { fireEvent, screen } from '@testing-library/react-native';

import { listCustomFoods } from '@/db/repositories/customFoods';
import {
  getDayTotal,
  listResultNames,
  openApplePicker,
  searchForMeal,
  seedCustomFood,
  seedEntries,
} from '@dev/testing/diaryActions';
import { renderApp } from '@dev/testing/renderApp';
import { press, typeText } from '@dev/testing/userActions';

const FOOD_NAME = 'Zzyzxq bar';
const FOOD_ROW = /^Zzyzxq bar, /;

async function openNewFoodForm(fields: Record<string, string>) {
  const app = await renderApp();
  await searchForMeal('Lunch', FOOD_NAME);
  await press('Create a custom food');
  for (const [label, text] of Object.entries(fields)) await typeText(label, text);
  return app;
}

async function openLoggedFoodInSettings() {
  const app = await renderApp({
    seed: (writer) => seedEntries(writer, [seedCustomFood(writer, FOOD_NAME, { carbs: 20 })]),
  });
  await press('Settings tab');
  await press(/^My foods/);
  await press(FOOD_ROW);
  return app;
}

test('acceptance 2: carbs 20, fiber 5 and sugar alcohols 3, twice, are carbs 40 and net 24', async () => {
  await openNewFoodForm({ Carbs: '20', Fiber: '5', 'Sugar alcohols': '3' });
  await press('Save');
  await typeText('Quantity', '2');
  await press('Add to Lunch');
  expect(screen.getByLabelText('Zzyzxq bar, 2 × piece, 40.0 g carbs, 24.0 g net')).toBeVisible();
});

test('acceptance 8: fiber above carbs blocks Save and shows the error', async () => {
  const { db } = await openNewFoodForm({ Carbs: '5', Fiber: '8' });
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Fiber can’t be more than carbs.');
  expect(listCustomFoods(db)).toEqual([]);
});

test('clears the fiber error once the carbs are corrected', async () => {
  await openNewFoodForm({ Carbs: '5', Fiber: '8' });
  await press('Save');
  await typeText('Carbs', '15');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('previews net carbs while typing', async () => {
  await openNewFoodForm({ Carbs: '20', Fiber: '5' });
  expect(screen.getByLabelText('Net carbs: 15.0 g')).toBeVisible();
});

test('keeps the carbs of a UK label as printed', async () => {
  await openNewFoodForm({ Carbs: '7', Fiber: '17' });
  fireEvent(screen.getByLabelText(/carbs already exclude fiber/), 'valueChange', true);
  await press('Save');
  for (const label of ['Carbs: 7.0 g', 'Net carbs: 7.0 g', 'Fiber: 17.0 g']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('stores 1,51 as 1.51 through save, reopen and save', async () => {
  const { db } = await openNewFoodForm({ Carbs: '1,51' });
  await press('Save');
  await press('Edit this food');
  await press('Save');
  expect(listCustomFoods(db)).toMatchObject([{ per100: { carbs: 1.51 } }]);
});

test('keeps the other fields while the serving size is retyped', async () => {
  await openNewFoodForm({ Carbs: '20', 'Serving size': '' });
  expect(screen.queryByText(/NaN/)).toBeNull();
  await typeText('Serving size', '45');
  expect(screen.getByLabelText('Carbs')).toHaveDisplayValue('20');
});

test('asks before discarding what was typed', async () => {
  const { services } = await openNewFoodForm({ Carbs: '20' });
  await press('Close');
  expect(services.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ confirmLabel: 'Discard' }),
  );
});

test('applies a correction to new entries and not to old ones', async () => {
  await openLoggedFoodInSettings();
  await typeText('Carbs', '30');
  await press('Save');
  await press('Back');
  await press('Today tab');
  await press(FOOD_ROW);
  await typeText('Quantity', '2');
  await press('Save');
  await searchForMeal('Lunch', FOOD_NAME);
  await press(FOOD_ROW);
  await typeText('Quantity', '1');
  await press('Add to Lunch');

  expect(screen.getByLabelText('Breakfast: 40.0 g carbs, 40.0 g net')).toBeVisible();
  expect(screen.getByLabelText('Lunch: 30.0 g carbs, 30.0 g net')).toBeVisible();
});

test('keeps past entries when their food is deleted', async () => {
  await openLoggedFoodInSettings();
  await press('Delete');
  expect(screen.getByText('No foods of your own yet')).toBeVisible();
  await press('Back');
  await press('Today tab');
  expect(getDayTotal()).toBe('20.0 g carbs, 20.0 g net');
});

test('copies a catalog food for correction', async () => {
  await renderApp();
  await openApplePicker();
  await press('Copy to My foods and correct');
  await typeText('Carbs', '22');
  await press('Save');
  await press('Add to Breakfast');
  expect(screen.getByLabelText('Apple, 1 medium · 182 g, 22.0 g carbs, 17.6 g net')).toBeVisible();
});

test('lists only own foods under My foods', async () => {
  await renderApp({ seed: (writer) => seedCustomFood(writer, 'Apple cake', { carbs: 31 }) });
  await searchForMeal('Lunch', 'apple');
  await press('My foods');
  expect(listResultNames()).toEqual(['Apple cake']);
});
