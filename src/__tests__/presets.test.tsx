import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import { saveCustomFood } from '@/db/repositories/customFoods';
import { listDayEntries } from '@/db/repositories/entries';
import { listPresets, savePreset } from '@/db/repositories/presets';
import type { Writer } from '@/db/userStore';
import {
  APPLE_ROW,
  getDayTotal,
  searchForMeal,
  seedCustomFood,
  seedEntries,
} from '@dev/testing/diaryActions';
import { createTestAmount, createTestCustomFood } from '@dev/testing/fixtures';
import { renderApp, TEST_DATE } from '@dev/testing/renderApp';
import { press, typeText } from '@dev/testing/userActions';

function seedSnackPreset(writer: Writer) {
  const items = [
    seedCustomFood(writer, 'Tea', { carbs: 5 }),
    seedCustomFood(writer, 'Scone', { carbs: 25 }),
  ];
  savePreset(writer, { name: 'Teatime', items });
  return items;
}

async function openPresetList() {
  await press('Settings tab');
  await press(/^Presets/);
}

async function previewPreset(name: string) {
  await press('Add food to Snacks');
  await press('Presets');
  await press(new RegExp(`^${name}, `));
}

test('acceptance 6: a preset of two items logs two entries with its total', async () => {
  const { db } = await renderApp({
    seed: (writer) => seedCustomFood(writer, 'Zzyzxq tea', { carbs: 5 }),
  });
  await press('Add food to Snacks');
  await press('Presets');
  await press('Create a preset');
  await typeText('Name', 'Break');
  await press('Add food');
  await typeText('Search foods', 'zzyzxq');
  await press('Add Zzyzxq tea');
  await typeText('Search foods', 'apple');
  await press(APPLE_ROW);
  await typeText('Quantity', '2');
  await press('Add to preset');
  expect(screen.getByLabelText('Carbs: 55.3 g')).toBeVisible();

  await press('Save');
  await press(/^Break, 2 foods/);
  await press('Add to Snacks');
  expect(listDayEntries(db, TEST_DATE)).toHaveLength(2);
  expect(screen.getByLabelText('Snacks: 55.3 g carbs, 46.5 g net')).toBeVisible();
});

test('shows 30 g for items of 5 and 25 g in the preview, on Today and in the CSV', async () => {
  const { services } = await renderApp({ seed: seedSnackPreset });
  await previewPreset('Teatime');
  expect(screen.getByLabelText('Carbs: 30.0 g')).toBeVisible();

  await press('Add to Snacks');
  expect(getDayTotal()).toBe('30.0 g carbs, 30.0 g net');

  await press('Journal tab');
  await press('Export');
  await press('Send CSV');
  const { contents } = jest.mocked(services.exporter.sendCsv).mock.calls[0]![0];
  const rows = Papa.parse<{ carbs_g: string }>(contents, {
    header: true,
    skipEmptyLines: true,
  }).data;
  expect(rows.map((row) => Number(row.carbs_g))).toEqual([5, 25]);
});

test('logs the corrected values of an item', async () => {
  await renderApp({
    seed(writer) {
      const [, scone] = seedSnackPreset(writer);
      saveCustomFood(writer, createTestCustomFood('Scone', { carbs: 30 }), scone!.foodId!);
    },
  });
  await previewPreset('Teatime');
  await press('Add to Snacks');
  expect(getDayTotal()).toBe('35.0 g carbs, 35.0 g net');
});

test('logs nothing when the serving of an item has changed beyond conversion', async () => {
  const { db } = await renderApp({
    seed(writer) {
      const [, scone] = seedSnackPreset(writer);
      const servings = [{ label: '100 g', grams: 100, isVolume: false }];
      saveCustomFood(
        writer,
        { ...createTestCustomFood('Scone', { carbs: 45 }), basis: 'mass', servings },
        scone!.foodId!,
      );
    },
  });
  await previewPreset('Teatime');
  await press('Add to Snacks');
  expect(screen.getByText(/The serving of Scone has changed/)).toBeVisible();
  expect(listDayEntries(db, TEST_DATE)).toEqual([]);
});

test('logs an item from its snapshot after a refresh removed its food', async () => {
  const items = [createTestAmount('Old cereal', { carbs: 22 }, 'fdc:0')];
  await renderApp({ seed: (writer) => savePreset(writer, { name: 'Cereal', items }) });
  await previewPreset('Cereal');
  await press('Add to Snacks');
  expect(getDayTotal()).toBe('22.0 g carbs, 22.0 g net');
});

test('needs a name and a food', async () => {
  await renderApp();
  await openPresetList();
  await press('New preset');
  await press('Save');
  expect(screen.getByText('Enter a name.')).toBeVisible();
  expect(screen.getByText('Add at least one food.')).toBeVisible();
});

test('edits the items of a preset', async () => {
  const { db } = await renderApp({ seed: seedSnackPreset });
  await openPresetList();
  await press(/^Teatime, /);
  await press('Remove Tea');
  await press(/^Scone, /);
  await typeText('Quantity', '½');
  await press('Update');
  await press('Save');
  expect(listPresets(db)).toMatchObject([
    { items: [{ foodSnapshot: { name: 'Scone' }, quantity: 0.5 }] },
  ]);
});

test('deletes a preset after confirmation', async () => {
  await renderApp({ seed: seedSnackPreset });
  await openPresetList();
  await press(/^Teatime, /);
  await press('Delete');
  expect(screen.getByText('No presets yet')).toBeVisible();
});

test('saves a meal as a preset', async () => {
  const { db } = await renderApp({
    seed: (writer) => seedEntries(writer, [createTestAmount('Toast', { carbs: 12 })]),
  });
  await press('Breakfast options');
  await press(/^Save as preset/);
  await typeText('Name', 'Usual');
  await press('Save');
  expect(listPresets(db)).toMatchObject([{ name: 'Usual', items: [{ foodId: 'test:Toast' }] }]);
});

test('logs 320 g of an 1,800 g dish with 180 g of carbs as 32 g', async () => {
  const items = [createTestAmount('Lentils', { carbs: 180 })];
  await renderApp({ seed: (writer) => savePreset(writer, { name: 'Ingredients', items }) });
  await openPresetList();
  await press(/^Ingredients, /);
  await press(/^Save as a cooked dish/);
  await typeText('Dish name', 'Zzyzxq soup');
  await typeText('Cooked weight', '1800');
  await press('Save to My foods');
  await press('Close');
  await press('Back');
  await press('Today tab');
  await searchForMeal('Dinner', 'zzyzxq');
  await press(/^Zzyzxq soup, /);
  await press(/Enter in grams$/);
  await typeText('Quantity', '320');
  expect(screen.getByLabelText('Carbs: 32.0 g')).toBeVisible();
});
