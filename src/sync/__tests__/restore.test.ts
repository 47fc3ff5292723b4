import { deleteCustomFood, listCustomFoods, saveCustomFood } from '@/db/repositories/customFoods';
import { setEntriesDeleted } from '@/db/repositories/entries';
import { getSettings, saveSetting } from '@/db/repositories/settings';
import { getAccountLink, listChanges } from '@/db/repositories/syncQueue';
import type { FakeServer } from '@dev/sync/FakeServer';
import { setUpFakeServer } from '@dev/sync/setUpFakeServer';
import {
  addNamedEntries,
  OTHER_EMAIL,
  TEST_EMAIL,
  TestDevice,
  waitForSync,
} from '@dev/sync/TestDevice';
import { createTestCustomFood } from '@dev/testing/fixtures';

let server: FakeServer;
/** Has synced one entry, Apple, with TEST_EMAIL's account. */
let oldPhone: TestDevice;
/** Empty and signed out. */
let newPhone: TestDevice;

beforeEach(async () => {
  server = setUpFakeServer();
  oldPhone = await TestDevice.openSignedIn(server);
  oldPhone.logEntry('Apple');
  await waitForSync();
  newPhone = await TestDevice.open(server);
});

function readDiary(device: TestDevice) {
  const { db } = device.store;
  return {
    records: device.listRecords(),
    queue: listChanges(db, 'pending', 100),
    link: getAccountLink(db),
  };
}

describe('after sign-in', () => {
  test("an empty phone takes the account's diary and settings without a prompt", async () => {
    newPhone.store.write((writer) => saveSetting(writer, 'units', 'us'));
    await newPhone.signIn();

    expect(newPhone.listRecords()).toEqual(oldPhone.listRecords());
    expect(getSettings(newPhone.store.db).units).toBe('metric');
  });

  test('an empty phone keeps its settings when the account is empty too', async () => {
    newPhone.store.write((writer) => saveSetting(writer, 'units', 'us'));
    await newPhone.signIn(OTHER_EMAIL);

    expect(server.listRecords(OTHER_EMAIL)).toMatchObject([{ id: 'units', data: { value: 'us' } }]);
  });

  test('a diary that never synced uploads to an empty account without a prompt', async () => {
    newPhone.logEntry('Pear');
    await newPhone.signIn(OTHER_EMAIL);

    expect(server.listRecords(OTHER_EMAIL)).toHaveLength(1);
  });

  test('the same account uploads what a server lost in a restore from its backup', async () => {
    const restoreRecords = server.backUpRecords();
    oldPhone.logEntry('Pear');
    await waitForSync();
    restoreRecords();
    server.endAllSessions();
    await newPhone.signIn();
    newPhone.logEntry('Plum');
    await waitForSync();
    await oldPhone.signIn();

    expect(oldPhone.listEntryNames()).toEqual(['Apple', 'Pear', 'Plum']);
    expect(newPhone.listEntryNames()).toEqual(['Apple', 'Pear', 'Plum']);
  });

  test('the same account gets a deletion that was made while signed out', async () => {
    const entryIds = oldPhone.listRecords().map(({ id }) => id);
    await oldPhone.engine.signOut();
    oldPhone.store.write((writer) => setEntriesDeleted(writer, entryIds, true));
    await oldPhone.signIn();

    expect(server.listRecords(TEST_EMAIL)).toMatchObject([{ deleted: true }]);
  });

  test('a different account gets no upload before the user has chosen, even after a restart', async () => {
    await oldPhone.engine.signOut();
    oldPhone.services.network.requests.length = 0;
    await oldPhone.signIn(OTHER_EMAIL);
    oldPhone.logEntry('Pear');
    await oldPhone.engine.syncNow();
    await oldPhone.restart();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(oldPhone.getStatus()).toBe('choiceNeeded');
    expect(oldPhone.listUploads()).toEqual([]);
  });
});

describe('with a diary that is linked to another account', () => {
  async function switchAccount() {
    await oldPhone.engine.signOut();
    await oldPhone.signIn(OTHER_EMAIL);
  }

  test('a phone without content uploads no tombstone or setting to an empty account', async () => {
    const entryIds = oldPhone.listRecords().map(({ id }) => id);
    oldPhone.store.write((writer) => {
      setEntriesDeleted(writer, entryIds, true);
      saveSetting(writer, 'units', 'us');
    });
    await waitForSync();
    await switchAccount();

    expect(oldPhone.getStatus()).toBe('upToDate');
    expect(server.listRecords(OTHER_EMAIL)).toEqual([]);
  });

  test('Merge uploads live records only', async () => {
    const id = oldPhone.logEntry('Pear');
    oldPhone.store.write((writer) => setEntriesDeleted(writer, [id], true));
    await waitForSync();
    await switchAccount();
    await oldPhone.chooseRestoreMode('merge');

    expect(server.listRecords(OTHER_EMAIL)).toMatchObject([
      { deleted: false, data: { foodSnapshot: { name: 'Apple' } } },
    ]);
  });
});

