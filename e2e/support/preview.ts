import { test, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';

import type { UserStore } from '@/db/userStore';
import type { PreviewOptions } from '@dev/browser/previewOptions';
import { openNodeConnection, openNodeStore } from '@dev/node/openNodeStore';

/** The preview's date unless `isClockReal` is set: a Wednesday. */
export const PREVIEW_DATE = '2027-01-13';
const DIARY_URL = '/seeded-diary.db';

interface Options extends Omit<PreviewOptions, 'diaryUrl'> {
  /** Writes the diary that exists before the app starts. Such a diary is lost on reload. */
  seed?(store: UserStore): Promise<void> | void;
  path?: string;
  isFirstLaunch?: boolean;
  isClockReal?: boolean;
}

async function serveSeededDiary(page: Page, seed: NonNullable<Options['seed']>): Promise<void> {
  mkdirSync(test.info().outputDir, { recursive: true });
  const path = test.info().outputPath(`${randomUUID()}.db`);
  await seed(await openNodeStore({ connection: openNodeConnection(path) }));
  await page.route(`**${DIARY_URL}`, (route) => route.fulfill({ path }));
}

/** Opens the app's browser preview, and waits for its first screen. */
export async function openPreview(page: Page, options: Options = {}): Promise<void> {
  const { seed, path = '/', isFirstLaunch = false, isClockReal = false, ...standIns } = options;
  if (seed) await serveSeededDiary(page, seed);
  if (!isClockReal) await page.clock.setSystemTime(new Date(`${PREVIEW_DATE}T12:40`));
  await page.addInitScript(
    ({ previewOptions, hasCompletedOnboarding }) => {
      window.previewOptions = previewOptions;
      if (localStorage.getItem('deviceSettings') !== null) return;
      const settings = { version: 1, state: { hasCompletedOnboarding } };
      localStorage.setItem('deviceSettings', JSON.stringify(settings));
    },
    {
      previewOptions: { ...standIns, diaryUrl: seed && DIARY_URL },
      hasCompletedOnboarding: !isFirstLaunch,
    },
  );
  await page.goto(path);
  await page.getByRole('button').first().waitFor({ timeout: 120_000 });
}

/** Returns the first element with the accessibility label `label` on the screen that is in front. */
export function getByLabel(page: Page, label: string | RegExp): Locator {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .first();
}

export async function tapControls(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await getByLabel(page, label).click();
}
