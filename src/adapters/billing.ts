import { BillingError, type BillingService } from '@/services/billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The billing service of a build that has no store billing. It never grants Pro. */
export const unavailableBilling: BillingService = {
  getOffer: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: () => Promise.resolve({ isPro: false, expiresAt: null }),
};