describe('with a diary on both sides', () => {
  beforeEach(async () => {
    newPhone.logEntry('Pear');
    await newPhone.signIn();
  });

  test('Merge keeps both everywhere', async () => {
    await newPhone.chooseRestoreMode('merge');

    expect(newPhone.listEntryNames()).toEqual(['Apple', 'Pear']);
    expect(oldPhone.listEntryNames()).toEqual(['Apple', 'Pear']);
  });

  test('Replace uploads nothing and leaves no tombstone', async () => {
    await newPhone.chooseRestoreMode('replace');

    expect(newPhone.listRecords()).toEqual(oldPhone.listRecords());
    expect(newPhone.listUploads()).toEqual([]);
  });

  test('Replace catches up with changes made while the prompt was open', async () => {
    oldPhone.logEntry('Plum');
    await waitForSync();
    await newPhone.chooseRestoreMode('replace');

    expect(newPhone.listEntryNames()).toEqual(['Apple', 'Plum']);
  });

  test('the count of removed entries follows local edits', () => {
    newPhone.logEntry('Plum');

    expect(newPhone.engine.state.getState().restore).toMatchObject({
      summary: { removedEntryCount: 2 },
    });
  });

  test('a failure at any statement of Replace leaves the diary as it was', async () => {
    const initialDiary = readDiary(newPhone);
    let failedStatementCount = 0;
    for (let hasFailed = true; hasFailed;) {
      let statementIndex = 0;
      newPhone.onStatement = () => {
        if (statementIndex++ === failedStatementCount) throw new Error('disk I/O error');
      };
      const outcome = newPhone.engine.chooseRestoreMode('replace').then(
        () => false,
        () => true,
      );
      await jest.advanceTimersByTimeAsync(1);
      hasFailed = await outcome;
      if (!hasFailed) break;
      failedStatementCount += 1;
      expect(readDiary(newPhone)).toEqual(initialDiary);
    }

    // Begin, a delete and an insert for each of six tables and the link, and commit.
    expect(failedStatementCount).toBe(16);
    expect(newPhone.listEntryNames()).toEqual(['Apple']);
  });

  test('an ended session withdraws the prompt', async () => {
    server.endAllSessions();
    await waitForSync();

    expect(newPhone.getStatus()).toBe('sessionEnded');
  });

  test('signing out withdraws the prompt and keeps the diary', async () => {
    await newPhone.engine.signOut();
    await newPhone.chooseRestoreMode('replace');

    expect(newPhone.listEntryNames()).toEqual(['Pear']);
  });
});

describe('during the download', () => {
  beforeEach(async () => {
    oldPhone.store.write((writer) => addNamedEntries(writer, ...Array(600).fill('Plum')));
    await waitForSync();
  });

  test('a failure of a later page leaves the diary as it was', async () => {
    newPhone.store.write((writer) => saveSetting(writer, 'units', 'us'));
    const initialDiary = readDiary(newPhone);
    newPhone.services.network.getFault = ({ cursor }) => (cursor ? { status: 500 } : undefined);
    await newPhone.signIn();

    expect(newPhone.getStatus()).toBe('serverTrouble');
    expect(readDiary(newPhone)).toEqual(initialDiary);
  });

  test('a retry continues after the pages that arrived', async () => {
    const { network } = newPhone.services;
    network.getFault = ({ cursor }) => (cursor ? { status: 500 } : undefined);
    await newPhone.signIn();
    network.getFault = () => undefined;
    await jest.advanceTimersByTimeAsync(10_000);

    expect(newPhone.listRecords()).toEqual(oldPhone.listRecords());
    expect(network.requests.filter(({ cursor }) => cursor === 0)).toHaveLength(1);
  });

  test('an entry logged on an empty phone turns Replace into a prompt', async () => {
    newPhone.services.network.getLatencyMs = () =>
      newPhone.engine.state.getState().session ? 800 : 0;
    await newPhone.signIn();
    newPhone.logEntry('Pear');
    await jest.advanceTimersByTimeAsync(5000);

    expect(newPhone.getStatus()).toBe('choiceNeeded');
    expect(newPhone.listEntryNames()).toEqual(['Pear']);
  });
});

describe('Restore from backup', () => {
  test('brings back a custom food that was deleted while only POST /sync failed', async () => {
    const food = createTestCustomFood('Bar', { carbs: 20 });
    const id = oldPhone.store.write((writer) => saveCustomFood(writer, food));
    await waitForSync();
    oldPhone.services.network.getFault = ({ route }) =>
      route === 'POST /sync' ? { status: 500 } : undefined;
    oldPhone.store.write((writer) => deleteCustomFood(writer, id));
    await waitForSync();

    oldPhone.engine.requestRestore();
    await waitForSync();
    await oldPhone.chooseRestoreMode('replace');
    oldPhone.services.network.getFault = () => undefined;
    await oldPhone.engine.syncNow();

    expect(listCustomFoods(oldPhone.store.db)).toMatchObject([{ id, name: 'Bar' }]);
  });

  test('pauses uploads until it is cancelled', async () => {
    oldPhone.logEntry('Pear');
    oldPhone.engine.requestRestore();
    await waitForSync();
    expect(server.listRecords(TEST_EMAIL)).toHaveLength(1);

    oldPhone.engine.cancelRestore();
    await waitForSync();
    expect(server.listRecords(TEST_EMAIL)).toHaveLength(2);
  });

  test('asks although the account is empty and the diary never synced', async () => {
    newPhone.logEntry('Pear');
    newPhone.engine.requestRestore();
    await newPhone.signIn(OTHER_EMAIL);

    expect(newPhone.getStatus()).toBe('choiceNeeded');
  });

  test('counts only the entries that the backup lacks or has deleted', async () => {
    const id = oldPhone.logEntry('Pear');
    oldPhone.store.write((writer) => setEntriesDeleted(writer, [id], true));
    await waitForSync();
    oldPhone.store.write((writer) => setEntriesDeleted(writer, [id], false));
    oldPhone.logEntry('Plum');
    oldPhone.engine.requestRestore();
    await waitForSync();

    expect(oldPhone.engine.state.getState().restore).toMatchObject({
      summary: { localEntryCount: 3, backupEntryCount: 1, removedEntryCount: 2 },
    });
  });
});
