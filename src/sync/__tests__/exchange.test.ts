import { saveCustomFood } from '@/db/repositories/customFoods';
import { addEntries, findEntry, saveEntry, setEntriesDeleted } from '@/db/repositories/entries';
import { addFavorite } from '@/db/repositories/favorites';
import { listGoalRecords, saveGoalSet } from '@/db/repositories/goals';
import { savePreset } from '@/db/repositories/presets';
import { saveSetting } from '@/db/repositories/settings';
import { getAccountLink } from '@/db/repositories/syncQueue';
import { EMPTY_GOAL_SET, getGoalSet } from '@/domain/goals';
import type { FakeServer } from '@dev/sync/FakeServer';
import { setUpFakeServer } from '@dev/sync/setUpFakeServer';
import { addNamedEntries, TEST_EMAIL, TestDevice, waitForSync } from '@dev/sync/TestDevice';
import { createTestAmount, createTestCustomFood } from '@dev/testing/fixtures';

import { MAX_BATCH_BYTES } from '../exchange';

const DATE = '2027-01-13';
const SLOT = { date: DATE, meal: 'breakfast', time: null } as const;
const DAY_MS = 86_400_000;
/** Above the API's maximum. */
const REFUSED_QUANTITY = 9000;

let server: FakeServer;
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  server = setUpFakeServer();
  phone = await TestDevice.openSignedIn(server);
  tablet = await TestDevice.openSignedIn(server);
});

function setQuantity(device: TestDevice, id: string, quantity: number) {
  device.store.write((writer) => saveEntry(writer, { ...findEntry(writer.db, id)!, quantity }));
}

function getQuantity(device: TestDevice, id: string) {
  return findEntry(device.store.db, id)?.quantity;
}

function setOnline(isOnline: boolean, ...devices: TestDevice[]) {
  devices.forEach((device) => device.services.network.setOnline(isOnline));
  return waitForSync();
}

test('all six record kinds arrive on another device unchanged', async () => {
  const amount = { ...createTestAmount('Crème brûlée 🍮', { carbs: 0.1 + 0.2 }), quantity: 1 / 3 };
  phone.store.write((writer) => {
    addEntries(writer, [amount], { ...SLOT, time: '08:05' });
    addFavorite(writer, 'fdc:1', amount.foodSnapshot);
    savePreset(writer, { name: 'Usual', items: [amount] });
    saveCustomFood(writer, createTestCustomFood('Bar', { carbs: 20, fiber: 5 }));
    saveGoalSet(writer, { ...EMPTY_GOAL_SET, lunch: { carbs: 45, netCarbs: 0 } }, DATE);
    saveSetting(writer, 'units', 'us');
  });
  const written = phone.listRecords();
  await waitForSync();

  expect(new Set(written.map((record) => record.kind)).size).toBe(6);
  expect(tablet.listRecords()).toEqual(written);
});

test('offline edits of the Breakfast goal and the Dinner goal on two devices both survive', async () => {
  const breakfast = { carbs: 30, netCarbs: 0 };
  const dinner = { carbs: 60, netCarbs: 0 };
  await setOnline(false, phone, tablet);
  phone.store.write((writer) => saveGoalSet(writer, { ...EMPTY_GOAL_SET, breakfast }, DATE));
  tablet.store.write((writer) => saveGoalSet(writer, { ...EMPTY_GOAL_SET, dinner }, DATE));
  await setOnline(true, phone, tablet);

  for (const device of [phone, tablet]) {
    expect(getGoalSet(listGoalRecords(device.store.db), DATE)).toMatchObject({ breakfast, dinner });
  }
});

test('the later of two offline edits wins although it uploads first', async () => {
  const id = phone.logEntry('Apple');
  await waitForSync();
  await setOnline(false, phone, tablet);
  setQuantity(phone, id, 2);
  await waitForSync();
  setQuantity(tablet, id, 3);
  await setOnline(true, tablet);
  await setOnline(true, phone);

  expect([getQuantity(phone, id), getQuantity(tablet, id)]).toEqual([3, 3]);
});

test('of two edits with the same updatedAt, the one that uploads first wins on both devices', async () => {
  const id = phone.logEntry('Apple');
  await waitForSync();
  await setOnline(false, phone, tablet);
  setQuantity(phone, id, 2);
  setQuantity(tablet, id, 3);
  await setOnline(true, tablet);
  await setOnline(true, phone);

  expect([getQuantity(phone, id), getQuantity(tablet, id)]).toEqual([3, 3]);
});

test('an edit wins over the version it saw from a clock that is a day ahead', async () => {
  phone.clockOffsetMs = DAY_MS;
  const id = phone.logEntry('Apple');
  await waitForSync();
  setQuantity(tablet, id, 3);
  await waitForSync();

  expect(getQuantity(phone, id)).toBe(3);
});

test('a record edited while its upload is in flight is uploaded again', async () => {
  phone.services.network.getLatencyMs = () => 500;
  const id = phone.logEntry('Apple');
  await waitForSync();
  setQuantity(phone, id, 2);
  await jest.advanceTimersByTimeAsync(5000);

  expect([getQuantity(phone, id), getQuantity(tablet, id)]).toEqual([2, 2]);
});

test('an undo after a synced delete brings the entry back everywhere', async () => {
  const id = phone.logEntry('Apple');
  phone.store.write((writer) => setEntriesDeleted(writer, [id], true));
  await waitForSync();
  phone.store.write((writer) => setEntriesDeleted(writer, [id], false));
  await waitForSync();

  expect(tablet.listEntryNames()).toEqual(['Apple']);
});

