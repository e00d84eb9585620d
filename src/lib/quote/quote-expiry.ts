import type { CalendarDate } from '../field-schemas';
import type { Job } from '../jobs/job';

/** True when the latest revision of an unanswered quote was valid only until before `today`. */
export function isQuoteExpired(
  job: Pick<Job, 'status' | 'declinedAt' | 'quoteRevisions'>,
  today: CalendarDate,
): boolean {
  if (job.status !== 'sent' || job.declinedAt !== null) return false;
  const latestRevision = job.quoteRevisions.at(-1);
  return latestRevision !== undefined && latestRevision.quote.validUntil < today;
}
