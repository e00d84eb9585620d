import type { BusinessProfile } from '@/lib/business/business-profile';
import type { Client } from '@/lib/clients/client';
import { EMPTY_DATABASE, type Database } from '@/lib/database/database';
import type { Job } from '@/lib/jobs/job';
import { DEFAULT_APP_PREFS } from '@/lib/prefs/app-prefs';
import type { SavedCost } from '@/lib/saved-costs/saved-cost';

import { buildJob, getTimestamp } from './build-job';
import type { SampleJob } from './sample-job';

const BUSINESS: Omit<BusinessProfile, 'updatedAt'> = {
  id: 'northside-plumbing',
  name: 'Northside Plumbing',
  contactLines: ['14 Canal Street, Leeds', '0113 496 0142'],
  logoId: null,
  currency: 'GBP',
  taxLabel: 'VAT',
  defaultTaxRate: 20,
  defaultLabourRate: 50,
  defaultMarginPct: 25,
  defaultTerms: 'Payment within 14 days of completion.',
  quoteValidityDays: 30,
};

/** Builds the data of a business that has created `samples`, which are oldest first. */
export function buildDatabase(samples: SampleJob[], now: Date): Database {
  const setUpAt = getTimestamp(now, (samples[0]?.createdDaysAgo ?? 0) + 1);
  const business = { ...BUSINESS, updatedAt: setUpAt };
  const clients: Record<string, Client> = {};

  const jobs = samples.map((sample, index) => {
    // The offset keeps the jobs of one day in the order of their references.
    const baseTime = new Date(now.getTime() - (samples.length - index) * 1000);
    const createdAt = getTimestamp(baseTime, sample.createdDaysAgo);
    const client = clients[sample.client.id] ?? {
      ...sample.client,
      createdAt,
      updatedAt: createdAt,
    };
    clients[client.id] = client;
    return buildJob(sample, { business, client, quoteNumber: index + 1, now, createdAt });
  });

  return {
    ...EMPTY_DATABASE,
    nextQuoteNumber: jobs.length + 1,
    business,
    prefs: {
      ...DEFAULT_APP_PREFS,
      onboarded: true,
      isDisclaimerAcknowledged: jobs.length > 0,
      dismissedTips: jobs.length > 0 ? ['suggestedPrice', 'actuals', 'searchAndVoice'] : [],
      lastBackupAt: jobs.length > 0 ? getTimestamp(now, 12) : null,
      updatedAt: setUpAt,
    },
    clients,
    jobs: indexById(jobs),
    savedCosts: indexById(collectSavedCosts(jobs)),
  };
}

function collectSavedCosts(jobs: Job[]): SavedCost[] {
  const savedCosts = new Map<string, SavedCost>();
  for (const { costLines, currency, createdAt } of jobs) {
    for (const { phase, kind, description, unit, unitCost } of costLines) {
      if (phase === 'actual' || description === '') continue;
      const key = [kind, currency, description].join('|');
      const previous = savedCosts.get(key);
      savedCosts.set(key, {
        id: previous?.id ?? `saved-cost-${savedCosts.size + 1}`,
        kind,
        description,
        unit,
        currency,
        unitCost,
        useCount: (previous?.useCount ?? 0) + 1,
        updatedAt: createdAt,
      });
    }
  }
  return [...savedCosts.values()];
}

function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}
