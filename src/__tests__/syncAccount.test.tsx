import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setEntriesDeleted } from '@/db/repositories/entries';
import { saveAccountLink } from '@/db/repositories/syncQueue';
import { BILLING_TIMEOUT_MS } from '@/sync/entitlement';
import { FakeServer } from '@dev/sync/FakeServer';
import { addNamedEntries, createAccount, TEST_EMAIL, TEST_PASSWORD } from '@dev/sync/TestDevice';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import {
  openSyncSection,
  renderSyncApp,
  signInFromSettings,
  submitCredentials,
  SYNC_DURATION_MS,
  type SyncTestApp,
} from '@dev/testing/syncActions';
import { press, typeText } from '@dev/testing/userActions';

let server: FakeServer;
let app: SyncTestApp;

beforeEach(() => {
  server = new FakeServer();
  createAccount(server);
});

function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

test('a build without a server explains that in the Sync section', async () => {
  await renderApp({ services: { sync: null } });
  await openSyncSection();

  expectText('Sync isn’t available');
});

test('a refused record is listed by name', async () => {
  const name = 'Very long name '.repeat(30).trim();
  await renderSyncApp(server, { seed: (writer) => addNamedEntries(writer, name, 'Apple') });
  await signInFromSettings();

  expectText('1 item didn’t sync');
  expectText(name);
});

test('a refused record that was deleted can be cleared', async () => {
  await renderSyncApp(server, {
    seed: (writer) => setEntriesDeleted(writer, addNamedEntries(writer, 'x'.repeat(301)), true),
  });
  await signInFromSettings();
  expect(screen.queryByText(/Edit it/)).toBeNull();

  await press('Clear 1 deleted item');
  await advanceTime(SYNC_DURATION_MS);
  expectText('Up to date');
});

test('a diary from an OS backup asks for sign-in instead of a purchase', async () => {
  await renderSyncApp(server, {
    seed: (writer) => saveAccountLink(writer, { accountId: 'account', cursor: 1 }),
  });
  await press('Settings tab');
  await press('Sign in again, To keep syncing this diary');

  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Buy')).toBeNull();
});

describe('Buy', () => {
  beforeEach(async () => {
    app = await renderSyncApp(server);
    await openSyncSection();
  });

  test.each([
    ['fail', /^Couldn’t reach the store/],
    ['hang', /^The store isn’t answering/],
    ['refuse', /^The purchase wasn’t completed/],
  ] as const)('shows an error and stays when the store is set to %s', async (behavior, message) => {
    app.sync.billing.behavior = behavior;
    await press('Buy');
    await advanceTime(BILLING_TIMEOUT_MS);

    expectText(message);
    expect(screen.getByLabelText('Buy')).toBeEnabled();
    expect(screen.queryByLabelText('Sync now')).toBeNull();
  });

  test('Restore purchase says what to do when there is none', async () => {
    await press('Restore purchase');

    expectText(/^No purchase was found on this phone/);
  });
});

describe('the sign-in form', () => {
  beforeEach(async () => {
    app = await renderSyncApp(server);
    await openSyncSection();
    await press(/^Sign in, /);
  });

  test('accepts an address with spaces and capitals', async () => {
    await submitCredentials('Sign in', ' Sam@Example.com ');

    expectText('Up to date');
    expectText(TEST_EMAIL);
  });

  test.each([
    ['sam@example,com', TEST_PASSWORD, 'Enter an address like name@example.com.'],
    ['', TEST_PASSWORD, 'Enter your e-mail address.'],
    [TEST_EMAIL, '', 'Enter your password.'],
    [TEST_EMAIL, 'wrong password', 'The e-mail address or password is not correct.'],
  ])('explains "%s" with the password "%s"', async (email, password, message) => {
    await submitCredentials('Sign in', email, password);

    expectText(message);
  });

  test.each([
    ['new@example.com', 'short', 'Use at least 8 characters.'],
    [TEST_EMAIL, TEST_PASSWORD, 'An account with this e-mail address already exists.'],
  ])('explains a sign-up as "%s" with the password "%s"', async (email, password, message) => {
    await press('New account');
    await submitCredentials('Create account', email, password);

    expectText(message);
  });

  test('keeps its input offline, and succeeds on the next try', async () => {
    app.sync.network.setOnline(false);
    await submitCredentials('Sign in');
    expectText(/^Couldn’t reach Crumbtrail/);

    app.sync.network.setOnline(true);
    await press('Sign in');
    await advanceTime(SYNC_DURATION_MS);
    expectText('Up to date');
  });

  test('a new account without a purchase sees Buy', async () => {
    await press('New account');
    await submitCredentials('Create account', 'new@example.com');

    expect(screen.getByLabelText('Buy')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sync now')).toBeNull();
  });

  describe('Forgot password', () => {
    async function submitReset(code: string) {
      await typeText('Code', code);
      await typeText('New password', 'a new password');
      await press('Set new password');
      await advanceTime(SYNC_DURATION_MS);
    }

    beforeEach(async () => {
      await typeText('E-mail', TEST_EMAIL);
      await press('Forgot password?');
      await press('Send code');
    });

    test('signs in with a code that was typed with a space', async () => {
      await submitReset(server.getResetCode(TEST_EMAIL)!.replace(/^\d{4}/, '$& '));

      expectText('Up to date');
    });

    test('explains a wrong code', async () => {
      await submitReset('00000000');

      expectText(/^That code is wrong or has expired/);
    });
  });
});

describe('while signed in', () => {
  beforeEach(async () => {
    app = await renderSyncApp(server, { seed: (writer) => addNamedEntries(writer, 'Apple') });
    await signInFromSettings();
  });

  test('Settings shows the status after a restart', async () => {
    await app.restart();
    await press('Settings tab');

    expect(screen.getByLabelText(/^Up to date, Last synced: Today, 8:30/)).toBeOnTheScreen();
  });

  test('the web view opens at the server’s address', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await press('View your diary online, diary.example.com');

    expect(Linking.openURL).toHaveBeenCalledWith('https://diary.example.com');
  });

  test('a 5xx reads as server trouble', async () => {
    app.sync.network.getFault = () => ({ status: 500 });
    await press('Sync now');

    expectText('Server trouble');
  });

  test('an ended session asks for the password of the same address', async () => {
    await act(async () => server.endAllSessions());
    await advanceTime();

    expectText('Sign in again');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAIL);
  });

  test('a revoked add-on leads to Buy', async () => {
    await act(async () => server.setSyncAddOn(TEST_EMAIL, false));
    await advanceTime();

    expect(screen.getByLabelText('Buy')).toBeOnTheScreen();
  });

  test('Sign out keeps the diary', async () => {
    await press('Sign out');
    expectText('Sign in to sync');

    await press('Back');
    await press('Today tab');
    expect(screen.getByLabelText(/^Apple, /)).toBeOnTheScreen();
  });

  test.each([
    [TEST_PASSWORD, /^Account deleted/, 0],
    ['wrong password', 'That password is not correct.', 1],
  ])('Delete account with "%s" says %s', async (password, message, expectedRecordCount) => {
    await press('Delete account');
    await typeText('Password', password);
    await press('Delete my account');

    expectText(message);
    expect(server.listRecords(TEST_EMAIL)).toHaveLength(expectedRecordCount);
  });
});
