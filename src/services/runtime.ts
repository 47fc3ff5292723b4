import { createLazyCatalog } from '@/catalog/createLazyCatalog';
import type { Catalog } from '@/catalog/types';
import migrations from '@/db/migrations/migrations';
import { openUserStore, type UserStore } from '@/db/userStore';
import { openSyncEngine, type SyncEngine } from '@/sync/engine';

import type { Services } from './types';

/** The services together with the databases that were opened through them. */
export interface Runtime {
  services: Services;
  store: UserStore;
  /** Null in a build without a server address. */
  sync: SyncEngine | null;
  catalog: Catalog;
}

/** Opens the user database. The catalog opens on demand, so the diary never waits for its copy. */
export async function openRuntime(services: Services): Promise<Runtime> {
  const { getNow, createId } = services;
  const connection = await services.openUserConnection();
  const store = await openUserStore({ connection, migrations, getNow, createId });
  const sync = services.sync && (await openSyncEngine(services.sync, store, connection));
  return { services, store, sync, catalog: createLazyCatalog(services.openCatalog) };
}
