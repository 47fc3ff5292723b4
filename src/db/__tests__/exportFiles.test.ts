import { getTrailingRange, listDates } from '@/domain/dates';
import { openNodeStore } from '@dev/node/openNodeStore';
import { createTestAmount } from '@dev/testing/fixtures';

import { addEntries, listEntries, saveEntry, setEntriesDeleted } from '../repositories/entries';
import { buildCsv } from '../repositories/exportFiles';

const RANGE = getTrailingRange('2027-01-13', 100);

async function openDiary(dates: string[]) {
  const store = await openNodeStore();
  store.write((writer) => {
    for (const date of dates) {
      const amounts = [createTestAmount('Toast', { carbs: 12 })];
      addEntries(writer, amounts, { date, meal: 'lunch', time: null });
    }
  });
  return store;
}

function getDates(csv: string) {
  return csv.match(/^\d{4}-\d\d-\d\d/gm);
}

test('a range of several batches has each of its days once, and no other day', async () => {
  const store = await openDiary(listDates(getTrailingRange('2027-02-01', 150)));

  expect(getDates(await buildCsv(store, RANGE))).toEqual(listDates(RANGE));
});

test('entries that are years apart are all exported', async () => {
  const dates = ['1999-12-31', '2027-01-13', '9999-12-20'];
  const store = await openDiary(dates);

  expect(getDates(await buildCsv(store, { from: '1900-01-01', to: '9999-12-31' }))).toEqual(dates);
});

test('a deleted entry is not exported', async () => {
  const store = await openDiary([RANGE.from, RANGE.to]);
  const [first] = listEntries(store.db, RANGE);
  store.write((writer) => setEntriesDeleted(writer, [first!.id], true));

  expect(getDates(await buildCsv(store, RANGE))).toEqual([RANGE.to]);
});

test('an entry that moves to a later batch during the export appears once', async () => {
  const store = await openDiary([RANGE.from]);
  const [entry] = listEntries(store.db, RANGE);

  const csv = buildCsv(store, RANGE);
  store.write((writer) => saveEntry(writer, { ...entry!, date: RANGE.to }), 'sync');

  expect(getDates(await csv)).toEqual([RANGE.to]);
});
