import { format } from 'date-fns/format';

import type { CalendarDate, Timestamp } from '../field-schemas';
import type { DeviceLocale } from '../locale/device-locale';
import { getIntlTag } from '../locale/intl-tag';
import { memoizeByKey } from '../memoize';

import { countDaysBetween, parseCalendarDate, toCalendarDate } from './calendar-date';

// date-fns formats the dates: the interface is English, and a cached `Intl.DateTimeFormat` would
// keep its time zone after the phone's has changed.
const DAY_FIRST_PATTERNS = {
  long: 'd MMMM yyyy',
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  weekdayPrefix: 'EEE ',
  month: { short: 'MMM', long: 'MMMM yyyy' },
};
type DatePatterns = typeof DAY_FIRST_PATTERNS;

const MONTH_FIRST_PATTERNS: DatePatterns = {
  ...DAY_FIRST_PATTERNS,
  long: 'MMMM d, yyyy',
  short: 'MMM d',
  shortWithYear: 'MMM d, yyyy',
  weekdayPrefix: 'EEE, ',
};

const MONTH_FIRST_REGIONS = new Set(['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'JP', 'KR', 'CN', 'TW']);

function getPatterns({ regionCode }: DeviceLocale): DatePatterns {
  return MONTH_FIRST_REGIONS.has(regionCode ?? '') ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
}

function getShortPattern(
  calendarDate: CalendarDate,
  today: CalendarDate,
  locale: DeviceLocale,
): string {
  const patterns = getPatterns(locale);
  const isCurrentYear = calendarDate.startsWith(today.slice(0, 'YYYY'.length));
  return isCurrentYear ? patterns.short : patterns.shortWithYear;
}

const getTimePattern = memoizeByKey(
  (locale: DeviceLocale) => locale.languageTag,
  (locale) => {
    const hourFormat = new Intl.DateTimeFormat(getIntlTag(locale), {
      hour: 'numeric',
      timeZone: 'UTC',
    });
    const is24HourClock = hourFormat.format(Date.UTC(2000, 0, 1, 13)).includes('13');
    return is24HourClock ? 'HH:mm' : 'h:mm a';
  },
);

/** Returns "4 January 2027". */
export function formatLongDate(calendarDate: CalendarDate, locale: DeviceLocale): string {
  return format(parseCalendarDate(calendarDate), getPatterns(locale).long);
}

/** Returns "12 Feb", with the year when it is not that of `today`. */
export function formatShortDate(
  calendarDate: CalendarDate,
  today: CalendarDate,
  locale: DeviceLocale,
): string {
  return format(parseCalendarDate(calendarDate), getShortPattern(calendarDate, today, locale));
}

/** Returns "Fri 15 Jan", with the year when it is not that of `today`. */
export function formatWeekdayDate(
  calendarDate: CalendarDate,
  today: CalendarDate,
  locale: DeviceLocale,
): string {
  const pattern = getPatterns(locale).weekdayPrefix + getShortPattern(calendarDate, today, locale);
  return format(parseCalendarDate(calendarDate), pattern);
}

/** Returns "Friday". */
export function formatWeekday(calendarDate: CalendarDate): string {
  return format(parseCalendarDate(calendarDate), 'EEEE');
}

/** Returns "14:05" or "2:05 PM". */
export function formatTime(date: Date, locale: DeviceLocale): string {
  return format(date, getTimePattern(locale));
}

/** Returns "8 Jan, 14:05" in the phone's time zone. */
export function formatDateTime(
  timestamp: Timestamp,
  today: CalendarDate,
  locale: DeviceLocale,
): string {
  const date = new Date(timestamp);
  return `${formatShortDate(toCalendarDate(date), today, locale)}, ${formatTime(date, locale)}`;
}

/** Formats `month`, given as `YYYY-MM`, as "Nov" or "November 2026". */
export function formatMonth(month: string, style: 'short' | 'long', locale: DeviceLocale): string {
  return format(parseCalendarDate(`${month}-01`), getPatterns(locale).month[style]);
}

/** A `calendarDate` after `today`, which a clock change can cause, reads "today". */
export function formatDaysAgo(calendarDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(calendarDate, today);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
}
