import { expect, type Page, type Route } from '@playwright/test';

import { buildEntry } from '@dev/sync/sampleChanges';

import { captureScreen } from './support/captureScreen';
import { getByLabel } from './support/preview';
import {
  createCredentials,
  expectHeading,
  openSyncSection,
  seedEntries,
  signInFromSettings,
  submitCredentials,
  tap,
  test,
} from './syncFixtures';

const SYNC_ROUTE = /127\.0\.0\.1:\d+\/sync$/;
const EXPORT_ROUTE = /\/sync\/export/;

function failRequest(route: Route) {
  return route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } });
}

async function captureHeading(page: Page, heading: string, name: string) {
  await expectHeading(page, heading);
  await captureScreen(page, name);
}

async function captureText(page: Page, text: RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('purchase', async ({ openPhone }) => {
  const phone = await openPhone({ path: '/sync', billingBehavior: 'hang' });
  await captureScreen(phone, 'sync-not-purchased');
  await tap(phone, 'Buy');
  await captureScreen(phone, 'sync-purchasing');

  const refusedPhone = await openPhone({ path: '/sync', billingBehavior: 'refuse' });
  await tap(refusedPhone, 'Buy');
  await captureText(refusedPhone, /^The purchase wasn’t/, 'sync-purchase-error');

  await captureScreen(await openPhone({ path: '/sync', serverUrl: null }), 'sync-unavailable');
});

test('sign-in and password reset', async ({ openPhone, account }) => {
  const phone = await openPhone({ path: '/sync' });
  await tap(phone, /^Sign in, /);
  await captureHeading(phone, 'Account', 'sync-sign-in');
  await tap(phone, 'Back', 'Buy');
  await captureHeading(phone, 'Sign in to sync', 'sync-signed-out');
  await submitCredentials(phone, 'Sign in', createCredentials());
  await captureText(phone, /is not correct/, 'sync-sign-in-error');
  await tap(phone, 'New account');
  await submitCredentials(phone, 'Create account', { email: 'sam@example', password: 'short' });
  await captureText(phone, /^Use at least/, 'sync-sign-up-errors');

  await tap(phone, 'Existing account', 'Forgot password?');
  await getByLabel(phone, 'E-mail').fill(account.email);
  await captureScreen(phone, 'sync-reset-request');
  await tap(phone, 'Send code');
  await captureHeading(phone, 'Check your e-mail', 'sync-reset-confirm');
});

test('signed in', async ({ openPhone, account }) => {
  const phone = await openPhone({ seed: seedEntries(...Array(3).fill('Apple')) });
  await signInFromSettings(phone, account);
  await captureHeading(phone, 'Up to date', 'sync-up-to-date');
  await tap(phone, 'Back');
  await getByLabel(phone, /^Up to date, /).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'sync-settings-row');
  await openSyncSection(phone);

  await phone.context().setOffline(true);
  await captureHeading(phone, 'Waiting for connection', 'sync-offline');
  await phone.route(SYNC_ROUTE, failRequest);
  await phone.context().setOffline(false);
  await captureHeading(phone, 'Server trouble', 'sync-server-trouble');
  await phone.unrouteAll();

  await tap(phone, 'Delete account');
  await captureHeading(phone, 'Delete account', 'sync-delete-account');
  await account.post('/account/delete', { password: account.password });
  await captureHeading(phone, 'Sign in again', 'sync-session-ended');
});

test('a large upload', async ({ openPhone, account }) => {
  const phone = await openPhone({
    seed: (store) => {
      seedEntries(...Array(1400).fill('Apple'))(store);
      store.db.run("UPDATE entries SET date = '2026-01-01'");
    },
  });
  let requestCount = 0;
  await phone.route(SYNC_ROUTE, (route) => (++requestCount === 1 ? route.continue() : undefined));
  await signInFromSettings(phone, account);
  await captureText(phone, /^Sent 500 of 1,400/, 'sync-syncing');
});

test('a refused record', async ({ openPhone, account }) => {
  const phone = await openPhone({
    seed: (store) => {
      seedEntries('Chicken and vegetable stir-fry with brown rice', 'Apple')(store);
      store.db.run('UPDATE entries SET quantity = 9999');
    },
  });
  await signInFromSettings(phone, account);
  await captureHeading(phone, '2 items didn’t sync', 'sync-refused');
});

test('a refused record that was deleted', async ({ openPhone, account }) => {
  const phone = await openPhone({
    seed: (store) => {
      seedEntries('Apple')(store);
      store.db.run('UPDATE entries SET quantity = 9999, deleted = 1');
    },
  });
  await signInFromSettings(phone, account);
  await captureHeading(phone, '1 item didn’t sync', 'sync-refused-deleted');
});

test('a diary from an OS backup', async ({ openPhone }) => {
  const phone = await openPhone({
    path: '/sync',
    seed: (store) => {
      store.db.run("INSERT INTO sync_state (account_id, cursor) VALUES ('account', 1)");
    },
  });
  await captureHeading(phone, 'Sign in again', 'sync-after-os-backup');
});

test('restore', async ({ openPhone, account }) => {
  await account.push(Array.from({ length: 412 }, () => buildEntry({ date: '2026-01-01' })));
  const phone = await openPhone({
    path: '/sync/restore',
    seed: seedEntries('Pear', 'Plum', 'Fig'),
  });
  await captureHeading(phone, 'Bring your diary back', 'restore-sign-in');
  await phone.route(EXPORT_ROUTE, failRequest);
  await submitCredentials(phone, 'Sign in', account);
  await captureHeading(phone, 'Server trouble', 'restore-failed');
  await phone.unrouteAll();
  await captureHeading(phone, 'Merge or replace?', 'restore-choice');
  await tap(phone, 'Replace');
  await captureHeading(phone, 'Diary restored', 'restore-done');
});

test('restore on first launch', async ({ openPhone, account }) => {
  const phone = await openPhone({ isFirstLaunch: true });
  await phone.route(EXPORT_ROUTE, () => undefined);
  await tap(phone, 'Restore from backup');
  await submitCredentials(phone, 'Sign in', account);
  await captureHeading(phone, 'Getting your backup', 'restore-downloading');
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await captureHeading(phone, 'No backup yet', 'restore-empty');
});
