import { selectDatabase } from '../database/database-selectors';
import { commitChanges } from '../database/database-thunks';
import type { AppThunk } from '../store-types';

import { selectEditableDraftsNotIn } from './business-selectors';

import type { BusinessValues } from '@/lib/business/business-form';
import type { Logo } from '@/lib/business/logo';
import type { Database } from '@/lib/database/database';
import type { Timestamp } from '@/lib/field-schemas';
import type { Job } from '@/lib/jobs/job';
import { OperationError } from '@/lib/operation-error';
import { calculateEstimate } from '@/lib/pricing/estimate';

/** Keeps the amounts and rounds the price to the minor unit of `currency`. */
function relabelCurrency(job: Job, currency: string, now: Timestamp): Job {
  const customPrice = job.isPriceFixed ? job.chosenPrice : null;
  const { chosenPrice } = calculateEstimate({ ...job, currency, customPrice });
  return { ...job, currency, chosenPrice, updatedAt: now };
}

function findUnusedLogoIds({ logos, jobs }: Database, currentLogo: Logo | null): string[] {
  const otherLogoIds = Object.keys(logos).filter((id) => id !== currentLogo?.id);
  return otherLogoIds.filter(
    (id) =>
      !Object.values(jobs).some((job) =>
        job.quoteRevisions.some(({ quote }) => quote.logoId === id),
      ),
  );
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
        const { business, prefs, logos } = database;
        if (nextQuoteNumber < database.nextQuoteNumber) {
          const detail = `${nextQuoteNumber} is below ${database.nextQuoteNumber}`;
          throw new OperationError('quoteNumberUsed', detail);
        }

        const storedLogo = Object.values(logos).find(({ dataUri }) => dataUri === logoDataUri);
        const logo = logoDataUri
          ? (storedLogo ?? { id: createId(), dataUri: logoDataUri, updatedAt: now })
          : null;
        const { currency } = profileFields;
        const drafts = appliesCurrencyToDrafts ? selectEditableDraftsNotIn(state, currency) : [];
        return {
          nextQuoteNumber,
          business: {
            ...profileFields,
            id: business?.id ?? createId(),
            logoId: logo?.id ?? null,
            updatedAt: now,
          },
          prefs: prefs.onboarded ? prefs : { ...prefs, onboarded: true },
          upserts: {
            logos: logo ? [logo] : [],
            jobs: drafts.map((job) => relabelCurrency(job, currency, now)),
          },
          deletedIds: { logos: findUnusedLogoIds(database, logo) },
        };
      }),
    );
}
