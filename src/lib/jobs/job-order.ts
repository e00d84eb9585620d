import type { CalendarDate } from '../field-schemas';
import { parseQuoteNumber } from '../quote/quote-ref';

import { isDueSoon, isOverdue } from './deadline';
import type { Job } from './job';

export function compareJobsNewestFirst(left: Job, right: Job): number {
  if (left.createdAt !== right.createdAt) return left.createdAt < right.createdAt ? 1 : -1;
  return parseQuoteNumber(right.quoteRef) - parseQuoteNumber(left.quoteRef);
}

/** Moves the jobs that are overdue or due soon to the front, earliest deadline first. */
export function prioritizeUrgentJobs(jobs: readonly Job[], today: CalendarDate): Job[] {
  const urgentJobs: Job[] = [];
  const otherJobs: Job[] = [];
  for (const job of jobs) {
    (isOverdue(job, today) || isDueSoon(job, today) ? urgentJobs : otherJobs).push(job);
  }
  return urgentJobs.sort(compareByDeadline).concat(otherJobs);
}

function compareByDeadline(left: Job, right: Job): number {
  if (left.deadline === right.deadline) return 0;
  return (left.deadline ?? '') < (right.deadline ?? '') ? -1 : 1;
}
