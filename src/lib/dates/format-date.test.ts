import { GERMAN_LOCALE, UK_LOCALE, US_LOCALE } from '../../../tests/support/locales';

import {
  formatDaysAgo,
  formatLongDate,
  formatMonth,
  formatShortDate,
  formatTime,
  formatWeekdayDate,
} from './format-date';

const TODAY = '2027-01-10';

test.each([
  ['4 January 2027', UK_LOCALE],
  ['January 4, 2027', US_LOCALE],
  ['4 January 2027', GERMAN_LOCALE],
])('writes the long date %s in English, in the order of the region', (expected, locale) => {
  expect(formatLongDate('2027-01-04', locale)).toBe(expected);
});

test('omits the current year from a short date', () => {
  expect(formatShortDate('2027-02-12', TODAY, UK_LOCALE)).toBe('12 Feb');
});

test('adds any other year to a short date', () => {
  expect(formatShortDate('2026-12-30', TODAY, UK_LOCALE)).toBe('30 Dec 2026');
});

test.each([
  ['Fri 15 Jan', UK_LOCALE],
  ['Fri, Jan 15', US_LOCALE],
])('writes the weekday date %s', (expected, locale) => {
  expect(formatWeekdayDate('2027-01-15', TODAY, locale)).toBe(expected);
});

test.each([
  ['14:05', UK_LOCALE],
  ['14:05', GERMAN_LOCALE],
  ['2:05 PM', US_LOCALE],
])('writes the time %s in the clock format of the locale', (expected, locale) => {
  expect(formatTime(new Date(2027, 0, 8, 14, 5), locale)).toBe(expected);
});

test.each([
  ['short', 'Nov'],
  ['long', 'November 2026'],
])('writes a %s month as %s', (style, expected) => {
  expect(formatMonth('2026-11', style, UK_LOCALE)).toBe(expected);
});

test.each([
  ['2027-01-11', 'today'],
  ['2027-01-10', 'today'],
  ['2027-01-09', 'yesterday'],
  ['2027-01-07', '3 days ago'],
])('describes %s as %s', (calendarDate, expected) => {
  expect(formatDaysAgo(calendarDate, TODAY)).toBe(expected);
});
