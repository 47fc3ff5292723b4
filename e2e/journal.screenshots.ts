import { test } from '@playwright/test';

import { seedDemoDiary } from '@dev/node/demoDiary';
import { openNodeCatalog } from '@dev/node/openNodeCatalog';

import { seedExtremeDiary, seedLongDiary } from './journalFixtures';
import { captureScreen } from './support/captureScreen';
import { getByLabel, openPreview } from './support/preview';

test('Journal and Export', async ({ page }) => {
  await openPreview(page, { path: '/journal', seed: seedLongDiary });
  await captureScreen(page, 'journal');
  await getByLabel(page, '30 days').click();
  await captureScreen(page, 'journal-30-days');
  await getByLabel(page, '90 days').click();
  await captureScreen(page, 'journal-90-days');
  await getByLabel(page, /^Top foods, /).click();
  await captureScreen(page, 'journal-top-foods');
  await getByLabel(page, 'Close Top foods').click();
  await page.getByText('December 2026').scrollIntoViewIfNeeded();
  await captureScreen(page, 'journal-months');

  await getByLabel(page, 'Export').click();
  await captureScreen(page, 'export');
  await getByLabel(page, 'All').click();
  await getByLabel(page, /^Report \(PDF\)/).click();
  await captureScreen(page, 'export-range-too-long');
});

test('Journal with long names and large totals', async ({ page }) => {
  await openPreview(page, { path: '/journal', seed: seedExtremeDiary });
  await captureScreen(page, 'journal-large-totals');
  await page.getByText('December 2026').scrollIntoViewIfNeeded();
  await getByLabel(page, /^Top foods, /).click();
  await captureScreen(page, 'journal-top-foods-long-names');
});

test('Journal and Export without recent entries', async ({ page }) => {
  await openPreview(page, {
    path: '/journal',
    seed: (store) =>
      seedDemoDiary(store, openNodeCatalog(), { lastDate: '2026-12-02', dayCount: 4 }),
  });
  await captureScreen(page, 'journal-no-recent-entries');
  await getByLabel(page, 'Export').click();
  await captureScreen(page, 'export-empty-range');
});

test('Journal and Export of an empty diary', async ({ page }) => {
  await openPreview(page, { path: '/journal' });
  await captureScreen(page, 'journal-empty');
  await getByLabel(page, 'Export').click();
  await captureScreen(page, 'export-empty-diary');
});
