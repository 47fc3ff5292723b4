import { screen } from '@testing-library/react-native';

import { listDayEntries } from '@/db/repositories/entries';
import { saveSetting } from '@/db/repositories/settings';
import { getDayTotal, seedEntries } from '@dev/testing/diaryActions';
import { createTestAmount } from '@dev/testing/fixtures';
import { renderApp, TEST_DATE } from '@dev/testing/renderApp';
import { pickDateOrTime, press, selectOption, typeText } from '@dev/testing/userActions';

const toast = createTestAmount('Toast', { carbs: 12, fiber: 2 });

async function openToast(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ seed: (writer) => seedEntries(writer, [toast]), ...options });
  await press(/^Toast, /);
  return app;
}

test('acceptance 7: changing the quantity from 1 to 3 triples the carbs', async () => {
  await openToast();
  await typeText('Quantity', '3');
  await press('Save');
  expect(getDayTotal()).toBe('36.0 g carbs, 30.0 g net');
});

test('acceptance 7: a deleted entry returns on undo', async () => {
  await openToast();
  await press('Delete');
  expect(getDayTotal()).toBe('0.0 g carbs, 0.0 g net');
  await press('Undo');
  expect(getDayTotal()).toBe('12.0 g carbs, 10.0 g net');
});

test.each([
  ['100 g', { servingLabel: 'g', grams: 1, quantity: 100 }],
  ['a third of an ounce', { servingLabel: 'oz', grams: 28.35, quantity: 1 / 3 }],
])('saves an unedited entry of %s unchanged in US units', async (_, portion) => {
  const foodSnapshot = { ...toast.foodSnapshot, basis: 'mass' as const };
  const { db } = await openToast({
    seed(writer) {
      seedEntries(writer, [{ ...toast, ...portion, foodSnapshot }]);
      saveSetting(writer, 'units', 'us');
    },
  });
  await press('Save');
  expect(listDayEntries(db, TEST_DATE)).toMatchObject([portion]);
});

test('moves an entry to another meal and date', async () => {
  const { db } = await openToast();
  await selectOption('Meal', 'snacks');
  await pickDateOrTime(/^Date, /, '2027-01-12');
  await press('Save');
  expect(listDayEntries(db, '2027-01-12')).toMatchObject([{ meal: 'snacks', time: null }]);
});

test('does not count the edited entry twice in the total of its meal', async () => {
  await openToast();
  await typeText('Quantity', '2');
  expect(screen.getByLabelText('Breakfast after this: 24.0 g')).toBeVisible();
});

test('stays open when the user declines to discard a change', async () => {
  await openToast({ services: { confirm: async () => false } });
  await typeText('Quantity', '3');
  await press('Close');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
});

test('closes without saving when the user discards a change', async () => {
  await openToast();
  await typeText('Quantity', '3');
  await press('Close');
  expect(getDayTotal()).toBe('12.0 g carbs, 10.0 g net');
});

test('asks nothing on saving', async () => {
  const { services } = await openToast();
  await typeText('Quantity', '3');
  await press('Save');
  expect(services.confirm).not.toHaveBeenCalled();
});
