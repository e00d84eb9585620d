import type { Timestamp } from '@/lib/field-schemas';

export interface SubscriptionStatus {
  isPro: boolean;
  expiresAt: Timestamp | null;
}

/** Each method rejects with a `BillingError` for an expected failure. */
export interface BillingService {
  /** Resolves to the localised price, such as "£4.99 / month". */
  getOffer(): Promise<string>;
  purchase(): Promise<SubscriptionStatus>;
  restore(): Promise<SubscriptionStatus>;
  getEntitlement(): Promise<SubscriptionStatus>;
}

export type BillingErrorCode = 'cancelled' | 'network' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`);
    this.name = 'BillingError';
  }
}
