/** @jest-environment ./tests/support/time-zone-environment.js */
import { buildJob } from '../../../tests/support/builders';
import { UK_LOCALE } from '../../../tests/support/locales';
import { getJobOutcome } from '../insights/job-outcome';

import {
  addCalendarDays,
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
} from './calendar-date';
import { formatDateTime, formatLongDate } from './format-date';

// Santiago starts daylight saving at midnight, so one of its days has no 00:00.
const TIME_ZONES = ['Pacific/Auckland', 'America/Chicago', 'Europe/Berlin', 'America/Santiago'];

test.each([
  ['Pacific/Auckland', -780],
  ['America/Chicago', 360],
  ['Europe/Berlin', -60],
])('the test environment switches the process to %s', (timeZone, expectedOffsetMinutes) => {
  setTimeZone(timeZone);
  expect(new Date('2027-01-15T12:00:00Z').getTimezoneOffset()).toBe(expectedOffsetMinutes);
});

test.each([
  ['Pacific/Auckland', '2027-01-10T11:00:00.000Z'],
  ['America/Chicago', '2027-01-11T06:00:00.000Z'],
  ['Europe/Berlin', '2027-01-10T23:00:00.000Z'],
])('the day changes at local midnight in %s', (timeZone, midnight) => {
  setTimeZone(timeZone);
  expect(toCalendarDate(new Date(Date.parse(midnight) - 1))).toBe('2027-01-10');
  expect(toCalendarDate(new Date(midnight))).toBe('2027-01-11');
});

test.each(TIME_ZONES)('every day of a year survives parsing and formatting in %s', (timeZone) => {
  setTimeZone(timeZone);
  const days = Array.from({ length: 365 }, (_, index) => addCalendarDays('2027-01-01', index));
  expect(days.map(parseCalendarDate).map(toCalendarDate)).toEqual(days);
});

test.each(TIME_ZONES)('a deadline reads the same in %s', (timeZone) => {
  setTimeZone(timeZone);
  expect(formatLongDate('2027-01-01', UK_LOCALE)).toBe('1 January 2027');
});

test.each([
  ['Pacific/Auckland', '2027-04-03', '2027-04-05'],
  ['Pacific/Auckland', '2027-09-25', '2027-09-27'],
  ['America/Chicago', '2027-03-13', '2027-03-15'],
  ['America/Chicago', '2027-11-06', '2027-11-08'],
  ['Europe/Berlin', '2027-03-27', '2027-03-29'],
  ['Europe/Berlin', '2027-10-30', '2027-11-01'],
])('day arithmetic ignores the daylight-saving change in %s after %s', (timeZone, from, to) => {
  setTimeZone(timeZone);
  expect(countDaysBetween(from, to)).toBe(2);
  expect(addCalendarDays(from, 2)).toBe(to);
});

test.each([
  ['Pacific/Auckland', '9 Jan, 03:05'],
  ['America/Chicago', '8 Jan, 08:05'],
  ['Europe/Berlin', '8 Jan, 15:05'],
])('a timestamp shows the local time of %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(formatDateTime('2027-01-08T14:05:00.000Z', '2027-01-10', UK_LOCALE)).toBe(expected);
});

test.each([
  ['Pacific/Auckland', '2027-01'],
  ['America/Chicago', '2026-12'],
  ['Europe/Berlin', '2027-01'],
])('a job belongs to its local month of completion in %s', (timeZone, expectedMonth) => {
  setTimeZone(timeZone);
  const statusEvents = [
    { id: 'event-1', from: 'accepted', to: 'completed', at: '2026-12-31T23:30:00.000Z' },
  ];
  expect(getJobOutcome(buildJob({ status: 'completed', statusEvents })).completedMonth).toBe(
    expectedMonth,
  );
});
