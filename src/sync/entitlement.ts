import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { ApiError, ConnectionError, describeError, hasErrorCode } from '@/api/errors';
import { BillingError, type BillingResult } from '@/services/billing';

import { endSessionIfRejected } from './account';
import {
  assertSessionActive,
  type ActiveSession,
  type PurchaseRequest,
  type SyncContext,
} from './state';
import { rejectOnTimeout } from './timing';

/** Longer than a request's timeout, because the store's sheet waits for the user. */
export const BILLING_TIMEOUT_MS = 30_000;

const TIMEOUT_MESSAGE =
  'The store isn’t answering. If a purchase goes through, sync unlocks by itself.';
const STORE_FAILURE_MESSAGE = 'Couldn’t reach the store. Check your connection and try again.';
const REFUSAL_MESSAGE = 'The purchase wasn’t completed, and you haven’t been charged.';

/** Returns the store's receipt, or null. A store that fails must not block an entitled account. */
async function findStoreReceipt({ billing }: SyncContext): Promise<string | null> {
  const timeoutError = new Error('Billing.getEntitlement timed out.');
  try {
    const result = await rejectOnTimeout(
      billing.getEntitlement(),
      REQUEST_TIMEOUT_MS,
      timeoutError,
    );
    return result.receipt ?? null;
  } catch {
    return null;
  }
}

/** Posts this phone's receipt if it has one, and stores the server's answer for the account. */
export async function checkEntitlement(
  context: SyncContext,
  session: ActiveSession,
): Promise<void> {
  const { api, state } = context;
  const savedReceipt = state.getState().receipt;
  const receipt = savedReceipt ?? (await findStoreReceipt(context));

  let receiptError: ApiError | undefined;
  const entitlement = await (receipt === null
    ? api.getEntitlement(session)
    : api.redeemReceipt(session, receipt).catch((error: unknown) => {
        if (!hasErrorCode(error, 'receipt_refused', 'receipt_taken')) throw error;
        receiptError = error;
        return api.getEntitlement(session);
      }));
  assertSessionActive(session);
  // A purchase that completed during the request has queued its own check.
  if (state.getState().receipt !== savedReceipt) return;

  state.setState({
    entitlement,
    receipt: receiptError?.code === 'receipt_refused' ? null : receipt,
    isEntitlementCheckDue: false,
    purchaseError: receiptError && !entitlement.syncAddOn ? receiptError.message : null,
  });
}

function savePurchase(
  { state }: SyncContext,
  { syncAddOn, checkedAt, receipt }: BillingResult,
): void {
  state.setState((current) => ({
    entitlement: { syncAddOn, checkedAt },
    receipt: receipt ?? current.receipt,
    isEntitlementCheckDue: true,
    purchaseError: null,
  }));
}

/** After the store found no purchase, asks whether the account has one from another device. */
async function restoreFromAccount(context: SyncContext): Promise<void> {
  const { session } = context.state.getState();
  if (session === null) {
    throw new BillingError(
      'No purchase was found on this phone. If you bought it on another device, sign in.',
    );
  }
  await checkEntitlement(context, session);
  const { entitlement, purchaseError } = context.state.getState();
  if (!entitlement.syncAddOn) {
    throw new BillingError(
      purchaseError ?? 'No purchase was found on this phone or in this account.',
    );
  }
}

function describePurchaseError(error: unknown): string {
  if (error instanceof BillingError) return error.message;
  const isFromServer = error instanceof ApiError || error instanceof ConnectionError;
  return isFromServer ? describeError(error) : STORE_FAILURE_MESSAGE;
}

/**
 * Buys or restores the add-on, and reports a failure in `purchaseError`. `onGranted` also runs for
 * a purchase that completes after the timeout.
 */
export async function requestPurchase(
  context: SyncContext,
  request: PurchaseRequest,
  onGranted: () => void,
): Promise<void> {
  const { billing, state } = context;
  const { purchaseRequest, session } = state.getState();
  if (purchaseRequest !== null) return;
  state.setState({ purchaseRequest: request, purchaseError: null });

  async function completePurchase(): Promise<void> {
    const result = await billing[request]();
    if (result.syncAddOn) savePurchase(context, result);
    else if (request === 'restore') await restoreFromAccount(context);
    else throw new BillingError(REFUSAL_MESSAGE);
    onGranted();
  }

  try {
    await rejectOnTimeout(
      completePurchase(),
      BILLING_TIMEOUT_MS,
      new BillingError(TIMEOUT_MESSAGE),
    );
  } catch (error) {
    if (session?.signal.aborted) return;
    if (!endSessionIfRejected(context, error)) {
      state.setState({ purchaseError: describePurchaseError(error) });
    }
  } finally {
    state.setState({ purchaseRequest: null });
  }
}
