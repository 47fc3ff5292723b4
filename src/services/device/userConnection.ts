import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/db/connection';

const DATABASE_NAME = 'crumbtrail.db';

/**
 * Opens the user database in expo-sqlite's default directory, which the OS backs up. It keeps the
 * default rollback journal, so that a backup of the one file holds every committed change.
 */
export async function openUserConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    run: (sql, params) => database.runSync(sql, params),
    getRows(sql, params) {
      const statement = database.prepareSync(sql);
      try {
        return statement.executeForRawResultSync<unknown[]>(params).getAllSync() as unknown[][];
      } finally {
        statement.finalizeSync();
      }
    },
  };
}
