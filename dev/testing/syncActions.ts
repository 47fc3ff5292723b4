import { act } from '@testing-library/react-native';

import { createFakeSyncServices, type FakeSyncServices } from '@dev/sync/createFakeSyncServices';
import type { FakeServer } from '@dev/sync/FakeServer';
import { TEST_EMAIL, TEST_PASSWORD, TestDevice } from '@dev/sync/TestDevice';

import { advanceTime, renderApp, type RenderOptions, type TestApp } from './renderApp';
import { press, typeText } from './userActions';

/** Long enough for a debounced write to reach the server and the other devices. */
export const SYNC_DURATION_MS = 1100;

export interface SyncTestApp extends TestApp {
  sync: FakeSyncServices;
}

export async function renderSyncApp(
  server: FakeServer,
  options: RenderOptions = {},
): Promise<SyncTestApp> {
  const sync = createFakeSyncServices(server);
  return { ...(await renderApp({ ...options, services: { ...options.services, sync } })), sync };
}

export async function openSyncSection(): Promise<void> {
  await press('Settings tab');
  await press(/^(Sync and backup|Up to date|Waiting for connection), /);
}

export async function submitCredentials(
  buttonLabel: string,
  email = TEST_EMAIL,
  password = TEST_PASSWORD,
): Promise<void> {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await press(buttonLabel);
  await advanceTime(SYNC_DURATION_MS);
}

/** Opens the Sync section and signs in to an existing account, without a purchase on this phone. */
export async function signInFromSettings(): Promise<void> {
  await openSyncSection();
  await press(/^Sign in, /);
  await submitCredentials('Sign in');
}

/** Opens a second phone without screens, and syncs one entry per name from it. */
export async function openOtherDevice(
  server: FakeServer,
  ...entryNames: string[]
): Promise<TestDevice> {
  const device = await act(() => TestDevice.openSignedIn(server));
  entryNames.forEach((name) => device.logEntry(name));
  await advanceTime(SYNC_DURATION_MS);
  return device;
}
