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
