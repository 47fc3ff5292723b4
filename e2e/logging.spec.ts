import { expect, test } from '@playwright/test';

import { PAGE_SIZE } from '@/catalog/searchFoods';
import { addEntries } from '@/db/repositories/entries';
import type { UserStore } from '@/db/userStore';
import { createTestAmount } from '@dev/testing/fixtures';

import { listAccessibilityFindings } from './support/captureScreen';
import { setFontScale } from './support/fontScale';
import { getByLabel, openPreview, PREVIEW_DATE, tapControls } from './support/preview';
import { seedSampleDiary } from './support/sampleDiary';

function seedBreakfast(carbs: number) {
  const slot = { date: PREVIEW_DATE, meal: 'breakfast', time: null } as const;
  return (store: UserStore) =>
    void store.write((writer) =>
      addEntries(writer, [createTestAmount('Pancakes', { carbs })], slot),
    );
}

test('acceptance 1: a fresh install logs an apple offline, and keeps it', async ({
  page,
  context,
}) => {
  await openPreview(page, { isFirstLaunch: true });
  await tapControls(page, 'Start my diary', 'Add food to Breakfast');
  // The preview downloads the catalog that a phone has in its bundle.
  await page.getByText('Common foods').waitFor();
  await context.setOffline(true);

  await page.keyboard.type('apple');
  await tapControls(page, /^Apple, 1 medium/, 'Add to Breakfast');
  await expect(getByLabel(page, 'Breakfast: 25.1 g carbs, 20.8 g net')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(getByLabel(page, 'Day total: 25.1 g carbs, 20.8 g net')).toBeVisible();
});

test('typing replaces the quantity after one tap on the weight', async ({ page }) => {
  await openPreview(page, { path: '/food/sr28:09003' });
  await tapControls(page, '182 g. Enter in grams');
  await page.keyboard.type('225');
  await expect(getByLabel(page, 'Carbs: 31.1 g')).toBeVisible();
});

test('a swipe deletes an entry', async ({ page }) => {
  await openPreview(page, { seed: seedBreakfast(30) });
  const row = (await getByLabel(page, /^Pancakes, /).boundingBox())!;
  await page.mouse.move(row.x + row.width - 20, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 40, row.y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText('Deleted Pancakes')).toBeVisible();
  await expect(getByLabel(page, 'Day total: 0.0 g carbs, 0.0 g net')).toBeVisible();
});

test('the last field and Save stay visible in the space above a keyboard', async ({ page }) => {
  const keyboardHeight = 260;
  await page.setViewportSize({ width: 375, height: 667 - keyboardHeight });
  await openPreview(page, { path: '/custom-food' });
  const lastField = getByLabel(page, 'Barcode (optional)');
  await lastField.click();

  await expect(lastField).toBeFocused();
  await expect(lastField).toBeInViewport({ ratio: 1 });
  await expect(getByLabel(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('every digit of a total shows at width 320 and font scale 2', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 1400 });
  await openPreview(page, { seed: seedBreakfast(128.5) });
  await setFontScale(page, 2);
  await expect(page.getByText('Pancakes')).toHaveCSS('font-size', '30px');

  const figures = await page.getByText(/128\.5/).all();
  expect(figures.length).toBeGreaterThanOrEqual(3);
  for (const figure of figures) {
    await expect(figure).toBeInViewport({ ratio: 1 });
    const lineCount = await figure.evaluate((element) => {
      const digits = document.createRange();
      digits.setStart(element.firstChild!, 0);
      digits.setEnd(element.firstChild!, '128.5'.length);
      return digits.getClientRects().length;
    });
    expect(lineCount).toBe(1);
  }
});

for (const path of [
  '/',
  '/search',
  '/food/sr28:09003',
  '/custom-food',
  '/journal',
  '/settings',
  '/goals',
  '/export',
  '/sync',
]) {
  test(`${path} has no serious accessibility finding`, async ({ page }) => {
    await openPreview(page, { seed: seedSampleDiary, path });
    await page.waitForLoadState('networkidle');
    expect(await listAccessibilityFindings(page)).toEqual([]);
  });
}

test('Search loads results beyond its first page on scroll', async ({ page }) => {
  await openPreview(page);
  await tapControls(page, 'Add food to Lunch');
  await page.keyboard.type('chicken');
  await getByLabel(page, /^Add Chicken/).waitFor();

  const seenRows = new Set<string>();
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    for (const text of await page.getByLabel(/g carbs, .* net$/).allInnerTexts())
      seenRows.add(text);
    expect(seenRows.size).toBeGreaterThan(PAGE_SIZE * 2);
  }).toPass({ intervals: [200], timeout: 30_000 });
});
