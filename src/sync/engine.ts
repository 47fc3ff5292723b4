import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Credentials, Schemas } from '@/api/types';
import type { SqlConnection } from '@/db/connection';
import {
  countChanges,
  discardRefusedTombstones,
  requeueRefusedRecords,
} from '@/db/repositories/syncQueue';
import type { UserStore } from '@/db/userStore';
import type { SyncServices } from '@/services/syncServices';

import { deleteAccount, resumeSession, signIn, signOut, type SignInMode } from './account';
import { requestPurchase } from './entitlement';
import { createLiveUpdates } from './liveUpdates';
import { cancelRestore, chooseRestoreMode, refreshRestoreSummary, requestRestore } from './restore';
import { INITIAL_SAVED_STATE, persistSavedState } from './savedState';
import { createScheduler } from './scheduler';
import {
  INITIAL_TRANSIENT_STATE,
  type PurchaseRequest,
  type RestoreMode,
  type SyncContext,
  type SyncState,
} from './state';

/** Everything that the app does with the sync server. docs/sync.md describes its rules. */
export interface SyncEngine {
  state: Pick<StoreApi<SyncState>, 'getState' | 'getInitialState' | 'subscribe'>;
  serverUrl: string;
  /** Syncs, and again on local writes and network changes. Returns a function that stops it. */
  start(): () => void;
  /** Live updates run only in the foreground. */
  setForeground(isForeground: boolean): void;
  /** Syncs, refused records included, and resolves when it has ended. A failure is reported in `state`. */
  syncNow(): Promise<void>;
  /** Drops the deletions that the server refused. A failure is reported in `state`. */
  discardRefusedTombstones(): void;
  /** Resolves when the store has answered. A failure is reported in `state`. */
  requestPurchase(request: PurchaseRequest): Promise<void>;
  signIn(mode: SignInMode, credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(confirmation: Schemas['PasswordResetConfirmation']): Promise<void>;
  /** Pauses uploads and restores from the backup, as soon as an entitled session exists. */
  requestRestore(): void;
  cancelRestore(): void;
  chooseRestoreMode(mode: RestoreMode): Promise<void>;
}

/** Loads the saved state and session. It uses no network until `start` is called. */
export async function openSyncEngine(
  services: SyncServices,
  store: UserStore,
  connection: SqlConnection,
): Promise<SyncEngine> {
  const state = createStore<SyncState>(() => ({
    ...INITIAL_SAVED_STATE,
    ...INITIAL_TRANSIENT_STATE,
  }));
  const context: SyncContext = { ...services, store, connection, state };
  await resumeSession(context);
  persistSavedState(state, services.storage);

  const scheduler = createScheduler(context);
  const liveUpdates = createLiveUpdates(context, scheduler);
  const triggerSync = (): void => void scheduler.syncNow();

  return {
    state,
    serverUrl: services.api.baseUrl,
    start() {
      const unsubscribeFromStore = store.subscribe((origin) => {
        if (origin !== 'local') return;
        refreshRestoreSummary(context);
        scheduler.syncSoon();
      });
      const unsubscribeFromNetwork = services.subscribeToNetwork(() => {
        liveUpdates.reconnectSocket();
        triggerSync();
      });
      scheduler.setEnabled(true);
      liveUpdates.setForeground(true);
      triggerSync();
      return () => {
        unsubscribeFromStore();
        unsubscribeFromNetwork();
        scheduler.setEnabled(false);
        liveUpdates.setForeground(false);
      };
    },
    setForeground(isForeground) {
      liveUpdates.setForeground(isForeground);
      // Timers stop in the background, so a debounced write is sent on the way there.
      if (isForeground || countChanges(store.db, 'pending') > 0) triggerSync();
    },
    async syncNow() {
      try {
        if (countChanges(store.db, 'refused') > 0) store.write(requeueRefusedRecords, 'sync');
      } catch (error) {
        return scheduler.handleFailure(error);
      }
      await scheduler.syncNow();
    },
    discardRefusedTombstones() {
      try {
        store.write(discardRefusedTombstones, 'sync');
      } catch (error) {
        return scheduler.handleFailure(error);
      }
      triggerSync();
    },
    requestPurchase: (request) => requestPurchase(context, request, triggerSync),
    async signIn(mode, credentials) {
      await signIn(context, mode, credentials);
      triggerSync();
    },
    signOut: () => signOut(context),
    deleteAccount: (password) => deleteAccount(context, password),
    requestPasswordReset: services.api.requestPasswordReset,
    confirmPasswordReset: services.api.confirmPasswordReset,
    requestRestore() {
      requestRestore(context);
      triggerSync();
    },
    cancelRestore() {
      cancelRestore(context);
      triggerSync();
    },
    async chooseRestoreMode(mode) {
      await chooseRestoreMode(context, mode);
      triggerSync();
    },
  };
}
