import { expect, type Page } from '@playwright/test';

import { buildEntry } from '@dev/sync/sampleChanges';

import { getByLabel, PREVIEW_DATE } from './support/preview';
import {
  createCredentials,
  expectHeading,
  openSyncSection,
  seedEntries,
  signInFromSettings,
  submitCredentials,
  tap,
  test,
  type Credentials,
} from './syncFixtures';
import { submitSignIn, type TestAccount } from './webViewFixtures';

async function signInAndOpenToday(phone: Page, credentials: Credentials) {
  await signInFromSettings(phone, credentials);
  await expectHeading(phone, 'Up to date');
  await tap(phone, 'Back', 'Today tab');
}

/** Opens Today on two phones that share one entry. */
async function openPhonesWithApple(openPhone: () => Promise<Page>, account: TestAccount) {
  await account.push([buildEntry({ date: PREVIEW_DATE })]);
  const phones = [await openPhone(), await openPhone()] as const;
  for (const phone of phones) {
    await signInAndOpenToday(phone, account);
    await expect(getByLabel(phone, /^Apple, /)).toBeVisible();
  }
  return phones;
}

async function deleteEntry(phone: Page, name: RegExp) {
  await tap(phone, name, 'Delete');
  await expect(phone.getByText(/^Deleted /)).toBeVisible();
}

test('acceptance 10: after a purchase and sign-in, an entry appears on a second device and online', async ({
  openPhone,
  page: webView,
}) => {
  const credentials = createCredentials();
  const phoneA = await openPhone({ seed: seedEntries('Oatmeal') });
  await openSyncSection(phoneA);
  await expect(getByLabel(phoneA, 'Buy')).toBeVisible();
  await expect(getByLabel(phoneA, 'Sync now')).toBeHidden();

  await tap(phoneA, 'Buy', 'New account');
  await submitCredentials(phoneA, 'Create account', credentials);
  await expectHeading(phoneA, 'Up to date');
  await expect(getByLabel(phoneA, 'Sync now')).toBeVisible();

  const phoneB = await openPhone();
  await signInAndOpenToday(phoneB, credentials);
  await expect(getByLabel(phoneB, /^Oatmeal, /)).toBeVisible();

  await webView.goto(`/day/${PREVIEW_DATE}`);
  await submitSignIn(webView, credentials.email, credentials.password);
  await expect(webView.getByText('Oatmeal')).toBeVisible();
});

test('acceptance 11: an entry deleted on device A disappears on device B', async ({
  openPhone,
  account,
}) => {
  const [phoneA, phoneB] = await openPhonesWithApple(openPhone, account);

  await deleteEntry(phoneA, /^Apple, /);
  await expect(getByLabel(phoneB, /^Apple, /)).toBeHidden();
});

test('acceptance 12: offline it waits for a connection, and then syncs without an action', async ({
  openPhone,
  account,
}) => {
  const [phoneA, phoneB] = await openPhonesWithApple(openPhone, account);

  await phoneA.context().setOffline(true);
  await deleteEntry(phoneA, /^Apple, /);
  await openSyncSection(phoneA);
  await expectHeading(phoneA, 'Waiting for connection');
  await expect(getByLabel(phoneB, /^Apple, /)).toBeVisible();

  await phoneA.context().setOffline(false);
  await expectHeading(phoneA, 'Up to date');
  await expect(getByLabel(phoneB, /^Apple, /)).toBeHidden();
});

test('a restore on first launch lands on Today, and the session survives a restart', async ({
  openPhone,
  account,
}) => {
  await account.push([buildEntry({ date: PREVIEW_DATE })]);
  const phone = await openPhone({ isFirstLaunch: true });
  await tap(phone, 'Restore from backup');
  await submitCredentials(phone, 'Sign in', account);
  await expect(getByLabel(phone, /^Apple, /)).toBeVisible();

  await phone.goto('/');
  await account.push([buildEntry({ date: PREVIEW_DATE }, { name: 'Pear' })]);
  await expect(getByLabel(phone, /^Pear, /)).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({
  openPhone,
  account,
  server,
}) => {
  const phone = await openPhone({ path: '/sync' });
  await tap(phone, /^Sign in, /, 'Forgot password?');
  await getByLabel(phone, 'E-mail').fill(account.email);
  await tap(phone, 'Send code');
  await expectHeading(phone, 'Check your e-mail');

  const mail = (await server.collectMail()).find(({ recipient }) => recipient === account.email);
  await getByLabel(phone, 'Code').fill(/\d{4}[ -]?\d{4}/.exec(mail!.body)![0]);
  await getByLabel(phone, 'New password').fill('a new password');
  await tap(phone, 'Set new password');
  await expectHeading(phone, 'Up to date');
});
