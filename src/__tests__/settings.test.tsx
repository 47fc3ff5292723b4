import { screen } from '@testing-library/react-native';

import { deleteCustomFood, saveCustomFood } from '@/db/repositories/customFoods';
import { addEntries } from '@/db/repositories/entries';
import { savePreset } from '@/db/repositories/presets';
import type { Writer } from '@/db/userStore';
import { formatCount } from '@/domain/numbers';
import { COLORS } from '@/theme/tokens';
import { openNodeCatalog } from '@dev/node/openNodeCatalog';
import { createTestAmount, createTestCustomFood } from '@dev/testing/fixtures';
import { renderApp, TEST_DATE } from '@dev/testing/renderApp';
import { press } from '@dev/testing/userActions';

function logHundredGrams(writer: Writer) {
  const amount = createTestAmount('Rice', { carbs: 28, fiber: 2 });
  const foodSnapshot = { ...amount.foodSnapshot, basis: 'mass' as const, servings: [] };
  const amounts = [{ ...amount, foodSnapshot, servingLabel: 'g', grams: 1, quantity: 100 }];
  addEntries(writer, amounts, { date: TEST_DATE, meal: 'lunch', time: null });
}

test('acceptance 4: in US units a 100 g entry shows as 3.5 oz with unchanged carbs', async () => {
  await renderApp({ seed: logHundredGrams });
  expect(screen.getByLabelText('Rice, 100 g, 28.0 g carbs, 26.0 g net')).toBeVisible();

  await press('Settings tab');
  await press('US');
  await press('Today tab');

  expect(screen.getByLabelText('Rice, 3.5 oz, 28.0 g carbs, 26.0 g net')).toBeVisible();
});

test('the net-carb headline leads the day total', async () => {
  await renderApp({ seed: logHundredGrams });

  await press('Settings tab');
  await press('Net carbs');
  await press('Today tab');

  expect(screen.getByLabelText(/^Day total/)).toHaveTextContent('26.0g net carbs');
});

test('My foods and Presets show their counts without deleted records', async () => {
  await renderApp({
    seed(writer) {
      const food = createTestCustomFood('Bar', { carbs: 20 });
      saveCustomFood(writer, food);
      saveCustomFood(writer, food);
      deleteCustomFood(writer, saveCustomFood(writer, food));
      savePreset(writer, { name: 'Snack', items: [createTestAmount('Nuts', { carbs: 5 })] });
    },
  });

  await press('Settings tab');

  expect(screen.getByLabelText('My foods, 2 foods')).toBeVisible();
  expect(screen.getByLabelText('Presets, 1 preset')).toBeVisible();
});

test('the dark appearance applies and survives a restart', async () => {
  const app = await renderApp();
  await press('Settings tab');
  await press('Appearance, Match system');
  await press(/^Dark, /);

  await app.restart();
  await press('Settings tab');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: COLORS.dark.text });
});

test('the food database shows its version, counts and sources', async () => {
  const info = await openNodeCatalog().getInfo();
  await renderApp();
  await press('Settings tab');

  await press(`Food database, Version ${info.dbVersion} · ${formatCount(info.foodCount, 'food')}`);

  expect(screen.getByLabelText(`Brands: ${info.brandCount.toLocaleString('en-US')}`)).toBeVisible();
  expect(screen.getByText(info.sources[0]!.name)).toBeVisible();
});

test('the food database shows progress while it opens', async () => {
  await renderApp({ services: { openCatalog: () => new Promise(() => {}) } });
  await press('Settings tab');

  await press('Food database, Getting ready…');

  expect(screen.getByText('Unpacking the food database')).toBeVisible();
});

test('a food database that failed to open can be opened again', async () => {
  const openCatalog = jest.fn().mockRejectedValue(new Error('Disk is full'));
  await renderApp({ services: { openCatalog } });
  await press('Settings tab');
  await press(/^Food database, Didn’t open/);
  openCatalog.mockResolvedValue(openNodeCatalog());

  await press('Retry');

  expect(screen.getByText('Sources')).toBeVisible();
});

test('About says that values are estimates and not medical advice', async () => {
  await renderApp();
  await press('Settings tab');

  await press(/^About, /);

  expect(screen.getByText('Not medical advice')).toBeVisible();
  expect(screen.getByText(/^Every value is an estimate/)).toBeVisible();
});
