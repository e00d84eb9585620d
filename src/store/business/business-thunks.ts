import type { BusinessValues } from '@/lib/business/business-form';
import { findUnusedLogoIds } from '@/lib/business/unused-logos';
import { findRecord, type Database } from '@/lib/database/database';
import type { UnsavedEstimate } from '@/lib/estimate/estimate-form';
import type { Timestamp } from '@/lib/field-schemas';
import type { Job } from '@/lib/jobs/job';
import { calculateEstimate } from '@/lib/pricing/estimate';

import { selectDatabase } from '../database/database-selectors';
import { commitChanges } from '../database/database-thunks';
import type { AppThunk } from '../store-types';

import { selectEditableDraftsInOtherCurrencies } from './business-selectors';

/** Keeps the amounts and rounds the price to the minor unit of `currency`. */
function relabelCurrency(job: Job, currency: string, now: Timestamp): Job {
  const customPrice = job.isPriceFixed ? job.chosenPrice : null;
  const { chosenPrice } = calculateEstimate({ ...job, currency, customPrice });
  return { ...job, currency, chosenPrice, updatedAt: now };
}

/** Continuing one of these forms must not bring back the previous currency. */
function relabelUnsavedEstimates(
  { unsavedEstimates }: Database,
  jobs: Job[],
  currency: string,
): UnsavedEstimate[] {
  return jobs
    .flatMap((job) => findRecord(unsavedEstimates, job.id) ?? [])
    .map((estimate) => ({ ...estimate, form: { ...estimate.form, currency } }));
}

/** Creates or updates the profile. The first save also completes setup. */
export function saveBusiness(
  { logoDataUri, nextQuoteNumber, ...profileFields }: BusinessValues,
  { appliesCurrencyToDrafts = false } = {},
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { createId }) =>
    dispatch(
      commitChanges((state, now) => {
        const database = selectDatabase(state);
        const { business, prefs, logos, jobs } = database;
        const storedLogo = Object.values(logos).find(({ dataUri }) => dataUri === logoDataUri);
        const logo = logoDataUri
          ? (storedLogo ?? { id: createId(), dataUri: logoDataUri, updatedAt: now })
          : null;
        const logoId = logo?.id ?? null;
        const { currency } = profileFields;
        const drafts = appliesCurrencyToDrafts
          ? selectEditableDraftsInOtherCurrencies(state, currency)
          : [];
        return {
          // A job saved while the form was open has moved the counter past the form's value.
          nextQuoteNumber: Math.max(nextQuoteNumber, database.nextQuoteNumber),
          business: {
            ...profileFields,
            id: business?.id ?? createId(),
            logoId,
            updatedAt: now,
          },
          prefs: prefs.onboarded ? prefs : { ...prefs, onboarded: true },
          upserts: {
            logos: logo ? [logo] : [],
            jobs: drafts.map((job) => relabelCurrency(job, currency, now)),
            unsavedEstimates: relabelUnsavedEstimates(database, drafts, currency),
          },
          deletedIds: { logos: findUnusedLogoIds(logos, Object.values(jobs), logoId) },
        };
      }),
    );
}
