import type { ApiClient } from '@/api/client';

import { BillingError, type Billing, type BillingResult } from './billing';
import type { SessionStore } from './syncServices';

/** The `Billing` of a build without a store: it reads the account's entitlement and sells nothing. */
export function createAccountBilling(api: ApiClient, sessionStore: SessionStore): Billing {
  async function getEntitlement(): Promise<BillingResult> {
    const session = await sessionStore.read();
    return session ? api.getEntitlement(session) : { syncAddOn: false, checkedAt: Date.now() };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async buy() {
      throw new BillingError(
        'The add-on isn’t sold in this version. If your account has it, tap Restore purchase.',
      );
    },
  };
}
