import { openDatabaseAsync } from 'expo-sqlite';

import { createDrizzleDatabase } from '@/db/connection';
import { getSettings } from '@/db/repositories/settings';

import { openUserConnection } from '../userConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openWithStatement(getAllSync: () => unknown[][]) {
  const statement = { executeForRawResultSync: () => ({ getAllSync }), finalizeSync: jest.fn() };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareSync: () => statement } as never);
  return { db: createDrizzleDatabase(await openUserConnection()), statement };
}

test('maps the rows of a query', async () => {
  const { db } = await openWithStatement(() => [['units', 1, 0, 'synced', 'us']]);
  expect(getSettings(db).units).toBe('us');
});

test('finalizes the statement of a query', async () => {
  const { db, statement } = await openWithStatement(() => []);
  getSettings(db);
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});

test('finalizes the statement of a query that fails', async () => {
  const { db, statement } = await openWithStatement(() => {
    throw new Error('disk I/O error');
  });
  expect(() => getSettings(db)).toThrow('disk I/O error');
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
