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
  /** Resolves once the catalog is open. After a failure, the next call opens it again. */
  getCatalog(): Promise<Catalog>;
}

/** Opens the user database. The catalog opens on demand, so the diary never waits for its copy. */
export async function openRuntime(services: Services): Promise<Runtime> {
  const { getNow, createId } = services;
  const connection = await services.openUserConnection();
  const store = await openUserStore({ connection, migrations, getNow, createId });
  const sync = services.sync && (await openSyncEngine(services.sync, store, connection));

  let catalog: Promise<Catalog> | undefined;
  function getCatalog(): Promise<Catalog> {
    catalog ??= services.openCatalog().catch((error: unknown) => {
      catalog = undefined;
      throw error;
    });
    return catalog;
  }

  return { services, store, sync, getCatalog };
}
