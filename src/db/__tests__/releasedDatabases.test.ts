import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getTotals } from '@/domain/nutrition';
import { openNodeConnection, openNodeStore } from '@dev/node/openNodeStore';

import { findCustomFoodByBarcode, listCustomFoods } from '../repositories/customFoods';
import { readDay } from '../repositories/days';
import { listFavorites } from '../repositories/favorites';
import { listPresets } from '../repositories/presets';
import { getSettings } from '../repositories/settings';
import { entries, syncState } from '../schema';
import type { Database } from '../userStore';

// A fixture is a file that its release wrote. It must never be regenerated.
describe('a user database of release 1.0.0', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'crumbtrail-release-'));
  let db: Database;

  beforeAll(async () => {
    const copyPath = path.join(directory, 'user.sqlite');
    copyFileSync(path.join(__dirname, 'fixtures/user-1.0.0.sqlite'), copyPath);
    ({ db } = await openNodeStore({ connection: openNodeConnection(copyPath) }));
  });

  afterAll(() => rmSync(directory, { recursive: true }));

  test('keeps its entries', () => {
    expect(readDay(db, '2027-01-11').entries).toMatchObject([
      {
        meal: 'breakfast',
        time: '08:00',
        servingLabel: '1 bar',
        quantity: 2,
        foodSnapshot: { name: 'Crème bar' },
      },
      { foodSnapshot: { basis: 'count', carbsExcludeFiber: true } },
      { meal: 'snacks', time: null, foodSnapshot: { basis: 'volume' } },
      { foodId: null },
    ]);
  });

  test('keeps its totals', () => {
    expect(getTotals(readDay(db, '2027-01-11').entries)).toMatchObject({ carbs: 69, netCarbs: 53 });
  });

  test('keeps its goals', () => {
    expect(readDay(db, '2027-01-11').goals.breakfast).toEqual({ carbs: 45, netCarbs: 30 });
  });

  test('keeps its custom foods and their barcodes', () => {
    expect(listCustomFoods(db)).toHaveLength(3);
    expect(findCustomFoodByBarcode(db, '02000000000008')).toMatchObject({
      servingSize: 40,
      servingUnit: 'g',
    });
  });

  test('keeps its favorites', () => {
    expect(listFavorites(db)).toMatchObject([{ foodSnapshot: { brand: 'Hillfarm' } }]);
  });

  test('keeps its presets', () => {
    expect(listPresets(db).map(({ name, items }) => [name, getTotals(items).carbs])).toEqual([
      ['Teatime', 17],
    ]);
  });

  test('keeps its settings', () => {
    expect(getSettings(db)).toEqual({ units: 'us', headline: 'carbs' });
  });

  test('keeps a deletion that is not yet uploaded', () => {
    const tombstones = db
      .select()
      .from(entries)
      .all()
      .filter((entry) => entry.deleted);
    expect(tombstones).toMatchObject([{ syncStatus: 'pending' }]);
  });

  test('keeps its sync cursor', () => {
    expect(db.select().from(syncState).all()).toMatchObject([{ cursor: 7 }]);
  });
});
