import { getAccountLink } from '@/db/repositories/syncQueue';

import type { Scheduler } from './scheduler';
import type { ActiveSession, SyncContext } from './state';
import { getRetryDelay } from './timing';

export interface LiveUpdates {
  setForeground(isForeground: boolean): void;
  /** Opens a new socket. One from the previous network can look open and deliver nothing. */
  reconnectSocket(): void;
}

/** Keeps a socket open while an entitled session is in the foreground, and syncs on a new cursor. */
export function createLiveUpdates(context: SyncContext, scheduler: Scheduler): LiveUpdates {
  const { api, store, state } = context;
  let isForeground = false;
  let connectedSession: ActiveSession | null = null;
  let closeSocket: (() => void) | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;

  async function handleCursor(cursor: number): Promise<void> {
    attemptCount = 0;
    // This phone's own upload is announced before its response arrives.
    await scheduler.waitUntilIdle();
    const isBehind = cursor > (getAccountLink(store.db)?.cursor ?? 0);
    if (isBehind || state.getState().failure === 'connection') await scheduler.syncNow();
  }

  function handleClose(isRejected: boolean): void {
    attemptCount += 1;
    reconnectTimer = setTimeout(reconnectSocket, getRetryDelay(attemptCount));
    // The sync's 401 or 403 moves the app to sign-in or to Buy.
    if (isRejected) void scheduler.syncNow();
  }

  function reconnectSocket(): void {
    clearTimeout(reconnectTimer);
    closeSocket?.();
    closeSocket = undefined;
    if (connectedSession === null) return;
    closeSocket = api.openLiveSocket(connectedSession, {
      onCursor: (cursor) => void handleCursor(cursor),
      onClose: handleClose,
    });
  }

  function updateConnection(): void {
    const { session, entitlement, isEntitlementCheckDue } = state.getState();
    const isAllowed = isForeground && entitlement.syncAddOn && !isEntitlementCheckDue;
    const targetSession = isAllowed ? session : null;
    if (targetSession === connectedSession) return;
    connectedSession = targetSession;
    attemptCount = 0;
    reconnectSocket();
  }

  state.subscribe(updateConnection);
  return {
    setForeground(value) {
      isForeground = value;
      updateConnection();
    },
    reconnectSocket,
  };
}
