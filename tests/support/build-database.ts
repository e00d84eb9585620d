import { applyChanges } from '@/lib/database/apply-changes';
import { EMPTY_DATABASE } from '@/lib/database/database';
import { DEFAULT_APP_PREFS } from '@/lib/prefs/app-prefs';
import { parseQuoteNumber } from '@/lib/quote/quote-ref';

import { buildBusinessProfile, buildClient } from './builders';

/** A business that has finished setup. Pass `business: null` for a fresh install. */
export function buildDatabase({
  business = buildBusinessProfile(),
  jobs = [],
  clients = jobs.length > 0 ? [buildClient()] : [],
  savedCosts = [],
  logos = [],
  prefs = {},
  ...singletons
} = {}) {
  return applyChanges(EMPTY_DATABASE, {
    nextQuoteNumber: Math.max(0, ...jobs.map((job) => parseQuoteNumber(job.quoteRef))) + 1,
    business,
    prefs: { ...DEFAULT_APP_PREFS, onboarded: business !== null, ...prefs },
    upserts: { jobs, clients, savedCosts, logos },
    ...singletons,
  });
}
