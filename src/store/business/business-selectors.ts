import { getInitialBusinessValues, type BusinessValues } from '@/lib/business/business-form';
import type { BusinessProfile } from '@/lib/business/business-profile';
import { findRecord } from '@/lib/database/database';
import type { Job } from '@/lib/jobs/job';
import type { DeviceLocale } from '@/lib/locale/device-locale';

import { selectDatabase } from '../database/database-selectors';
import { selectIsJobLocked } from '../entitlement/entitlement-selectors';
import { selectJobsNewestFirst } from '../jobs/job-selectors';
import type { RootState } from '../store-types';

/** Throws before setup; no route renders before that. */
export function selectBusiness(state: RootState): BusinessProfile {
  const { business } = selectDatabase(state);
  if (business === null) throw new Error('The business profile has not been created');
  return business;
}

export function selectCurrency(state: RootState): string {
  return selectBusiness(state).currency;
}

export function selectLogoDataUri(state: RootState, logoId: string | null): string | null {
  return (logoId && findRecord(selectDatabase(state).logos, logoId)?.dataUri) || null;
}

/** What the business forms start from, before and after setup. */
export function selectBusinessValues(state: RootState, locale: DeviceLocale): BusinessValues {
  const { business, nextQuoteNumber } = selectDatabase(state);
  const logoDataUri = selectLogoDataUri(state, business?.logoId ?? null) ?? '';
  return { ...(business ?? getInitialBusinessValues(locale)), logoDataUri, nextQuoteNumber };
}

export function selectEditableDraftsInOtherCurrencies(state: RootState, currency: string): Job[] {
  return selectJobsNewestFirst(state).filter(
    (job) =>
      job.status === 'draft' && job.currency !== currency && !selectIsJobLocked(state, job.id),
  );
}
