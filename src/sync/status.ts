import type { SyncState } from './state';

export interface QueueCounts {
  pendingCount: number;
  refusedCount: number;
}

export type SyncStatus =
  | 'notPurchased'
  | 'signedOut'
  | 'sessionEnded'
  | 'choiceNeeded'
  | 'waitingForConnection'
  | 'serverTrouble'
  | 'storageTrouble'
  | 'syncing'
  | 'recordsRefused'
  | 'upToDate';

/** Returns the one status that the Sync section shows: the first that needs the user's attention. */
export function getSyncStatus(state: SyncState, queue: QueueCounts): SyncStatus {
  const { account, session, entitlement, restore, failure } = state;
  if (account === null) return entitlement.syncAddOn ? 'signedOut' : 'notPurchased';
  if (session === null) return 'sessionEnded';
  if (!entitlement.syncAddOn && !state.isEntitlementCheckDue) return 'notPurchased';
  if (restore.step === 'choosing' || restore.step === 'applying') return 'choiceNeeded';
  if (failure === 'connection') return 'waitingForConnection';
  if (failure === 'server') return 'serverTrouble';
  if (failure === 'storage') return 'storageTrouble';
  if (state.isRunning || state.isEntitlementCheckDue || queue.pendingCount > 0) return 'syncing';
  return queue.refusedCount > 0 ? 'recordsRefused' : 'upToDate';
}
