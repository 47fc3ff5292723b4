import { act, fireEvent, screen } from '@testing-library/react-native';

import { setEntriesDeleted } from '@/db/repositories/entries';
import { FakeServer } from '@dev/sync/FakeServer';
import { addNamedEntries, createAccount, TEST_EMAIL } from '@dev/sync/TestDevice';
import { advanceTime } from '@dev/testing/renderApp';
import {
  openOtherDevice,
  openSyncSection,
  renderSyncApp,
  signInFromSettings,
  submitCredentials,
  SYNC_DURATION_MS,
} from '@dev/testing/syncActions';
import { press, setAppState } from '@dev/testing/userActions';

async function openToday() {
  await press('Back');
  await press('Today tab');
}

async function deleteEntry(name: RegExp) {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(SYNC_DURATION_MS);
}

async function renderSyncedApp() {
  const server = new FakeServer();
  createAccount(server);
  const app = await renderSyncApp(server, { seed: (writer) => addNamedEntries(writer, 'Apple') });
  await signInFromSettings();
  return { server, app };
}

test('acceptance 10: without a purchase, Buy is shown and Sync now is hidden', async () => {
  const app = await renderSyncApp(new FakeServer());
  await openSyncSection();

  expect(screen.getByLabelText('Buy')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Sync now')).toBeNull();
  expect(app.sync.network.requests).toEqual([]);
});

test('acceptance 10: after a purchase and sign-in, entries appear on a second device', async () => {
  const server = new FakeServer();
  await renderSyncApp(server, { seed: (writer) => addNamedEntries(writer, 'Apple') });
  await openSyncSection();
  await press('Buy');
  await press('New account');
  await submitCredentials('Create account');
  expect(screen.getByLabelText('Sync now')).toBeOnTheScreen();
  screen.unmount();

  await renderSyncApp(server);
  await signInFromSettings();
  await openToday();
  expect(screen.getByLabelText(/^Apple, /)).toBeOnTheScreen();
});

test('acceptance 11: an entry deleted on this device disappears on the other', async () => {
  const { server } = await renderSyncedApp();
  const otherDevice = await openOtherDevice(server);
  expect(otherDevice.listEntryNames()).toEqual(['Apple']);

  await openToday();
  await deleteEntry(/^Apple, /);
  expect(otherDevice.listEntryNames()).toEqual([]);
});

test('acceptance 11: an entry deleted on the other device disappears from Today', async () => {
  const { server } = await renderSyncedApp();
  const otherDevice = await openOtherDevice(server);
  await openToday();
  expect(screen.getByLabelText(/^Apple, /)).toBeOnTheScreen();

  const ids = otherDevice.listRecords().map((record) => record.id);
  otherDevice.store.write((writer) => setEntriesDeleted(writer, ids, true));
  await advanceTime(SYNC_DURATION_MS);
  expect(screen.queryByLabelText(/^Apple, /)).toBeNull();
});

test('acceptance 12: offline it waits for a connection, and then syncs without an action', async () => {
  const { server, app } = await renderSyncedApp();
  await act(async () => app.sync.network.setOnline(false));
  await openToday();
  await deleteEntry(/^Apple, /);
  await openSyncSection();
  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  expect(screen.getByText(/^1 change is safe on this phone/)).toBeOnTheScreen();

  await act(async () => app.sync.network.setOnline(true));
  await advanceTime();
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(server.listRecords(TEST_EMAIL)).toMatchObject([{ deleted: true }]);
});

test('returning to the foreground shows what another device logged meanwhile', async () => {
  const { server } = await renderSyncedApp();
  await openToday();
  await setAppState('background');
  await openOtherDevice(server, 'Pear');
  expect(screen.queryByLabelText(/^Pear, /)).toBeNull();

  await setAppState('active');
  expect(screen.getByLabelText(/^Pear, /)).toBeOnTheScreen();
});
