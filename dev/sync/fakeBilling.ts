import type { Billing, BillingResult } from '@/services/billing';

export const BILLING_BEHAVIORS = ['grant', 'fail', 'hang', 'refuse'] as const;
export type BillingBehavior = (typeof BILLING_BEHAVIORS)[number];

export interface FakeBilling extends Billing {
  behavior: BillingBehavior;
}

/** A store that charges nothing. The development server accepts its `sandbox:<id>` receipts. */
export function createFakeBilling(
  createId: () => string,
  behavior: BillingBehavior = 'grant',
): FakeBilling {
  let receipt: string | undefined;

  async function getEntitlement(): Promise<BillingResult> {
    if (billing.behavior === 'fail') throw new Error('The fake store is set to fail.');
    if (billing.behavior === 'hang') return new Promise(() => undefined);
    const checkedAt = Date.now();
    const isGranted = billing.behavior === 'grant' && receipt !== undefined;
    return isGranted ? { syncAddOn: true, checkedAt, receipt } : { syncAddOn: false, checkedAt };
  }

  const billing: FakeBilling = {
    behavior,
    getEntitlement,
    restore: getEntitlement,
    buy() {
      if (billing.behavior === 'grant') receipt = `sandbox:${createId()}`;
      return getEntitlement();
    },
  };
  return billing;
}
