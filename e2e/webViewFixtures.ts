import { randomUUID } from 'node:crypto';

import { test as base, expect, type APIRequestContext, type Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { startTestServer, type TestServer } from './support/server';

const PASSWORD = 'correct horse battery';

/** An account as the app uses it: through the HTTP API, with a Bearer token. */
export interface TestAccount {
  email: string;
  password: string;
  post(path: string, data: object): Promise<void>;
  push(changes: Schemas['Change'][]): Promise<void>;
}

async function createAccount(request: APIRequestContext): Promise<TestAccount> {
  const credentials = { email: `${randomUUID().slice(0, 8)}@example.com`, password: PASSWORD };
  const signup = await request.post('/auth/signup', { data: credentials, failOnStatusCode: true });
  const { token } = (await signup.json()) as Schemas['SessionResponse'];

  async function post(path: string, data: object): Promise<void> {
    const headers = { Authorization: `Bearer ${token}` };
    await request.post(path, { data, headers, failOnStatusCode: true });
  }
  return { ...credentials, post, push: (changes) => post('/sync', { cursor: 0, changes }) };
}

export const test = base.extend<
  { account: TestAccount; accountWithoutAddOn: TestAccount },
  { server: TestServer }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.baseUrl),
  accountWithoutAddOn: async ({ request }, provide) => provide(await createAccount(request)),
  account: async ({ request }, provide) => {
    const account = await createAccount(request);
    await account.post('/entitlement', { receipt: `sandbox:${randomUUID()}` });
    await provide(account);
  },
});

export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens `path`, signing in on the way. */
export async function openAs(page: Page, account: TestAccount, path: string): Promise<void> {
  await page.goto(path);
  await submitSignIn(page, account.email, account.password);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

export async function waitForLiveConnection(page: Page): Promise<void> {
  await expect(page.getByRole('status')).toHaveText('Updates when your phone syncs');
}
