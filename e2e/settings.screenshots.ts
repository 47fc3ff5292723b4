import { test } from '@playwright/test';

import { captureScreen } from './support/captureScreen';
import { getByLabel, openPreview } from './support/preview';

const CATALOG_URL = /foods.*\.db/;

test('First launch', async ({ page }) => {
  await openPreview(page, { isFirstLaunch: true });
  await captureScreen(page, 'welcome');
  await getByLabel(page, 'More plans').click();
  await getByLabel(page, /^Bernstein/).click();
  await captureScreen(page, 'welcome-all-plans');
});

test('Plan and goals', async ({ page }) => {
  await openPreview(page, { path: '/goals' });
  await getByLabel(page, /^Plan, /).click();
  await captureScreen(page, 'goals-plans');
  await getByLabel(page, /^Diabetes/).click();
  await captureScreen(page, 'goals');
  await getByLabel(page, 'Dinner carbs goal in grams').fill('600');
  await getByLabel(page, 'Whole day net carbs goal in grams').fill('1,000');
  await getByLabel(page, 'Save goals').click();
  await captureScreen(page, 'goals-errors');
});

test('Settings', async ({ page }) => {
  await openPreview(page, { isFirstLaunch: true });
  await getByLabel(page, /^Diabetes/).click();
  await getByLabel(page, 'Start my diary').click();
  await getByLabel(page, 'Settings tab').click();
  await getByLabel(page, /^Food database, Version/).waitFor();
  await captureScreen(page, 'settings');
  await getByLabel(page, /^Appearance, /).click();
  await captureScreen(page, 'settings-appearance');
  await getByLabel(page, 'Close Appearance').click();
  await getByLabel(page, /^About, /).click();
  await captureScreen(page, 'about');
  await getByLabel(page, 'Food data sources').click();
  await captureScreen(page, 'food-database');
});

test('Food database while it opens', async ({ page }) => {
  await page.route(CATALOG_URL, () => undefined);
  await openPreview(page, { path: '/food-database' });
  await page.getByText('Unpacking the food database').waitFor();
  await captureScreen(page, 'food-database-loading');
});

test('Food database that fails to open', async ({ page }) => {
  await page.route(CATALOG_URL, (route) => route.abort());
  await openPreview(page, { path: '/food-database' });
  await getByLabel(page, 'Retry').waitFor();
  await captureScreen(page, 'food-database-error');
});
