import { expect, type WebSocketRoute } from '@playwright/test';

import { buildEntry, buildGoal, US_NET_SETTINGS } from '@dev/sync/sampleChanges';

import { openAs, submitSignIn, test, waitForLiveConnection } from './webViewFixtures';

const DAY_PATH = '/day/2027-01-10';

test.use({ viewport: { width: 1280, height: 800 } });

test.describe('account', () => {
  test('signing in leads to the page that was asked for', async ({ page, account }) => {
    await openAs(page, account, DAY_PATH);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sunday, Jan 10');
  });

  test('a wrong password shows a message and keeps the address', async ({ page, account }) => {
    await page.goto('/');
    await submitSignIn(page, account.email, 'wrong password');

    await expect(page.getByRole('alert')).toContainText('password is not correct');
    await expect(page.getByLabel('E-mail address')).toHaveValue(account.email);
  });

  test('Back after signing out does not show the diary', async ({ page, account }) => {
    await account.push([buildEntry()]);
    await openAs(page, account, DAY_PATH);
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('status')).toHaveText('You are signed out.');

    await page.goBack();

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('a mailed code sets a new password', async ({ page, account, server }) => {
    await page.goto('/');
    await page.getByRole('link', { name: 'Forgot your password?' }).click();
    await page.getByLabel('E-mail address').fill(account.email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(page.getByRole('status')).toContainText('a code is on its way');
    const mail = (await server.collectMail()).find((each) => each.recipient === account.email);

    await page.getByLabel('Code').fill(mail?.body.match(/\d{8}/)?.[0] ?? '');
    await page.getByLabel('New password').fill('a new password');
    await page.getByRole('button', { name: 'Change password' }).click();
    await expect(page.getByRole('status')).toContainText('Your password is changed');
    await submitSignIn(page, account.email, 'a new password');

    await expect(page.getByRole('heading', { name: 'Nothing logged yet' })).toBeVisible();
  });
});

test.describe('diary', () => {
  test('a journal row opens its day', async ({ page, account }) => {
    await account.push([buildEntry(), buildGoal('breakfast', 20)]);
    await openAs(page, account, '/');

    await page.getByRole('link', { name: /Sunday, Jan 10/ }).click();

    const breakfast = page.getByRole('region', { name: 'Breakfast' });
    await expect(breakfast.getByRole('listitem')).toHaveText(
      /Apple\s+1 medium · 182 g\s+25\.1 g\s+20\.7 net/,
    );
    await expect(breakfast.getByRole('img')).toHaveAccessibleName(
      'Breakfast goal: 25.1 g of 20 g, 5.1 g over',
    );
  });

  test('the month picker opens an earlier month', async ({ page, account }) => {
    await account.push([buildEntry(), buildEntry({ date: '2025-06-02' })]);
    await openAs(page, account, '/');

    await page.getByText('January 2027').click();
    await page.getByRole('link', { name: 'June 2025' }).click();

    await expect(page.getByRole('list', { name: 'Days' })).toContainText('Monday, Jun 2');
  });

  test('a food name with markup stays text', async ({ page, account }) => {
    const name = '<img src=x onerror="document.title=1"> & <b>jam</b>';
    await openAs(page, account, DAY_PATH);

    await account.push([buildEntry({}, { name })]);

    await expect(page.getByText(name, { exact: true })).toBeVisible();
  });

  test('pages load only from the server and break no content policy', async ({
    page,
    account,
    server,
  }) => {
    const origins = new Set<string>();
    const consoleErrors: string[] = [];
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    page.on('console', (message) => {
      if (message.type() === 'error') consoleErrors.push(message.text());
    });
    await account.push([buildEntry(), buildGoal('day', 20)]);

    await openAs(page, account, '/');
    await waitForLiveConnection(page);
    await page.goto(DAY_PATH);
    await waitForLiveConnection(page);

    expect([...origins]).toEqual([server.baseUrl]);
    expect(consoleErrors).toEqual([]);
  });

  test('the dark theme prints dark text without controls', async ({ page, account }) => {
    await account.push([buildEntry()]);
    await openAs(page, account, DAY_PATH);

    await page.emulateMedia({ media: 'print', colorScheme: 'dark' });

    await expect(page.locator('.hero-number')).toHaveCSS('color', 'rgb(28, 42, 30)');
    await expect(page.getByRole('button')).toHaveCount(0);
  });
});

test.describe('live updates', () => {
  test('an entry appears when the phone syncs', async ({ page, account }) => {
    await openAs(page, account, DAY_PATH);
    await waitForLiveConnection(page);

    await account.push([buildEntry()]);

    await expect(page.getByRole('region', { name: 'Day total' })).toContainText('25.1 g carbs');
  });

  test('units and headline follow the account', async ({ page, account }) => {
    await account.push([buildEntry()]);
    await openAs(page, account, DAY_PATH);

    await account.push(US_NET_SETTINGS);

    await expect(page.getByRole('region', { name: 'Day total' })).toContainText('20.7 g net carbs');
    await expect(page.getByText('1 medium · 6.4 oz')).toBeVisible();
  });

  test('a refresh keeps the keyboard focus', async ({ page, account }) => {
    await openAs(page, account, DAY_PATH);
    await page.getByRole('link', { name: 'Next day' }).focus();

    await account.push([buildEntry()]);

    await expect(page.getByText('Apple')).toBeVisible();
    await expect(page.getByRole('link', { name: 'Next day' })).toBeFocused();
  });

  test('a change made while disconnected appears on reconnection', async ({ page, account }) => {
    const unconnectedSockets: WebSocketRoute[] = [];
    await page.routeWebSocket('**/sync/live', (socket) => {
      if (unconnectedSockets.length === 0) unconnectedSockets.push(socket);
      else socket.connectToServer();
    });
    await openAs(page, account, DAY_PATH);
    await expect.poll(() => unconnectedSockets.length).toBe(1);
    await account.push([buildEntry()]);

    await unconnectedSockets[0]?.close();

    await expect(page.getByText('Apple')).toBeVisible();
  });

  test('an open page leaves the diary when the account is deleted', async ({ page, account }) => {
    await openAs(page, account, DAY_PATH);
    await waitForLiveConnection(page);

    await account.post('/account/delete', { password: account.password });

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
