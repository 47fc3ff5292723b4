import { hasErrorCode } from '@/api/errors';
import {
  createStagedBackup,
  dropStagedBackup,
  hasLocalContent,
  replaceWithStagedBackup,
  stageChanges,
  summarizeStagedBackup,
  type BackupSummary,
} from '@/db/repositories/stagedBackup';
import {
  getAccountLink,
  isLinkedToOtherAccount,
  prepareMerge,
  saveAccountLink,
} from '@/db/repositories/syncQueue';
import { yieldToEventLoop } from '@/services/eventLoop';

import { adaptBatchSize } from './batchSize';
import {
  assertSessionActive,
  type ActiveSession,
  type RestoreMode,
  type SyncContext,
} from './state';

interface StagedBackup {
  summary: BackupSummary;
  cursor: number;
}

/** A diary that is not linked to the session's account needs Merge or Replace before it syncs. */
function isRestoreNeeded({ store, state }: SyncContext, session: ActiveSession): boolean {
  return (
    state.getState().isRestoreRequested || getAccountLink(store.db)?.accountId !== session.accountId
  );
}

function releaseStagedBackup({ connection }: SyncContext): void {
  try {
    dropStagedBackup(connection);
  } catch {
    // The tables only occupy memory, and the next download drops them first.
  }
}

/** Forgets the downloaded backup and any open prompt about it. */
export function discardRestore(context: SyncContext): void {
  if (context.state.getState().restore.step === 'idle') return;
  releaseStagedBackup(context);
  context.state.setState({ restore: { step: 'idle' } });
}

/**
 * Stages every record of the account, continuing an interrupted download. Returns the last page's
 * cursor, or null when no restore is needed any more.
 */
async function downloadBackup(
  context: SyncContext,
  session: ActiveSession,
): Promise<number | null> {
  const { api, connection, state } = context;
  const { restore } = state.getState();
  let { cursor, recordCount } =
    restore.step === 'downloading' ? restore : { cursor: 0, recordCount: 0 };
  if (cursor === 0) createStagedBackup(connection);
  state.setState({ restore: { step: 'downloading', cursor, recordCount } });

  for (let hasMore = true; hasMore;) {
    const { batchSize } = state.getState();
    const page = await adaptBatchSize(context, api.exportRecords(session, cursor, batchSize));
    assertSessionActive(session);
    stageChanges(connection, page.changes);
    ({ cursor, hasMore } = page);
    recordCount += page.changes.length;
    state.setState({
      failure: null,
      attemptCount: 0,
      restore: { step: 'downloading', cursor, recordCount },
    });

    await yieldToEventLoop();
    assertSessionActive(session);
    if (!isRestoreNeeded(context, session)) return null;
  }
  return cursor;
}

/** Returns the mode that needs no prompt, or null when the user must choose. */
function selectAutomaticMode(
  context: SyncContext,
  { accountId }: ActiveSession,
  summary: BackupSummary,
): RestoreMode | null {
  if (!hasLocalContent(context.connection)) {
    // Merge would upload the other account's goals and settings without the user's choice.
    const isAccountChange = isLinkedToOtherAccount(context.store.db, accountId);
    return summary.hasBackupRecords || isAccountChange ? 'replace' : 'merge';
  }
  const isFirstUpload =
    !summary.hasBackupRecords &&
    getAccountLink(context.store.db) === undefined &&
    !context.state.getState().isRestoreRequested;
  return isFirstUpload ? 'merge' : null;
}

function applyBackup(
  context: SyncContext,
  { accountId }: ActiveSession,
  { summary, cursor }: StagedBackup,
  mode: RestoreMode,
): void {
  context.store.write((writer) => {
    if (mode === 'merge') return prepareMerge(writer, accountId);
    replaceWithStagedBackup(context.connection);
    saveAccountLink(writer, { accountId, cursor });
  }, 'sync');
  releaseStagedBackup(context);
  context.state.setState(({ isRestoreRequested }) => ({
    isRestoreRequested: false,
    restore: isRestoreRequested ? { step: 'done', summary, mode } : { step: 'idle' },
  }));
}

/** An open prompt sends no other request, so this one notices an ended session or add-on. */
async function verifyAccess({ api, state }: SyncContext, session: ActiveSession): Promise<void> {
  const entitlement = await api.getEntitlement(session);
  assertSessionActive(session);
  state.setState({ entitlement });
}

/** If a restore is needed, downloads the backup and then applies it or prompts for Merge or Replace. */
export async function advanceRestore(context: SyncContext, session: ActiveSession): Promise<void> {
  const { state, connection } = context;
  const { step } = state.getState().restore;
  if (step === 'choosing') return verifyAccess(context, session);
  if (step === 'applying' || step === 'done') return;
  if (!isRestoreNeeded(context, session)) return discardRestore(context);
  try {
    const cursor = await downloadBackup(context, session);
    assertSessionActive(session);
    if (cursor === null) return discardRestore(context);

    // No `await` follows, so the user cannot log an entry between this check and a Replace.
    const backup = { summary: summarizeStagedBackup(connection), cursor };
    const mode = selectAutomaticMode(context, session, backup.summary);
    if (mode) applyBackup(context, session, backup, mode);
    else state.setState({ restore: { step: 'choosing', ...backup } });
  } catch (error) {
    // A 409 means that the server was restored from a backup, so the staged pages are not its records.
    if (hasErrorCode(error, 'cursor_ahead')) discardRestore(context);
    throw error;
  }
}

/** Applies the user's choice. On a failure it rejects, and the diary and the prompt remain. */
export async function chooseRestoreMode(context: SyncContext, mode: RestoreMode): Promise<void> {
  const { restore, session } = context.state.getState();
  if (restore.step !== 'choosing' || session === null) return;
  context.state.setState({ restore: { ...restore, step: 'applying' } });
  await yieldToEventLoop();
  if (session.signal.aborted) return;
  try {
    applyBackup(context, session, restore, mode);
  } catch (error) {
    context.state.setState({ restore });
    throw error;
  }
}

/** Keeps the counts of an open prompt true while the user edits the diary. */
export function refreshRestoreSummary({ state, connection }: SyncContext): void {
  const { restore } = state.getState();
  if (restore.step !== 'choosing') return;
  state.setState({ restore: { ...restore, summary: summarizeStagedBackup(connection) } });
}

export function requestRestore(context: SyncContext): void {
  if (context.state.getState().restore.step === 'done') discardRestore(context);
  context.state.setState({ isRestoreRequested: true });
}

/** Ends "Restore from backup". A prompt that the sign-in requires stays open. */
export function cancelRestore(context: SyncContext): void {
  context.state.setState({ isRestoreRequested: false });
  const { restore, session } = context.state.getState();
  const isChoiceNeeded = session !== null && isRestoreNeeded(context, session);
  if (restore.step === 'done' || (restore.step === 'choosing' && !isChoiceNeeded)) {
    discardRestore(context);
  }
}
