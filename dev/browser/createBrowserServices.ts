import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/types';
import { createDevSyncServices } from '@dev/sync/createDevSyncServices';

import { browserCamera } from './browserCamera';
import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import { browserExporter } from './browserExporter';
import { browserSessionStore } from './browserSessionStore';
import { getPreviewOptions } from './previewOptions';
import { openWasmCatalog, openWasmConnection } from './wasmDatabases';

/** Stand-ins for the native modules that a browser lacks. */
export function createBrowserServices(): Services {
  const { serverUrl, billingBehavior } = getPreviewOptions();
  return {
    openUserConnection: () => openWasmConnection(getPreviewOptions().diaryUrl),
    openCatalog: openWasmCatalog,
    getNow: () => Date.now(),
    createId: randomUUID,
    confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    setSystemAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    DateTimeDialog: BrowserDateTimeDialog,
    camera: browserCamera,
    exporter: browserExporter,
    sync:
      serverUrl === null
        ? null
        : {
            ...createDevSyncServices({ host: location.hostname, serverUrl, billingBehavior }),
            sessionStore: browserSessionStore,
          },
  };
}
