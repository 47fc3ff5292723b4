import { ApiError } from '@/api/errors';
import type { Credentials, Session } from '@/api/types';
import { getAccountLink, prepareMerge } from '@/db/repositories/syncQueue';

import { discardRestore } from './restore';
import { INITIAL_SAVED_STATE } from './savedState';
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

/**
 * Resumes the stored session if it belongs to the saved account. iOS keeps the token after an
 * uninstall, when there is no saved account. A backup brings the account back without the token.
 */
export async function resumeSession(context: SyncContext): Promise<void> {
  const { account } = context.state.getState();
  if (account === null) return deleteStoredToken(context);
  const session = await context.sessionStore.read().catch(() => null);
  if (session?.accountId === account.id)
    context.state.setState({ session: activateSession(session) });
}

/** Cancels the session's requests and forgets it. The diary, its queue and `account` remain. */
function deactivateSession(context: SyncContext): void {
  context.state.getState().session?.abort();
  discardRestore(context);
  context.state.setState({ session: null, failure: null, attemptCount: 0, purchaseError: null });
}

/** Ends the session if `error` is a 401, and returns whether it was. */
export function endSessionIfRejected(context: SyncContext, error: unknown): boolean {
  if (!(error instanceof ApiError && error.status === 401)) return false;
  deactivateSession(context);
  void deleteStoredToken(context);
  return true;
}

export async function signIn(
  context: SyncContext,
  mode: SignInMode,
  credentials: Credentials,
): Promise<void> {
  const { api, store, sessionStore, state } = context;
  const session = await (mode === 'signUp' ? api.signUp(credentials) : api.logIn(credentials));
  const { accountId } = session;
  deactivateSession(context);

  // The server may have been restored from a backup, so a known account gets every record again.
  // This commits before the token is stored, so that a crash cannot skip it.
  const isKnownAccount = getAccountLink(store.db)?.accountId === accountId;
  if (isKnownAccount) store.write((writer) => prepareMerge(writer, accountId), 'sync');

  // Without secure storage the session still works until the app closes.
  await sessionStore.write(session).catch(() => undefined);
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
  context.state.setState(({ entitlement, receipt }) => ({
    account: null,
    entitlement: { ...entitlement, syncAddOn: entitlement.syncAddOn || receipt !== null },
  }));
  // If this request fails, the server's session expires unused.
  if (session) context.api.logOut({ token: session.token }).catch(() => undefined);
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
