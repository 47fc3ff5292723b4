import { REQUEST_TIMEOUT_MS } from '@/api/client';
import type { FakeServer } from '@dev/sync/FakeServer';
import { setUpFakeServer } from '@dev/sync/setUpFakeServer';
import {
  addNamedEntries,
  TEST_EMAIL,
  TEST_PASSWORD,
  TestDevice,
  waitForSync,
} from '@dev/sync/TestDevice';

import { MAX_BATCH_SIZE } from '../savedState';

const ENTRY_COUNT = 600;
/** Transfers about 120 entries before the timeout. */
const SLOW_BYTES_PER_SECOND = 4000;
const TEN_MINUTES_MS = 600_000;

let server: FakeServer;
let phone: TestDevice;

beforeEach(async () => {
  server = setUpFakeServer();
  phone = await TestDevice.openSignedIn(server);
});

function logEntries() {
  phone.store.write((writer) => addNamedEntries(writer, ...Array(ENTRY_COUNT).fill('Apple')));
}

function getBatchSize() {
  return phone.engine.state.getState().batchSize;
}

async function timeOutOneRequest() {
  phone.services.network.getFault = () => 'lostRequest';
  void phone.engine.syncNow();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
}

describe('on a link too slow for a full batch', () => {
  test('a large queue uploads', async () => {
    phone.services.network.bytesPerSecond = SLOW_BYTES_PER_SECOND;
    logEntries();
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(phone.getStatus()).toBe('upToDate');
    expect(server.listRecords(TEST_EMAIL)).toHaveLength(ENTRY_COUNT);
  });

  test("another device's changes download", async () => {
    const tablet = await TestDevice.openSignedIn(server);
    tablet.services.network.bytesPerSecond = SLOW_BYTES_PER_SECOND;
    logEntries();
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(tablet.listEntryNames()).toHaveLength(ENTRY_COUNT);
  });

  test('a backup downloads', async () => {
    logEntries();
    await waitForSync();
    const tablet = await TestDevice.open(server);
    tablet.services.network.bytesPerSecond = SLOW_BYTES_PER_SECOND;
    void tablet.engine.signIn('signIn', { email: TEST_EMAIL, password: TEST_PASSWORD });
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(tablet.listEntryNames()).toHaveLength(ENTRY_COUNT);
  });
});

test('the batch size that a timeout halved survives a restart', async () => {
  await timeOutOneRequest();
  await phone.restart();

  expect(getBatchSize()).toBe(MAX_BATCH_SIZE / 2);
});

test('successful requests restore the batch size', async () => {
  await timeOutOneRequest();
  phone.services.network.getFault = () => undefined;
  for (let index = 0; index < 4; index += 1) await phone.engine.syncNow();

  expect(getBatchSize()).toBe(MAX_BATCH_SIZE);
});

test('a failure that is not a timeout keeps the batch size', async () => {
  phone.services.network.setOnline(false);
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(getBatchSize()).toBe(MAX_BATCH_SIZE);
});
