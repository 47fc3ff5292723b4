import { expect, type BrowserContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { addEntries } from '@/db/repositories/entries';
import type { UserStore } from '@/db/userStore';
import { createTestAmount } from '@dev/testing/fixtures';

import { getByLabel, openPreview, PREVIEW_DATE } from './support/preview';
import { test as webViewTest, type TestAccount } from './webViewFixtures';

type PreviewOptions = NonNullable<Parameters<typeof openPreview>[1]>;
export type Credentials = Pick<TestAccount, 'email' | 'password'>;

export const test = webViewTest.extend<{ openPhone(options?: PreviewOptions): Promise<Page> }>({
  /** Opens the preview in its own browser context, connected to the test server. */
  openPhone: async ({ browser, server }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: testInfo.project.use.baseURL });
      contexts.push(context);
      const page = await context.newPage();
      page.on('dialog', (dialog) => void dialog.accept());
      await openPreview(page, { serverUrl: server.baseUrl, ...options });
      return page;
    });
    for (const context of contexts) await context.close();
  },
});

export function createCredentials(): Credentials {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: 'correct horse battery' };
}

/** Returns a `seed` that logs one breakfast entry of 25 g per name. */
export function seedEntries(...names: string[]): (store: UserStore) => void {
  const amounts = names.map((name) => createTestAmount(name, { carbs: 25 }));
  return (store) => {
    store.write((writer) =>
      addEntries(writer, amounts, { date: PREVIEW_DATE, meal: 'breakfast', time: null }),
    );
  };
}

export async function tap(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await getByLabel(page, label).click();
}

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openSyncSection(page: Page): Promise<void> {
  await tap(page, 'Settings tab', /^(Sync and backup|Up to date|Waiting for connection), /);
}

export async function submitCredentials(
  page: Page,
  buttonLabel: string,
  { email, password }: Credentials,
): Promise<void> {
  await getByLabel(page, 'E-mail').fill(email);
  await getByLabel(page, 'Password').fill(password);
  await tap(page, buttonLabel);
}

/** Signs in to an existing account from a tab, without a purchase on this phone. */
export async function signInFromSettings(page: Page, credentials: Credentials): Promise<void> {
  await openSyncSection(page);
  await tap(page, /^Sign in, /);
  await submitCredentials(page, 'Sign in', credentials);
}
