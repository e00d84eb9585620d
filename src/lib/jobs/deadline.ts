import { countDaysBetween } from '../dates/calendar-date';
import { formatShortDate, formatWeekday } from '../dates/format-date';
import type { CalendarDate } from '../field-schemas';
import type { DeviceLocale } from '../locale/device-locale';
import { formatCount } from '../numbers/format-number';

import type { Job } from './job';

type DeadlineFields = Pick<Job, 'deadline' | 'status' | 'declinedAt'>;

const DUE_SOON_DAYS = 7;
const DAYS_PER_WEEK = 7;

/** A completed or declined job has no deadline left to meet. */
function getOpenDeadline(job: DeadlineFields): CalendarDate | null {
  return job.status === 'completed' || job.declinedAt !== null ? null : job.deadline;
}

export function isOverdue(job: DeadlineFields, today: CalendarDate): boolean {
  const deadline = getOpenDeadline(job);
  return deadline !== null && deadline < today;
}

/** True for a deadline from `today` to 7 days after it, inclusive. */
export function isDueSoon(job: DeadlineFields, today: CalendarDate): boolean {
  const deadline = getOpenDeadline(job);
  return (
    deadline !== null && deadline >= today && countDaysBetween(today, deadline) <= DUE_SOON_DAYS
  );
}

export function describeDeadline(
  job: DeadlineFields,
  today: CalendarDate,
  locale: DeviceLocale,
): string | null {
  const deadline = getOpenDeadline(job);
  if (deadline === null) return null;
  const dayCount = countDaysBetween(today, deadline);
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} overdue`;
  if (dayCount === 0) return 'due today';
  if (dayCount === 1) return 'due tomorrow';
  if (dayCount < DAYS_PER_WEEK) return `due ${formatWeekday(deadline)}`;
  return `due ${formatShortDate(deadline, today, locale)}`;
}
