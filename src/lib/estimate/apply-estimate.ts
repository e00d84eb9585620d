import type { Client } from '../clients/client';
import { isClientChanged } from '../clients/resolve-client';
import type { Timestamp } from '../field-schemas';
import { isSameValue } from '../is-same-value';
import { filterByPhase } from '../jobs/cost-line';
import type { Job } from '../jobs/job';

import type { EstimateValues } from './estimate-values';

/** The scalar fields of an estimate. The deadline is not one: the client never sees it. */
const ESTIMATE_FIELDS = [
  'title',
  'scope',
  'terms',
  'targetMarginPct',
  'chosenPrice',
  'taxRatePct',
  'depositPct',
] as const;

/** True when saving `values` would change a quote that the client already has. */
export function isSentQuoteChanged(job: Job, client: Client, values: EstimateValues): boolean {
  if (job.status === 'draft') return false;
  return (
    ESTIMATE_FIELDS.some((field) => job[field] !== values[field]) ||
    isClientChanged(values.client, client) ||
    !isSameValue(filterByPhase(job.costLines, 'estimate'), values.costLines)
  );
}

export function createJob(
  { client: _client, ...values }: EstimateValues,
  fields: Pick<Job, 'clientId' | 'quoteRef' | 'quoteLayout'>,
  now: Timestamp,
): Job {
  return {
    ...values,
    ...fields,
    notes: '',
    status: 'draft',
    sentAt: null,
    declinedAt: null,
    sharedDraftQuote: null,
    quoteRevisions: [],
    hasUnsharedChanges: false,
    statusEvents: [],
    reminders: [],
    createdAt: now,
    updatedAt: now,
  };
}

/** Replaces the estimate of `job` and keeps its actuals. */
export function applyEstimate(
  job: Job,
  { client: _client, ...values }: EstimateValues,
  fields: Pick<Job, 'clientId' | 'hasUnsharedChanges' | 'updatedAt'>,
): Job {
  return {
    ...job,
    ...values,
    ...fields,
    costLines: [...values.costLines, ...filterByPhase(job.costLines, 'actual')],
    isPriceFixed: values.isPriceFixed || job.status !== 'draft',
  };
}
