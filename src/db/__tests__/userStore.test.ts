import { openNodeStore } from '@dev/node/openNodeStore';
import { createTestAmount } from '@dev/testing/fixtures';

import { addEntries, listDayEntries, setEntriesDeleted } from '../repositories/entries';
import { getLastAmounts, listLoggedFoods } from '../repositories/foodHistory';
import { saveSetting } from '../repositories/settings';
import { entries, settings } from '../schema';

const LUNCH = { date: '2027-01-13', meal: 'lunch', time: null } as const;
const toast = createTestAmount('Toast', { carbs: 12 });
const jam = createTestAmount('Jam', { carbs: 9 });

test('queues a change for upload in the row that holds it', async () => {
  const store = await openNodeStore({ getNow: () => 1000 });
  store.write((writer) => addEntries(writer, [toast], LUNCH));
  expect(store.db.select().from(entries).all()).toMatchObject([
    { syncStatus: 'pending', updatedAt: 1000 },
  ]);
});

test('gives an edit a later updatedAt even when the clock went back', async () => {
  let now = 5000;
  const store = await openNodeStore({ getNow: () => now });
  const ids = store.write((writer) => addEntries(writer, [toast], LUNCH));
  now = 1000;
  store.write((writer) => setEntriesDeleted(writer, ids, true));
  expect(store.db.select().from(entries).all()).toMatchObject([{ deleted: true, updatedAt: 5001 }]);
});

test('rolls back the whole of a failed action', async () => {
  const store = await openNodeStore();
  const writeAndFail = () =>
    store.write((writer) => {
      addEntries(writer, [toast], LUNCH);
      throw new Error('Disk full');
    });
  expect(writeAndFail).toThrow('Disk full');
  expect(listDayEntries(store.db, LUNCH.date)).toEqual([]);
});

test('notifies subscribers once per transaction', async () => {
  const store = await openNodeStore();
  const listener = jest.fn();
  store.subscribe(listener);
  store.write((writer) => addEntries(writer, [toast, jam], LUNCH));
  expect(listener.mock.calls).toEqual([['local']]);
});

test('writes no record for a setting at its default', async () => {
  const store = await openNodeStore();
  store.write((writer) => saveSetting(writer, 'units', 'metric'));
  expect(store.db.select().from(settings).all()).toEqual([]);
});

describe('food history', () => {
  test('lists each logged food once, newest first, without quick adds', async () => {
    const store = await openNodeStore();
    store.write((writer) =>
      addEntries(writer, [toast, jam, toast, { ...jam, foodId: null }], LUNCH),
    );
    expect(listLoggedFoods(store.db).map((food) => food.foodId)).toEqual([
      'test:Toast',
      'test:Jam',
    ]);
  });

  test('remembers the last amount that was not deleted', async () => {
    const store = await openNodeStore();
    const amounts = [1, 2, 3].map((quantity) => ({ ...toast, quantity }));
    const ids = store.write((writer) => addEntries(writer, amounts, LUNCH));
    store.write((writer) => setEntriesDeleted(writer, ids.slice(2), true));
    expect(getLastAmounts(store.db, ['test:Toast']).get('test:Toast')?.quantity).toBe(2);
  });
});
