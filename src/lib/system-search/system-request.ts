import { z } from 'zod/v3';

import { idSchema } from '../field-schemas';
import { toDecimal } from '../money/decimal';

import { QUICK_ACTIONS } from './quick-actions';
import { buildJobHref } from './search-record';

/** The unprocessed values of a search result, a quick action or an App Intent. */
export const systemRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('openHref'), href: z.string() }),
  z.object({ type: z.literal('findJobs'), query: z.string() }),
  z.object({ type: z.literal('findClientJobs'), clientName: z.string() }),
  z.object({ type: z.literal('calculatePrice'), cost: z.number(), marginPct: z.number() }),
]);

function isPublishedHref(href: string): boolean {
  if (QUICK_ACTIONS.some((action) => action.href === href)) return true;
  const jobId = href.slice(href.lastIndexOf('/') + 1);
  return idSchema.safeParse(jobId).success && href === buildJobHref(jobId);
}

/** Uses a decimal point and no exponent, which is the number format of every link. */
function formatLinkNumber(value: number): string {
  return Number.isFinite(value) ? toDecimal(value).toFixed() : String(value);
}

/**
 * Returns the route that `rawRequest` opens, or null when it is malformed or carries an href that
 * the app never publishes. Lengths and ranges are left to the screen, which can explain a refusal.
 */
export function resolveRequestHref(rawRequest: unknown): string | null {
  const { data: request } = systemRequestSchema.safeParse(rawRequest);
  if (request === undefined) return null;

  switch (request.type) {
    case 'openHref':
      return isPublishedHref(request.href) ? request.href : null;
    case 'findJobs':
      return `/search?q=${encodeURIComponent(request.query.trim())}`;
    case 'findClientJobs':
      return `/clients?q=${encodeURIComponent(request.clientName.trim())}`;
    case 'calculatePrice':
      return `/price?cost=${formatLinkNumber(request.cost)}&margin=${formatLinkNumber(request.marginPct)}`;
  }
}
