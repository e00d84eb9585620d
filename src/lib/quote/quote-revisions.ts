import type { BusinessProfile } from '../business/business-profile';
import type { Client } from '../clients/client';
import type { CalendarDate, Timestamp } from '../field-schemas';
import { isSameValue } from '../is-same-value';
import type { Job } from '../jobs/job';

import { buildQuoteDocument } from './build-quote-document';
import type { QuoteDocument } from './quote-document';

interface QuoteContext {
  client: Client;
  business: BusinessProfile;
  today: CalendarDate;
}

/** True when the client holds an older version of the quote than the job describes. */
export function hasPendingRevision(job: Job): boolean {
  if (job.status === 'draft') return false;
  return job.hasUnsharedChanges || job.quoteRevisions.at(-1)?.layout !== job.quoteLayout;
}

/** Returns the quote as sent, or the one that sending or sharing the job today would issue. */
export function getCurrentQuote(
  job: Job,
  { client, business, today }: QuoteContext,
): QuoteDocument {
  const sentQuote = job.quoteRevisions.at(-1)?.quote;
  if (sentQuote && job.status !== 'draft' && !hasPendingRevision(job)) return sentQuote;

  const revision = sentQuote?.revision ?? 0;
  const quote = buildQuoteDocument({ job, client, business, issuedOn: today, revision });
  // Moving a job back to draft and forward again on one day must not issue a second revision.
  const isUnchanged = job.status === 'draft' && isSameValue(quote, sentQuote);
  return isUnchanged ? quote : { ...quote, revision: revision + 1 };
}

/** Gives `quote` the dates of the shared draft, if that is otherwise the same document. */
export function applySharedDates(quote: QuoteDocument, { sharedDraftQuote }: Job): QuoteDocument {
  if (sharedDraftQuote === null) return quote;
  const { issuedOn, validUntil } = sharedDraftQuote;
  return isSameValue({ ...quote, issuedOn, validUntil }, sharedDraftQuote)
    ? sharedDraftQuote
    : quote;
}

/** Stores `quote`, a result of `getCurrentQuote`, as the version that the client holds. */
export function recordSentQuote(job: Job, quote: QuoteDocument, now: Timestamp): Job {
  const earlierRevisions = job.quoteRevisions.filter(
    (revision) => revision.quote.revision !== quote.revision,
  );
  return {
    ...job,
    isPriceFixed: true,
    sharedDraftQuote: null,
    hasUnsharedChanges: false,
    quoteRevisions: [...earlierRevisions, { layout: job.quoteLayout, createdAt: now, quote }],
  };
}
