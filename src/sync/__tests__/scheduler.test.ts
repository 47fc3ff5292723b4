import { REQUEST_TIMEOUT_MS } from '@/api/client';
import type { FakeServer } from '@dev/sync/FakeServer';
import { setUpFakeServer } from '@dev/sync/setUpFakeServer';
import { TEST_EMAIL, TestDevice, waitForSync } from '@dev/sync/TestDevice';

import { WRITE_DEBOUNCE_MS } from '../scheduler';
import { getRetryDelay, MAX_RETRY_DELAY_MS } from '../timing';

let server: FakeServer;
let phone: TestDevice;

beforeEach(async () => {
  server = setUpFakeServer();
  phone = await TestDevice.openSignedIn(server);
  phone.services.network.requests.length = 0;
});

afterEach(() => jest.restoreAllMocks());

test('writes within the debounce interval share one request', async () => {
  phone.logEntry('Apple');
  await jest.advanceTimersByTimeAsync(WRITE_DEBOUNCE_MS - 1);
  phone.logEntry('Pear');
  await waitForSync();

  expect(phone.services.network.requests).toHaveLength(1);
  expect(server.listRecords(TEST_EMAIL)).toHaveLength(2);
});

test('triggers during a sync wait for it and share one more', async () => {
  phone.services.network.getLatencyMs = () => 400;
  for (let index = 0; index < 5; index += 1) void phone.engine.syncNow();
  await jest.advanceTimersByTimeAsync(399);
  expect(phone.services.network.requests).toHaveLength(1);

  await waitForSync();
  expect(phone.services.network.requests).toHaveLength(2);
});

test('a request times out after 15 s', async () => {
  phone.services.network.getFault = () => 'lostRequest';
  void phone.engine.syncNow();
  await jest.advanceTimersByTimeAsync(14_999);
  expect(phone.getStatus()).toBe('syncing');

  await jest.advanceTimersByTimeAsync(1);
  expect(phone.getStatus()).toBe('waitingForConnection');
});

test('a lost response is retried without a duplicate', async () => {
  phone.services.network.getFault = () => 'lostResponse';
  phone.logEntry('Apple');
  await waitForSync();
  phone.services.network.getFault = () => undefined;
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 2000);

  expect(phone.getStatus()).toBe('upToDate');
  expect(server.listRecords(TEST_EMAIL)).toHaveLength(1);
});

test('a 5xx is retried at doubling intervals', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startTime = Date.now();
  const requestTimes: number[] = [];
  phone.services.network.getFault = () => {
    requestTimes.push(Date.now() - startTime);
    return { status: 503 };
  };
  void phone.engine.syncNow();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(requestTimes).toEqual([0, 2000, 6000, 14_000]);
  expect(phone.getStatus()).toBe('serverTrouble');
});

test('the retry delay is capped and jittered', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

  expect([getRetryDelay(5000), getRetryDelay(5000)]).toEqual([
    MAX_RETRY_DELAY_MS / 2,
    MAX_RETRY_DELAY_MS,
  ]);
});

test.each([
  ['a 200 that is a web page', { status: 200, body: '<html>Wi-Fi login</html>' }],
  ['a 200 that is JSON but not a page', { status: 200, body: { ok: true } }],
  ['a 200 that is null', { status: 200, body: null }],
  ["a proxy's 401", { status: 401, body: '<html>Sign in to the proxy</html>' }],
  ["a firewall's 403", { status: 403, body: '<html>Blocked</html>' }],
])('%s is server trouble', async (_, response) => {
  phone.services.network.getFault = () => response;
  phone.logEntry('Apple');
  await waitForSync();

  expect(phone.getStatus()).toBe('serverTrouble');
});

test('the queue survives a restart and uploads on start', async () => {
  phone.logEntry('Apple');
  await phone.restart();
  await jest.advanceTimersByTimeAsync(1);

  expect(server.listRecords(TEST_EMAIL)).toHaveLength(1);
});

test('going to the background sends a debounced write at once', async () => {
  phone.logEntry('Apple');
  phone.engine.setForeground(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(server.listRecords(TEST_EMAIL)).toHaveLength(1);
});

test('the socket is closed in the background', () => {
  expect(phone.services.network.getOpenSocketCount()).toBe(1);
  phone.engine.setForeground(false);

  expect(phone.services.network.getOpenSocketCount()).toBe(0);
});

test('changes made during the background arrive in the foreground', async () => {
  phone.engine.setForeground(false);
  (await TestDevice.openSignedIn(server)).logEntry('Apple');
  await waitForSync();
  expect(phone.listEntryNames()).toEqual([]);

  phone.engine.setForeground(true);
  await waitForSync();
  expect(phone.listEntryNames()).toEqual(['Apple']);
});

test('live updates resume after the connection was lost', async () => {
  phone.services.network.setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);
  phone.services.network.setOnline(true);
  (await TestDevice.openSignedIn(server)).logEntry('Apple');
  await waitForSync();

  expect(phone.listEntryNames()).toEqual(['Apple']);
  expect(phone.services.network.getOpenSocketCount()).toBe(1);
});
