import { z } from 'zod/v3';

import { timestampSchema, type Timestamp } from '../field-schemas';

const GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** The cached result of the latest successful billing call. */
export const entitlementSchema = z.object({
  isPro: z.boolean(),
  /** After a lapse it keeps the end date, which distinguishes "Pro has ended" from "never Pro". */
  expiresAt: timestampSchema.nullable(),
  lastCheckedAt: timestampSchema.nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, expiresAt: null, lastCheckedAt: null };

/** A cached Pro entitlement holds for up to 7 days past `expiresAt`. */
export function isProActive({ isPro, expiresAt }: Entitlement, now: Timestamp): boolean {
  if (expiresAt === null) return isPro;
  return isPro && Date.parse(now) <= Date.parse(expiresAt) + GRACE_PERIOD_MS;
}

/** Returns the entitlement to cache after billing has reported a status as of `checkedAt`. */
export function applySubscriptionStatus(
  cachedEntitlement: Entitlement,
  { isPro, expiresAt }: Pick<Entitlement, 'isPro' | 'expiresAt'>,
  checkedAt: Timestamp,
): Entitlement {
  if (!isPro) {
    // Billing may forget a lapsed subscription; the date still explains why jobs are locked.
    return { isPro, expiresAt: expiresAt ?? cachedEntitlement.expiresAt, lastCheckedAt: checkedAt };
  }
  // While it retries a payment, billing reports Pro past `expiresAt`, and its answer is final.
  const isPastExpiry = expiresAt !== null && expiresAt < checkedAt;
  return { isPro, expiresAt: isPastExpiry ? checkedAt : expiresAt, lastCheckedAt: checkedAt };
}
