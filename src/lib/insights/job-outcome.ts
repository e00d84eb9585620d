import { toCalendarDate } from '../dates/calendar-date';
import { getCalendarMonth, type CalendarMonth } from '../dates/calendar-month';
import type { Timestamp } from '../field-schemas';
import type { Job } from '../jobs/job';
import { memoizeByObject } from '../memoize';
import { calculateActuals, type Actuals } from '../pricing/actuals';

interface JobOutcome {
  /** Null unless the job is completed. */
  completedMonth: CalendarMonth | null;
  /** The client's answer to the quote, or null while there is none. */
  decision: { isWon: boolean; month: CalendarMonth } | null;
  actuals: Actuals;
}

/** Returns the time of the latest move to completed, or null unless `job` is completed. */
export function getCompletedAt(job: Job): Timestamp | null {
  if (job.status !== 'completed') return null;
  return job.statusEvents.filter(({ to }) => to === 'completed').at(-1)?.at ?? job.updatedAt;
}

function toLocalMonth(timestamp: Timestamp): CalendarMonth {
  return getCalendarMonth(toCalendarDate(new Date(timestamp)));
}

function findDecision(job: Job): JobOutcome['decision'] {
  if (job.declinedAt !== null) return { isWon: false, month: toLocalMonth(job.declinedAt) };
  if (job.status !== 'accepted' && job.status !== 'completed') return null;
  // A step back from completed also leads to accepted, but is not the client's decision.
  const acceptance = job.statusEvents
    .filter(({ from, to }) => from === 'sent' && to === 'accepted')
    .at(-1);
  return {
    isWon: true,
    month: toLocalMonth(acceptance?.at ?? getCompletedAt(job) ?? job.updatedAt),
  };
}

function calculateJobOutcome(job: Job): JobOutcome {
  const completedAt = getCompletedAt(job);
  return {
    completedMonth: completedAt === null ? null : toLocalMonth(completedAt),
    decision: findDecision(job),
    actuals: calculateActuals(job),
  };
}

export const getJobOutcome = memoizeByObject(calculateJobOutcome);
