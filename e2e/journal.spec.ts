import { expect, test, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { seedExtremeDiary, seedLongDiary } from './journalFixtures';
import { getByLabel, openPreview } from './support/preview';

/** The width of a Letter page within the report's margins, in CSS pixels. */
const PRINTABLE_WIDTH = 709;

/** Exports the PDF report of the last 7 days, and opens its HTML in a new page. */
async function openReport(page: Page): Promise<Page> {
  await getByLabel(page, /^Report \(PDF\)/).click();
  const download = page.waitForEvent('download');
  await getByLabel(page, 'Send PDF').click();
  const report = await page.context().newPage();
  await report.setViewportSize({ width: PRINTABLE_WIDTH, height: 1000 });
  await report.setContent(readFileSync(await (await download).path(), 'utf8'));
  return report;
}

test('the report shows markup in a food name as text', async ({ page }) => {
  await openPreview(page, { path: '/export', seed: seedExtremeDiary });

  const report = await openReport(page);

  await expect(report.locator('.day').getByText('<img src="x"> & <b>chips</b>')).toBeVisible();
  await expect(report.locator('img')).toHaveCount(0);
});

test('long names and large totals stay within their cells of the report', async ({ page }) => {
  await openPreview(page, { path: '/export', seed: seedExtremeDiary });

  const report = await openReport(page);

  const overflowingTexts = await report
    .locator('body, td, th, .figure')
    .evaluateAll((cells) =>
      cells.filter((cell) => cell.scrollWidth > cell.clientWidth).map((cell) => cell.textContent),
    );
  expect(overflowingTexts).toEqual([]);
});

test('the Journal scrolls to the oldest day, and a tap opens that day', async ({ page }) => {
  await openPreview(page, { path: '/journal', seed: seedLongDiary });
  const oldestDay = getByLabel(page, /^Sunday, Jun 28, 2026, 10 entries/);

  await expect(async () => {
    await page.getByTestId('journal-list').evaluate((list) => list.scrollBy(0, 2000));
    await expect(oldestDay).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 60_000 });
  await oldestDay.click();

  await expect(getByLabel(page, 'Sunday, June 28, 2026. Choose a date')).toBeVisible();
});
