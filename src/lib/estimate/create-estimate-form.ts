import type { BusinessProfile } from '../business/business-profile';
import type { Client } from '../clients/client';
import { filterByPhase } from '../jobs/cost-line';
import type { Job } from '../jobs/job';
import type { DeviceLocale } from '../locale/device-locale';
import { formatDecimalInput } from '../numbers/format-number';
import { calculateEstimate } from '../pricing/estimate';

import type { ClientEntry, EstimateForm } from './estimate-form';
import { formatPriceInput } from './format-price-input';

interface NewFormContext {
  locale: DeviceLocale;
  createId: () => string;
}

/** Values that a link or another screen passes to a new estimate. */
interface EstimatePrefill {
  client?: Client;
  cost?: number;
  marginPct?: number;
  taxRatePct?: number;
}

export function toClientEntry({ id, name, contact }: Client): ClientEntry {
  return { id, name, contact };
}

export function getPriceEntry(job: Job, locale: DeviceLocale): EstimateForm['priceEntry'] {
  return job.isPriceFixed
    ? { source: 'price', text: formatPriceInput(job.chosenPrice, job.currency, locale) }
    : { source: 'suggested' };
}

export function createBlankForm(
  business: BusinessProfile,
  { client, cost, marginPct, taxRatePct }: EstimatePrefill,
  { locale, createId }: NewFormContext,
): EstimateForm {
  const separator = locale.decimalSeparator;
  return {
    jobId: createId(),
    currency: business.currency,
    taxLabel: business.taxLabel,
    title: '',
    client: client ? toClientEntry(client) : { id: null, name: '', contact: '' },
    deadline: null,
    scope: '',
    terms: business.defaultTerms,
    costLines: cost
      ? [
          {
            id: createId(),
            kind: 'other',
            phase: 'estimate',
            description: '',
            quantity: 1,
            unit: '',
            unitCost: cost,
            isContingency: false,
          },
        ]
      : [],
    marginText: formatDecimalInput(marginPct ?? business.defaultMarginPct, separator),
    priceEntry: { source: 'suggested' },
    taxRateText: formatDecimalInput(taxRatePct ?? business.defaultTaxRate, separator),
    depositText: '',
  };
}

export function createFormFromJob(job: Job, client: Client, locale: DeviceLocale): EstimateForm {
  const separator = locale.decimalSeparator;
  return {
    jobId: job.id,
    currency: job.currency,
    taxLabel: job.taxLabel,
    title: job.title,
    client: toClientEntry(client),
    deadline: job.deadline,
    scope: job.scope,
    terms: job.terms,
    costLines: filterByPhase(job.costLines, 'estimate'),
    marginText: formatDecimalInput(job.targetMarginPct, separator),
    priceEntry: getPriceEntry(job, locale),
    taxRateText: formatDecimalInput(job.taxRatePct, separator),
    depositText: job.depositPct === null ? '' : formatDecimalInput(job.depositPct, separator),
  };
}

/** A price that sending fixed at the suggested one follows the costs again in the copy. */
export function createDuplicateForm(
  job: Job,
  client: Client,
  { locale, createId }: NewFormContext,
): EstimateForm {
  const { suggestedPrice } = calculateEstimate({ ...job, customPrice: null });
  const isPriceFixed = job.chosenPrice !== suggestedPrice;
  const form = createFormFromJob({ ...job, isPriceFixed }, client, locale);
  return {
    ...form,
    jobId: createId(),
    deadline: null,
    costLines: form.costLines.map((line) => ({ ...line, id: createId() })),
  };
}
