import { test, type Page, type Route } from '@playwright/test';

import { addEntries } from '@/db/repositories/entries';
import { createTestAmount } from '@dev/testing/fixtures';

import { captureScreen } from './support/captureScreen';
import { getByLabel, openPreview, PREVIEW_DATE, tapControls } from './support/preview';
import { seedSampleDiary } from './support/sampleDiary';

async function scrollTo(page: Page, label: string | RegExp) {
  await getByLabel(page, label).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test.describe.configure({ mode: 'parallel' });

test('Today', async ({ page }) => {
  await openPreview(page, { seed: seedSampleDiary });
  await captureScreen(page, 'today');
  await tapControls(page, 'Breakfast options');
  await captureScreen(page, 'today-meal-menu');
  await tapControls(page, /^Copy meal/);
  await captureScreen(page, 'copy-meal');
  await tapControls(page, 'Close', /^Apple, /);
  await captureScreen(page, 'entry-editor');
  await tapControls(page, 'Delete');
  await scrollTo(page, 'Add food to Dinner');
  await captureScreen(page, 'today-undo-and-repeat');
  await tapControls(page, /Choose a date$/);
  await captureScreen(page, 'today-date-picker');
});

test('Today with long names and large totals', async ({ page }) => {
  const name = 'Triple chocolate fudge brownie sundae with whipped cream, sprinkles and a cherry';
  const sundae = createTestAmount(name, {
    carbs: 1128.5,
    fiber: 9,
    protein: 142,
    fat: 233,
    kcal: 7180,
  });
  sundae.foodSnapshot.restaurant = 'The Old-Fashioned Ice Cream Parlor and Grill';
  await openPreview(page, {
    async seed(store) {
      await seedSampleDiary(store);
      store.write((writer) =>
        addEntries(writer, [sundae], { date: PREVIEW_DATE, meal: 'breakfast', time: null }),
      );
    },
  });
  await captureScreen(page, 'today-over-goal');
  await scrollTo(page, /^Triple chocolate/);
  await captureScreen(page, 'today-long-name');
  await tapControls(page, /^Triple chocolate/);
  await captureScreen(page, 'entry-editor-long-name');
});

test('an empty diary', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'today-empty');
  await tapControls(page, 'Add food to Lunch');
  await captureScreen(page, 'search-first-use');
  for (const chip of ['Favorites', 'My foods', 'Presets']) {
    await tapControls(page, chip);
    await captureScreen(page, `search-empty-${chip.toLowerCase().replace(' ', '-')}`);
  }
  await tapControls(page, 'All');
  await getByLabel(page, 'Search foods').fill('zzyzxq');
  await captureScreen(page, 'search-no-match');
});

test('Search', async ({ page }) => {
  await openPreview(page, { seed: seedSampleDiary });
  await tapControls(page, 'Add food to Dinner');
  await captureScreen(page, 'search-recents');
  await tapControls(page, /Change the meal$/);
  await captureScreen(page, 'search-meal-sheet');
  await tapControls(page, 'Close Add to');
  await getByLabel(page, 'Search foods').fill('apple');
  await captureScreen(page, 'search-results');
  await tapControls(page, 'Add Apple');
  await captureScreen(page, 'search-added');
  await tapControls(page, 'Clear search', 'Restaurants');
  await captureScreen(page, 'search-restaurants');
  await tapControls(page, /^McDonald/);
  await captureScreen(page, 'search-restaurant-items');
  await tapControls(page, /g carbs, .* net$/);
  await captureScreen(page, 'serving-picker-restaurant');
});

test('Serving Picker and Quick add', async ({ page }) => {
  await openPreview(page, { seed: seedSampleDiary });
  await tapControls(page, 'Add food to Lunch');
  await getByLabel(page, 'Search foods').fill('apple');
  await tapControls(page, /^Apple, /);
  await captureScreen(page, 'serving-picker');
  await getByLabel(page, 'Quantity').fill('1,250');
  await captureScreen(page, 'serving-picker-error');
  await getByLabel(page, 'Quantity').fill('2');
  await scrollTo(page, /^Time, /);
  await captureScreen(page, 'serving-picker-over-goal');
  await tapControls(page, 'Add and keep searching', 'Quick add');
  await getByLabel(page, 'Carbs').fill('42');
  await captureScreen(page, 'quick-add');
});

test('custom foods', async ({ page }) => {
  await openPreview(page, { seed: seedSampleDiary, path: '/my-foods' });
  await captureScreen(page, 'my-foods');
  await tapControls(page, 'New food');
  await captureScreen(page, 'custom-food');
  await getByLabel(page, 'Name').fill('Protein bar');
  await getByLabel(page, 'Carbs').fill('5');
  await getByLabel(page, 'Fiber').fill('8');
  await tapControls(page, 'Save');
  await scrollTo(page, 'Protein');
  await captureScreen(page, 'custom-food-error');
});

test('presets', async ({ page }) => {
  await openPreview(page, { seed: seedSampleDiary });
  await tapControls(page, 'Add food to Snacks', 'Presets', /^Usual breakfast, /);
  await captureScreen(page, 'preset-preview');
  await tapControls(page, 'Edit preset');
  await captureScreen(page, 'preset-form');
  await tapControls(page, /^Save as a cooked dish/);
  await getByLabel(page, 'Cooked weight').fill('300');
  await captureScreen(page, 'cooked-dish');
  await page.goto('/presets');
  await getByLabel(page, 'New preset').waitFor();
  await captureScreen(page, 'presets');
  await tapControls(page, 'New preset', 'Save');
  await captureScreen(page, 'preset-form-errors');
  await tapControls(page, 'Add food', /^Add .{3}/);
  await captureScreen(page, 'preset-search');
});

for (const cameraAccess of ['granted', 'denied', 'unavailable'] as const) {
  test(`the scanner with camera access ${cameraAccess}`, async ({ page }) => {
    await openPreview(page, { cameraAccess, path: '/scan' });
    await captureScreen(page, `scan-${cameraAccess}`);
  });
}

test('a catalog that is slow, and then fails', async ({ page }) => {
  const catalogUrl = /foods\.[\w.]*db/;
  const pendingRequests: Route[] = [];
  await page.route(catalogUrl, (route) => pendingRequests.push(route));
  await openPreview(page, { path: '/search' });
  await captureScreen(page, 'search-unpacking');
  await Promise.all(pendingRequests.map((route) => route.abort()));
  await getByLabel(page, 'Retry').waitFor();
  await captureScreen(page, 'search-catalog-error');
});

test('a diary that fails to open', async ({ page }) => {
  await page.route('**/sqlite/index.mjs', (route) => route.abort());
  await openPreview(page);
  await captureScreen(page, 'startup-error');
});

test('a deleted entry', async ({ page }) => {
  await openPreview(page, { path: '/entry/unknown' });
  await captureScreen(page, 'entry-missing');
});
