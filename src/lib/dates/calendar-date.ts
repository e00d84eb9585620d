import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '../field-schemas';

// `Date.parse` reads a calendar date as UTC midnight, and every UTC day has this length.
const DAY_MS = 24 * 60 * 60 * 1000;

function formatUtcDay(timeMs: number): CalendarDate {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the day of `date` in the phone's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return formatUtcDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Returns the start of `calendarDate` in the phone's time zone. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDay(Date.parse(calendarDate) + dayCount * DAY_MS);
}

/** The result is negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
