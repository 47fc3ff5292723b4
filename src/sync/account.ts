import { hasErrorCode } from '@/api/errors';
import type { Credentials, Session } from '@/api/types';
import { getAccountLink, prepareMerge } from '@/db/repositories/syncQueue';

import { discardRestore } from './restore';
import { INITIAL_SAVED_STATE, loadSavedState, type SavedState } from './savedState';
import type { ActiveSession, SyncContext } from './state';

export type SignInMode = 'signIn' | 'signUp';

function activateSession({ token, accountId }: Session): ActiveSession {
  const controller = new AbortController();
  return { token, accountId, signal: controller.signal, abort: () => controller.abort() };
}

/** A token that cannot be deleted is never used again, because no saved account names it. */
async function deleteStoredToken({ sessionStore }: SyncContext): Promise<void> {
  await sessionStore.clear().catch(() => undefined);
}

/** An OS backup restores only the user database, so its link is what makes the app ask for sign-in. */
function recoverAccountFromLink({ store, state }: SyncContext): void {
  const link = getAccountLink(store.db);
  if (link) state.setState({ account: { id: link.accountId, email: '' } });
}

/**
 * Loads the saved state, and resumes the stored session if it belongs to the saved account. iOS
 * keeps the token after an uninstall, when there is no saved account.
 */
export async function resumeSession(context: SyncContext): Promise<void> {
  const { state, storage, sessionStore } = context;
  let savedState: SavedState | null;
  try {
    savedState = await loadSavedState(storage);
  } catch {
    // The token is kept, because the next start may read the account that names it.
    return recoverAccountFromLink(context);
  }
  if (savedState) state.setState(savedState);
  else recoverAccountFromLink(context);

  if (!savedState?.account) return deleteStoredToken(context);
  const session = await sessionStore.read().catch(() => null);
  if (session?.accountId === savedState.account.id) {
    state.setState({ session: activateSession(session) });
  }
}

/** If this request fails, the server's session expires unused. */
function revokeSession({ api }: SyncContext, { token }: Session): void {
  api.logOut({ token }).catch(() => undefined);
}

/** Cancels the session's requests and forgets it. The diary, its queue and `account` remain. */
function deactivateSession(context: SyncContext): void {
  context.state.getState().session?.abort();
  discardRestore(context);
  context.state.setState({ session: null, failure: null, attemptCount: 0, purchaseError: null });
}

/** Ends the session if `error` is the API's 401, not a proxy's, and returns whether it was. */
export function endSessionIfRejected(context: SyncContext, error: unknown): boolean {
  if (!hasErrorCode(error, 'invalid_session')) return false;
  deactivateSession(context);
  void deleteStoredToken(context);
  return true;
}

/** A sign-out before this resolves cancels the sign-in. */
export async function signIn(
  context: SyncContext,
  mode: SignInMode,
  credentials: Credentials,
): Promise<void> {
  const { api, store, sessionStore, state } = context;
  const { signOutCount } = state.getState();
  const isCancelled = (): boolean => state.getState().signOutCount !== signOutCount;
  const session = await (mode === 'signUp' ? api.signUp(credentials) : api.logIn(credentials));
  if (isCancelled()) return revokeSession(context, session);
  const { accountId } = session;
  deactivateSession(context);

  // The server may have been restored from a backup, so a known account gets every record again.
  // This commits before the token is stored, so that a crash cannot skip it.
  const isKnownAccount = getAccountLink(store.db)?.accountId === accountId;
  if (isKnownAccount) store.write((writer) => prepareMerge(writer, accountId), 'sync');

  // Without secure storage the session still works until the app closes.
  await sessionStore.write(session).catch(() => undefined);
  if (isCancelled()) {
    revokeSession(context, session);
    return deleteStoredToken(context);
  }
  state.setState(({ lastSyncAt }) => ({
    session: activateSession(session),
    account: { id: accountId, email: credentials.email },
    isEntitlementCheckDue: true,
    lastSyncAt: isKnownAccount ? lastSyncAt : null,
  }));
}

/** Signs out at once, also offline, and keeps the diary. */
export async function signOut(context: SyncContext): Promise<void> {
  const { session } = context.state.getState();
  deactivateSession(context);
  context.state.setState(({ entitlement, receipt, signOutCount }) => ({
    account: null,
    signOutCount: signOutCount + 1,
    entitlement: { ...entitlement, syncAddOn: entitlement.syncAddOn || receipt !== null },
  }));
  if (session) revokeSession(context, session);
  await deleteStoredToken(context);
}

/** Erases the account on the server and signs out. The diary and this phone's purchase remain. */
export async function deleteAccount(context: SyncContext, password: string): Promise<void> {
  const { api, state } = context;
  const { session } = state.getState();
  if (session === null) return;
  try {
    // No signal: the deletion ends the session, which must not cancel the deletion's own response.
    await api.deleteAccount({ token: session.token }, password);
  } catch (error) {
    if (!session.signal.aborted) endSessionIfRejected(context, error);
    throw error;
  }
  deactivateSession(context);
  state.setState({ entitlement: INITIAL_SAVED_STATE.entitlement, lastSyncAt: null });
  await signOut(context);
}
