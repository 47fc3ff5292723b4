import { ApiError, hasErrorCode } from '@/api/errors';
import type { Change, SyncPage } from '@/api/types';
import { applyPulledChanges, settleSentChanges } from '@/db/repositories/syncPages';
import {
  countChanges,
  getAccountLink,
  listChanges,
  prepareMerge,
  saveAccountLink,
} from '@/db/repositories/syncQueue';
import type { Database } from '@/db/userStore';
import { yieldToEventLoop } from '@/services/eventLoop';

import { adaptBatchSize } from './batchSize';
import { MAX_BATCH_SIZE } from './savedState';
import { assertSessionActive, type ActiveSession, type SyncContext } from './state';

export const MAX_BATCH_BYTES = 1_000_000;
/** An upper bound for the request's text around its changes. */
const ENVELOPE_BYTES = 64;

/** Returns the pending changes that fit one request. It includes the first whatever its size. */
function readBatch(db: Database, maxChangeCount: number): Change[] {
  const changes = listChanges(db, 'pending', maxChangeCount);
  const encoder = new TextEncoder();
  let byteCount = ENVELOPE_BYTES;
  const overflowIndex = changes.findIndex((change) => {
    byteCount += encoder.encode(JSON.stringify(change)).length + 1;
    return byteCount > MAX_BATCH_BYTES;
  });
  return overflowIndex === -1 ? changes : changes.slice(0, Math.max(1, overflowIndex));
}

function isTooLarge(error: unknown): boolean {
  return error instanceof ApiError && error.status === 413;
}

/** Returns the changes of `batch` that `error` refuses: by a 422's locations, or a 413 of one. */
function findRefusedChanges(error: unknown, batch: Change[]): Change[] {
  if (isTooLarge(error)) return batch.length === 1 ? batch : [];
  if (!hasErrorCode(error, 'validation_failed')) return [];
  const indexes = new Set(
    error.invalidValues
      .filter(({ location }) => location[1] === 'changes')
      .map(({ location }) => location[2]),
  );
  return batch.filter((_, index) => indexes.has(index));
}

function commitPage(
  context: SyncContext,
  accountId: string,
  batch: Change[],
  page: SyncPage,
): void {
  // An empty write would make every screen read the database again.
  if (batch.length === 0 && page.changes.length === 0) return;
  context.store.write((writer) => {
    settleSentChanges(context.connection, batch, 'synced');
    applyPulledChanges(context.connection, page.changes);
    saveAccountLink(writer, { accountId, cursor: page.cursor });
  }, 'sync');
}

/**
 * Uploads the queue and downloads the account's changes until neither side has more. It sends
 * nothing while the diary is linked to another account, or while a restore is requested.
 */
export async function exchangeChanges(context: SyncContext, session: ActiveSession): Promise<void> {
  const { api, store, connection, state } = context;
  const { accountId } = session;
  // A 413 lowers this limit for the current sync only, and does not affect downloads.
  let maxChangeCount = MAX_BATCH_SIZE;
  let uploadedCount = 0;
  let downloadedCount = 0;

  for (;;) {
    assertSessionActive(session);
    const link = getAccountLink(store.db);
    const { isRestoreRequested, restore, batchSize } = state.getState();
    if (link?.accountId !== accountId || isRestoreRequested || restore.step === 'applying') return;

    const batch = readBatch(store.db, Math.min(maxChangeCount, batchSize));
    let page: SyncPage;
    try {
      const request = { cursor: link.cursor, changes: batch, limit: batchSize };
      page = await adaptBatchSize(context, api.syncChanges(session, request));
    } catch (error) {
      assertSessionActive(session);
      const refusedChanges = findRefusedChanges(error, batch);
      if (refusedChanges.length > 0) {
        store.write(() => settleSentChanges(connection, refusedChanges, 'refused'), 'sync');
        maxChangeCount = MAX_BATCH_SIZE;
      } else if (isTooLarge(error) && batch.length > 1) {
        maxChangeCount = Math.floor(batch.length / 2);
      } else if (hasErrorCode(error, 'cursor_ahead') && link.cursor > 0) {
        store.write((writer) => prepareMerge(writer, accountId), 'sync');
      } else {
        throw error;
      }
      continue;
    }
    assertSessionActive(session);
    // Committing the page would undo a rewind of the cursor during the request.
    if (getAccountLink(store.db)?.cursor !== link.cursor) continue;
    commitPage(context, accountId, batch, page);

    const pendingCount = countChanges(store.db, 'pending');
    if (pendingCount === 0 && !page.hasMore) {
      state.setState({ lastSyncAt: page.syncedAt });
      return;
    }
    uploadedCount += batch.length;
    downloadedCount += page.changes.length;
    const uploadTotal = uploadedCount + pendingCount;
    state.setState({
      failure: null,
      attemptCount: 0,
      progress: { uploadedCount, uploadTotal, downloadedCount },
    });
    await yieldToEventLoop();
  }
}