test('a queue of 1,200 changes uploads in batches of at most 500', async () => {
  phone.store.write((writer) => addNamedEntries(writer, ...Array(1200).fill('Apple')));
  await waitForSync();

  expect(phone.listUploads().map((batch) => batch.length)).toEqual([500, 500, 200]);
  expect(tablet.listEntryNames()).toHaveLength(1200);
});

test('a large upload reports its progress', async () => {
  phone.services.network.getLatencyMs = () => 80;
  phone.store.write((writer) => addNamedEntries(writer, ...Array(1200).fill('Apple')));
  await waitForSync();

  expect(phone.engine.state.getState().progress).toMatchObject({
    uploadedCount: 500,
    uploadTotal: 1200,
  });
});

test('a request holds at most 1 MB of UTF-8', async () => {
  const items = Array(100).fill(createTestAmount('食'.repeat(90), { carbs: 1 }));
  phone.store.write((writer) => {
    for (let index = 0; index < 20; index += 1) savePreset(writer, { name: 'Feast', items });
  });
  await waitForSync();

  const sizes = phone.services.network.requests.map((request) =>
    Buffer.byteLength(request.body ?? ''),
  );
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_BATCH_BYTES);
  expect(server.listRecords(TEST_EMAIL)).toHaveLength(20);
});

describe.each([
  ['422', 'x'.repeat(301)],
  ['413', 'x'.repeat(1_100_000)],
])('a record that is refused with %s', (_, refusedName) => {
  beforeEach(async () => {
    phone.store.write((writer) => addNamedEntries(writer, 'Apple', refusedName, 'Pear'));
    await waitForSync();
  });

  test('does not block the others', () => {
    expect(tablet.listEntryNames()).toEqual(['Apple', 'Pear']);
  });

  test('stays on the phone and is reported', () => {
    expect(phone.listEntryNames()).toHaveLength(3);
    expect(phone.getStatus()).toBe('recordsRefused');
  });
});

test("a proxy's smaller body limit splits the batch and refuses nothing", async () => {
  phone.services.network.getFault = ({ body = '' }) =>
    body.length > 3000 ? { status: 413 } : undefined;
  phone.store.write((writer) => addNamedEntries(writer, ...Array(20).fill('Apple')));
  await waitForSync();

  expect(tablet.listEntryNames()).toHaveLength(20);
});

test('Sync now sends a refused record again', async () => {
  phone.services.network.getFault = () => ({ status: 413 });
  phone.logEntry('Apple');
  await waitForSync();
  phone.services.network.getFault = () => undefined;
  await Promise.all([phone.engine.syncNow(), waitForSync()]);

  expect(tablet.listEntryNames()).toEqual(['Apple']);
});

test('automatic sync continues after Sync now failed to requeue a refused record', async () => {
  setQuantity(phone, phone.logEntry('Apple'), REFUSED_QUANTITY);
  await waitForSync();
  phone.onStatement = () => {
    throw new Error('database or disk is full');
  };
  await phone.engine.syncNow();
  phone.onStatement = () => undefined;
  phone.logEntry('Pear');
  await jest.advanceTimersByTimeAsync(5000);

  expect(tablet.listEntryNames()).toEqual(['Pear']);
});

describe('discarding refused tombstones', () => {
  async function deleteAsRefused(id: string) {
    setQuantity(phone, id, REFUSED_QUANTITY);
    phone.store.write((writer) => setEntriesDeleted(writer, [id], true));
    await waitForSync();
  }

  async function discardRefusedTombstones() {
    phone.engine.discardRefusedTombstones();
    await waitForSync();
  }

  test('ends the report of a record that never uploaded', async () => {
    await deleteAsRefused(phone.logEntry('Apple'));
    await discardRefusedTombstones();

    expect(phone.getStatus()).toBe('upToDate');
  });

  test('keeps a refused record that is live', async () => {
    setQuantity(phone, phone.logEntry('Pear'), REFUSED_QUANTITY);
    await deleteAsRefused(phone.logEntry('Apple'));
    await discardRefusedTombstones();

    expect(phone.listEntryNames()).toEqual(['Pear']);
  });

  test("brings back the server's earlier version, also during a sync", async () => {
    const id = phone.logEntry('Apple');
    await waitForSync();
    await deleteAsRefused(id);
    phone.services.network.getLatencyMs = () => 200;
    phone.logEntry('Pear');
    await waitForSync();
    await discardRefusedTombstones();

    expect(phone.listEntryNames()).toEqual(['Apple', 'Pear']);
    expect(getQuantity(phone, id)).toBe(1);
  });
});

test('a cursor ahead of the server uploads every record again', async () => {
  const restoreRecords = server.backUpRecords();
  phone.logEntry('Apple');
  await waitForSync();
  restoreRecords();
  await phone.engine.syncNow();

  expect(server.listRecords(TEST_EMAIL)).toEqual(phone.listRecords());
  expect(phone.listEntryNames()).toEqual(['Apple']);
});

test('a page whose cursor cannot be saved is not applied', async () => {
  tablet.onStatement = (sql) => {
    if (sql.includes('insert into "sync_state"')) throw new Error('database or disk is full');
  };
  phone.logEntry('Apple');
  await waitForSync();

  expect(tablet.getStatus()).toBe('storageTrouble');
  expect(tablet.listEntryNames()).toEqual([]);
  expect(getAccountLink(tablet.store.db)?.cursor).toBe(0);
});

test('a sync with no changes does not notify the screens', async () => {
  const version = phone.store.getVersion();
  await phone.engine.syncNow();

  expect(phone.store.getVersion()).toBe(version);
});
