import { ApiError, ConnectionError, hasErrorCode } from '@/api/errors';

import { endSessionIfRejected } from './account';
import { checkEntitlement } from './entitlement';
import { exchangeChanges } from './exchange';
import { advanceRestore } from './restore';
import { isSyncActive, type ActiveSession, type SyncContext, type SyncFailure } from './state';
import { getRetryDelay } from './timing';

export const WRITE_DEBOUNCE_MS = 1000;

/** Runs one sync at a time, and retries a failed one. Its promises never reject. */
export interface Scheduler {
  /** Starts a sync, or queues one behind the current. Resolves when both have ended. */
  syncNow(): Promise<void>;
  /** Debounces a local write. After a failure, the retry that is already scheduled takes it. */
  syncSoon(): void;
  /** Handles an `error` from outside a sync like a failed sync: it is shown, and a retry follows. */
  handleFailure(error: unknown): void;
  waitUntilIdle(): Promise<void>;
  /** A scheduler starts disabled. While it is, no sync starts and no timer is set. */
  setEnabled(isEnabled: boolean): void;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof ConnectionError) return 'connection';
  return error instanceof ApiError ? 'server' : 'storage';
}

export function createScheduler(context: SyncContext): Scheduler {
  const { state } = context;
  let isEnabled = false;
  let isRunQueued = false;
  let currentRuns = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (isEnabled && isSyncActive(state.getState()))
      timer = setTimeout(() => void syncNow(), delayMs);
  }

  function handleFailure(error: unknown): void {
    if (endSessionIfRejected(context, error)) return;
    if (hasErrorCode(error, 'entitlement_required')) {
      const entitlement = { syncAddOn: false, checkedAt: Date.now() };
      state.setState({ entitlement, failure: null, attemptCount: 0 });
      return;
    }
    const attemptCount = state.getState().attemptCount + 1;
    state.setState({ failure: classifyFailure(error), attemptCount });
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
    scheduleSync(Math.max(getRetryDelay(attemptCount), retryAfterMs));
  }

  async function runSync(session: ActiveSession): Promise<void> {
    try {
      if (state.getState().isEntitlementCheckDue) await checkEntitlement(context, session);
      if (state.getState().entitlement.syncAddOn) {
        await advanceRestore(context, session);
        await exchangeChanges(context, session);
      }
      state.setState({ failure: null, attemptCount: 0 });
    } catch (error) {
      if (!session.signal.aborted) handleFailure(error);
    }
  }

  async function runQueuedSyncs(): Promise<void> {
    state.setState({ isRunning: true });
    while (isRunQueued && isEnabled) {
      isRunQueued = false;
      clearTimeout(timer);
      const { session } = state.getState();
      if (session && isSyncActive(state.getState())) await runSync(session);
    }
    state.setState({ isRunning: false, progress: null });
  }

  function syncNow(): Promise<void> {
    if (!isEnabled || !isSyncActive(state.getState())) return currentRuns;
    isRunQueued = true;
    if (!state.getState().isRunning) currentRuns = runQueuedSyncs();
    return currentRuns;
  }

  return {
    syncNow,
    syncSoon() {
      if (state.getState().failure === null) scheduleSync(WRITE_DEBOUNCE_MS);
    },
    handleFailure,
    waitUntilIdle: () => currentRuns,
    setEnabled(value) {
      isEnabled = value;
      clearTimeout(timer);
    },
  };
}
