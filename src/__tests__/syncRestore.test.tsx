import { screen } from '@testing-library/react-native';

import { listDayEntries } from '@/db/repositories/entries';
import { useDeviceSettings } from '@/stores/deviceSettings';
import { FakeServer } from '@dev/sync/FakeServer';
import { addNamedEntries, createAccount, OTHER_EMAIL, TEST_EMAIL } from '@dev/sync/TestDevice';
import { advanceTime, TEST_DATE } from '@dev/testing/renderApp';
import {
  openOtherDevice,
  renderSyncApp,
  signInFromSettings,
  submitCredentials,
  SYNC_DURATION_MS,
  type SyncTestApp,
} from '@dev/testing/syncActions';
import { press } from '@dev/testing/userActions';

let server: FakeServer;
let app: SyncTestApp;

beforeEach(() => {
  server = new FakeServer();
  createAccount(server);
});

function listEntryNames() {
  return listDayEntries(app.db, TEST_DATE)
    .map((entry) => entry.foodSnapshot.name)
    .sort();
}

async function pressAndSync(label: string | RegExp) {
  await press(label);
  await advanceTime(SYNC_DURATION_MS);
}

describe('on first launch', () => {
  beforeEach(async () => {
    app = await renderSyncApp(server, { isFirstLaunch: true });
    await press('Restore from backup');
  });

  test('a restore completes onboarding and lands on Today', async () => {
    await openOtherDevice(server, 'Apple');
    await submitCredentials('Sign in');

    expect(screen.getByLabelText(/^Apple, /)).toBeOnTheScreen();
    expect(useDeviceSettings.getState().hasCompletedOnboarding).toBe(true);
  });

  test('an account without a backup says so and returns to the plans', async () => {
    await submitCredentials('Sign in');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();

    await press('Done');
    expect(screen.getByLabelText('Start my diary')).toBeOnTheScreen();
  });

  test('after an account without a backup, another account can be tried', async () => {
    createAccount(server, OTHER_EMAIL);
    await openOtherDevice(server, 'Apple');
    await submitCredentials('Sign in', OTHER_EMAIL);
    await press('Try another account');
    await submitCredentials('Sign in');

    expect(screen.getByLabelText(/^Apple, /)).toBeOnTheScreen();
  });

  test('a failed download is shown, and continues by itself', async () => {
    await openOtherDevice(server, 'Apple');
    app.sync.network.getFault = ({ route }) =>
      route === 'GET /sync/export' ? { status: 503 } : undefined;
    await submitCredentials('Sign in');
    expect(screen.getByText('Server trouble')).toBeOnTheScreen();

    app.sync.network.getFault = () => undefined;
    await advanceTime(10_000);
    expect(screen.getByLabelText(/^Apple, /)).toBeOnTheScreen();
  });
});

describe('with a diary on both sides', () => {
  beforeEach(async () => {
    app = await renderSyncApp(server, {
      seed: (writer) => addNamedEntries(writer, 'Pear', 'Plum'),
    });
    await openOtherDevice(server, 'Apple');
    await signInFromSettings();
  });

  test('the prompt says how many entries Replace removes', () => {
    expect(screen.getByText(/Removes 2 entries from this phone/)).toBeOnTheScreen();
    expect(server.listRecords(TEST_EMAIL)).toHaveLength(1);
  });

  test.each([
    ['Merge', ['Apple', 'Pear', 'Plum']],
    ['Replace', ['Apple']],
  ])('%s leaves %j', async (label, expectedNames) => {
    await pressAndSync(label);

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(listEntryNames()).toEqual(expectedNames);
  });

  test('Replace does nothing unless it is confirmed', async () => {
    jest.mocked(app.services.confirm).mockResolvedValue(false);
    await pressAndSync('Replace');

    expect(listEntryNames()).toEqual(['Pear', 'Plum']);
  });

  test('a failed Replace is shown and keeps the diary', async () => {
    const connection = await app.services.openUserConnection();
    connection.run(
      "CREATE TRIGGER fail BEFORE INSERT ON sync_state BEGIN SELECT RAISE(ABORT, 'full'); END",
      [],
    );
    await pressAndSync('Replace');

    expect(screen.getByText(/your diary is as it was/)).toBeOnTheScreen();
    expect(listEntryNames()).toEqual(['Pear', 'Plum']);
  });

  test('Restore from backup asks again and reports its result', async () => {
    await pressAndSync('Merge');
    await pressAndSync(/^Restore from backup, /);
    await pressAndSync('Replace');

    expect(screen.getByText('Diary restored')).toBeOnTheScreen();
  });

  test('leaving Restore from backup unanswered resumes sync', async () => {
    await pressAndSync('Merge');
    await pressAndSync(/^Restore from backup, /);
    await pressAndSync('Back');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});
