import type { Entitlement } from '@/api/types';

export interface BillingResult extends Entitlement {
  /** The store's opaque proof of purchase, which the server verifies. */
  receipt?: string;
}

/** A failure whose `message` is written for the user. */
export class BillingError extends Error {
  override readonly name = 'BillingError';
}

/** The app's view of a store. A refused or cancelled purchase resolves without `syncAddOn`. */
export interface Billing {
  getEntitlement(): Promise<BillingResult>;
  buy(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
}
