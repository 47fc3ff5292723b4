import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/client';
import type { Session } from '@/api/types';
import type { SyncServices } from '@/services/syncServices';

import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { FakeNetwork } from './FakeNetwork';
import type { FakeServer } from './FakeServer';

export interface FakeSyncServices extends SyncServices {
  billing: FakeBilling;
  network: FakeNetwork;
}

/** Returns one phone's sync services in memory: the real API client, connected to `server`. */
export function createFakeSyncServices(server: FakeServer): FakeSyncServices {
  const network = new FakeNetwork(server);
  const values = new Map<string, string>();
  let storedSession: Session | null = null;
  return {
    network,
    api: createApiClient('https://diary.example.com', network),
    billing: createFakeBilling(randomUUID),
    subscribeToNetwork: network.subscribe,
    storage: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
    },
    sessionStore: {
      read: async () => storedSession,
      async write(session) {
        storedSession = session;
      },
      async clear() {
        storedSession = null;
      },
    },
  };
}
