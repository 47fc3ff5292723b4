import type { StoreApi } from 'zustand/vanilla';

import type { Session } from '@/api/types';
import type { SqlConnection } from '@/db/connection';
import type { BackupSummary } from '@/db/repositories/stagedBackup';
import type { UserStore } from '@/db/userStore';
import type { SyncServices } from '@/services/syncServices';

import type { SavedState } from './savedState';

export type { BackupSummary };

export interface ActiveSession extends Session {
  /** Aborts when the session ends on this phone. */
  signal: AbortSignal;
  abort(): void;
}

/** Where the last sync failed: the network, the server, or this phone's database. */
export type SyncFailure = 'connection' | 'server' | 'storage';

export interface SyncProgress {
  uploadedCount: number;
  uploadTotal: number;
  downloadedCount: number;
}

export type RestoreMode = 'merge' | 'replace';

export type RestoreState =
  | { step: 'idle' }
  | { step: 'downloading'; recordCount: number; cursor: number }
  | { step: 'choosing' | 'applying'; summary: BackupSummary; cursor: number }
  | { step: 'done'; summary: BackupSummary; mode: RestoreMode };

export type PurchaseRequest = 'buy' | 'restore';

export interface SyncState extends SavedState {
  /** Null with an `account` means that the session has ended. */
  session: ActiveSession | null;
  /** Lets a sign-in detect a sign-out during its request. */
  signOutCount: number;
  isRunning: boolean;
  failure: SyncFailure | null;
  /** Set while a sync takes more than one request. */
  progress: SyncProgress | null;
  /** True from "Restore from backup" until it is done or cancelled. It pauses uploads. */
  isRestoreRequested: boolean;
  restore: RestoreState;
  purchaseRequest: PurchaseRequest | null;
  purchaseError: string | null;
}

export const INITIAL_TRANSIENT_STATE: Omit<SyncState, keyof SavedState> = {
  session: null,
  signOutCount: 0,
  isRunning: false,
  failure: null,
  progress: null,
  isRestoreRequested: false,
  restore: { step: 'idle' },
  purchaseRequest: null,
  purchaseError: null,
};

/** What the parts of one engine share. */
export interface SyncContext extends SyncServices {
  store: UserStore;
  /** The connection beneath `store`. */
  connection: SqlConnection;
  state: StoreApi<SyncState>;
}

/** Returns whether the engine may use the network without an action of the user. */
export function isSyncActive(state: SyncState): boolean {
  return state.session !== null && (state.entitlement.syncAddOn || state.isEntitlementCheckDue);
}

/** Discards a response that arrived after `session` ended. Call it after every `await`. */
export function assertSessionActive(session: ActiveSession): void {
  if (session.signal.aborted) throw new Error('The session ended during the request.');
}
