import type { CalendarDate } from '../field-schemas';

/** A month in the `YYYY-MM` format, so string order equals time order. */
export type CalendarMonth = string;

export function getCalendarMonth(calendarDate: CalendarDate): CalendarMonth {
  return calendarDate.slice(0, 'YYYY-MM'.length);
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getCalendarMonth(date.toISOString());
}

/** Lists the months from `firstMonth` to `lastMonth`, inclusive. */
export function listCalendarMonths(
  firstMonth: CalendarMonth,
  lastMonth: CalendarMonth,
): CalendarMonth[] {
  const months = [];
  for (let month = firstMonth; month <= lastMonth; month = addCalendarMonths(month, 1))
    months.push(month);
  return months;
}
