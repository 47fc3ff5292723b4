import { getTableName } from 'drizzle-orm';

import type { Change } from '@/api/types';
import type { SqlConnection } from '@/db/connection';
import { addEntries, listDayEntries } from '@/db/repositories/entries';
import { countChanges, listChanges } from '@/db/repositories/syncQueue';
import { RECORD_TABLES } from '@/db/schema';
import type { UserStore, Writer } from '@/db/userStore';
import { openSyncEngine, type SyncEngine } from '@/sync/engine';
import { getSyncStatus, type SyncStatus } from '@/sync/status';
import { openNodeConnection, openNodeStore } from '@dev/node/openNodeStore';
import { createTestAmount } from '@dev/testing/fixtures';

import { createFakeSyncServices, type FakeSyncServices } from './createFakeSyncServices';
import { getRecordKey } from './FakeRecordLog';
import type { FakeServer } from './FakeServer';

export const TEST_EMAIL = 'sam@example.com';
export const OTHER_EMAIL = 'kim@example.com';
export const TEST_PASSWORD = 'correct horse battery';
const ENTRY_DATE = '2027-01-13';

/** Advances Jest's fake clock until a debounced sync has finished. */
export function waitForSync(): Promise<void> {
  return jest.advanceTimersByTimeAsync(1100);
}

/** Creates an account that has the add-on. */
export function createAccount(server: FakeServer, email = TEST_EMAIL): void {
  server.handleRequest({
    route: 'POST /auth/signup',
    body: JSON.stringify({ email, password: TEST_PASSWORD }),
  });
  server.setSyncAddOn(email, true);
}

/** Logs one breakfast entry per name, and returns their ids. */
export function addNamedEntries(writer: Writer, ...names: string[]): string[] {
  const amounts = names.map((name) => createTestAmount(name, { carbs: 10 }));
  return addEntries(writer, amounts, { date: ENTRY_DATE, meal: 'breakfast', time: null });
}

export function sortChanges(changes: Change[]): Change[] {
  return [...changes].sort((left, right) => (getRecordKey(left) < getRecordKey(right) ? -1 : 1));
}

/** A phone without screens: the real engine on its own SQLite database. It needs fake timers. */
export class TestDevice {
  engine!: SyncEngine;
  store!: UserStore;
  services: FakeSyncServices;
  clockOffsetMs = 0;
  /** Runs before each writing statement, and can throw to fail it. */
  onStatement: (sql: string) => void = () => undefined;

  private readonly connection: SqlConnection;
  private stopEngine = (): void => undefined;

  private constructor(server: FakeServer) {
    const { run, getRows } = openNodeConnection();
    this.services = createFakeSyncServices(server);
    this.connection = {
      getRows,
      run: (sql, params) => {
        this.onStatement(sql);
        return run(sql, params);
      },
    };
  }

  static async open(server: FakeServer): Promise<TestDevice> {
    const device = new TestDevice(server);
    await device.start();
    return device;
  }

  /** Opens a device and syncs it with the existing account of `email`. */
  static async openSignedIn(server: FakeServer, email = TEST_EMAIL): Promise<TestDevice> {
    const device = await TestDevice.open(server);
    await device.signIn(email);
    return device;
  }

  /** Ends the app as a crash would, with its requests unanswered, and starts it again. */
  async restart(): Promise<void> {
    this.stopEngine();
    this.engine.state.getState().session?.abort();
    await jest.advanceTimersByTimeAsync(1);
    await this.start();
  }

  async signIn(email = TEST_EMAIL): Promise<void> {
    await this.engine.signIn('signIn', { email, password: TEST_PASSWORD });
    await waitForSync();
  }

  async chooseRestoreMode(mode: 'merge' | 'replace'): Promise<void> {
    await Promise.all([this.engine.chooseRestoreMode(mode), waitForSync()]);
  }

  logEntry(name: string): string {
    return this.store.write((writer) => addNamedEntries(writer, name))[0] ?? '';
  }

  listEntryNames(): string[] {
    return listDayEntries(this.store.db, ENTRY_DATE)
      .map((entry) => entry.foodSnapshot.name)
      .sort();
  }

  /** Lists every record, tombstones included, sorted by kind and id. */
  listRecords(): Change[] {
    const statuses = ['pending', 'synced', 'refused'] as const;
    return sortChanges(statuses.flatMap((status) => listChanges(this.store.db, status, 1_000_000)));
  }

  /** Returns each record's `updatedAt` by table and id. It is much faster than `listRecords`. */
  readVersions(): Map<string, number> {
    const query = Object.values(RECORD_TABLES)
      .map(getTableName)
      .map((name) => `SELECT '${name}/' || id, updated_at FROM ${name}`)
      .join(' UNION ALL ');
    return new Map(this.connection.getRows(query, []) as [string, number][]);
  }

  /** Lists the changes of each `POST /sync` that had any. */
  listUploads(): Change[][] {
    return this.services.network.requests
      .filter((request) => request.route === 'POST /sync')
      .map((request): Change[] => JSON.parse(request.body ?? '').changes)
      .filter((changes) => changes.length > 0);
  }

  getStatus(): SyncStatus {
    return getSyncStatus(this.engine.state.getState(), {
      pendingCount: countChanges(this.store.db, 'pending'),
      refusedCount: countChanges(this.store.db, 'refused'),
    });
  }

  private async start(): Promise<void> {
    const { connection, services } = this;
    this.store = await openNodeStore({ connection, getNow: () => Date.now() + this.clockOffsetMs });
    this.engine = await openSyncEngine(services, this.store, connection);
    this.stopEngine = this.engine.start();
  }
}
