import { resolveClient } from '@/lib/clients/resolve-client';
import type { DatabaseChanges } from '@/lib/database/apply-changes';
import { applyEstimate, createJob, isSentQuoteChanged } from '@/lib/estimate/apply-estimate';
import type { EstimateForm } from '@/lib/estimate/estimate-form';
import type { EstimateValues } from '@/lib/estimate/estimate-values';
import type { Timestamp } from '@/lib/field-schemas';
import { requireCostLineLimit } from '@/lib/jobs/cost-line-limit';
import type { Job } from '@/lib/jobs/job';
import { OperationError } from '@/lib/operation-error';
import { formatQuoteRef } from '@/lib/quote/quote-ref';
import { buildSavedCostUpserts } from '@/lib/saved-costs/saved-cost-upserts';

import { trackEvent } from '../analytics/track-event';
import { selectJobClient } from '../clients/client-selectors';
import { selectDatabase } from '../database/database-selectors';
import { commitChanges } from '../database/database-thunks';
import { selectCanCreateJob } from '../entitlement/entitlement-selectors';
import { requireEditableJob } from '../jobs/job-guards';
import { selectJob, selectJobCount } from '../jobs/job-selectors';
import type { AppThunk, RootState } from '../store-types';

function buildNewJob(
  state: RootState,
  values: EstimateValues,
  clientId: string,
  now: Timestamp,
): Job {
  if (!selectCanCreateJob(state)) {
    throw new OperationError('jobLimitReached', `jobCount ${selectJobCount(state)}`);
  }
  const { nextQuoteNumber, prefs } = selectDatabase(state);
  const quoteRef = formatQuoteRef(nextQuoteNumber);
  return createJob(values, { clientId, quoteRef, quoteLayout: prefs.defaultQuoteLayout }, now);
}

function buildEditedJob(
  state: RootState,
  values: EstimateValues,
  clientId: string,
  now: Timestamp,
): Job {
  const job = requireEditableJob(state, values.id);
  const hasUnsharedChanges =
    job.hasUnsharedChanges || isSentQuoteChanged(job, selectJobClient(state, job), values);
  return applyEstimate(job, values, { clientId, hasUnsharedChanges, updatedAt: now });
}

function buildEstimateChanges(
  state: RootState,
  values: EstimateValues,
  now: Timestamp,
  createId: () => string,
): DatabaseChanges {
  requireCostLineLimit(values.costLines);
  const { clients, savedCosts, nextQuoteNumber } = selectDatabase(state);
  const previousJob = selectJob(state, values.id);
  const currentClientId = previousJob?.clientId;
  const client = resolveClient(values.client, clients, { currentClientId, newId: createId(), now });
  const job = (previousJob ? buildEditedJob : buildNewJob)(state, values, client.id, now);
  return {
    nextQuoteNumber: previousJob ? nextQuoteNumber : nextQuoteNumber + 1,
    upserts: {
      clients: [client],
      jobs: [job],
      savedCosts: buildSavedCostUpserts(job, previousJob, savedCosts, createId),
    },
    deletedIds: { unsavedEstimates: [job.id] },
  };
}

/** Creates the job `values.id`, or replaces its estimate. */
export function saveEstimate(values: EstimateValues): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createId }) => {
    const isNewJob = selectJob(getState(), values.id) === undefined;
    await dispatch(
      commitChanges((state, now) => buildEstimateChanges(state, values, now, createId)),
    );
    if (isNewJob) {
      const jobsCount = selectJobCount(getState());
      dispatch(trackEvent('jobCreated', { jobsCount, costLineCount: values.costLines.length }));
    }
  };
}

/** Takes no slot and no quote number. */
export function autosaveEstimate(form: EstimateForm): AppThunk<Promise<void>> {
  return commitChanges((_state, now) => ({
    upserts: { unsavedEstimates: [{ id: form.jobId, form, updatedAt: now }] },
  }));
}

export function discardUnsavedEstimate(jobId: string): AppThunk<Promise<void>> {
  return commitChanges(() => ({ deletedIds: { unsavedEstimates: [jobId] } }));
}
