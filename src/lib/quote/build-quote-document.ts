import type { BusinessProfile } from '../business/business-profile';
import type { Client } from '../clients/client';
import { addCalendarDays } from '../dates/calendar-date';
import type { CalendarDate } from '../field-schemas';
import type { Job } from '../jobs/job';
import { calculateClientTotal, calculateDeposit } from '../pricing/estimate';

import type { QuoteDocument } from './quote-document';
import { buildQuoteLines } from './quote-lines';

interface QuoteSource {
  job: Job;
  client: Client;
  business: BusinessProfile;
  issuedOn: CalendarDate;
  revision: number;
}

function buildDeposit({ depositPct, currency }: Job, total: number): QuoteDocument['deposit'] {
  if (depositPct === null || depositPct === 0) return null;
  return { depositPct, ...calculateDeposit(total, depositPct, currency) };
}

export function buildQuoteDocument({
  job,
  client,
  business,
  issuedOn,
  revision,
}: QuoteSource): QuoteDocument {
  const { tax, clientTotal } = calculateClientTotal(job);
  return {
    quoteRef: job.quoteRef,
    revision,
    issuedOn,
    validUntil: addCalendarDays(issuedOn, business.quoteValidityDays),
    businessName: business.name,
    businessContactLines: business.contactLines,
    logoId: business.logoId,
    clientName: client.name,
    clientContact: client.contact,
    title: job.title,
    scope: job.scope,
    terms: job.terms,
    currency: job.currency,
    lines: buildQuoteLines(job),
    subtotal: job.chosenPrice,
    taxLabel: job.taxLabel,
    taxRatePct: job.taxRatePct,
    tax,
    total: clientTotal,
    deposit: buildDeposit(job, clientTotal),
  };
}
