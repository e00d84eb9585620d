/** @jest-environment ./tests/support/time-zone-environment.js */
import { getDefaultReminderTime } from './reminders';

test.each([
  ['Europe/Berlin', '2027-03-27T23:30:00+01:00', '2027-03-28T09:00:00+02:00'],
  ['America/Chicago', '2027-11-06T00:30:00-05:00', '2027-11-07T09:00:00-06:00'],
  ['Pacific/Auckland', '2027-04-03T12:00:00+13:00', '2027-04-04T09:00:00+12:00'],
])(
  'tomorrow is 09:00 local time across a daylight-saving change in %s',
  (timeZone, now, expected) => {
    globalThis.setTimeZone(timeZone);

    expect(getDefaultReminderTime(new Date(now), 1)).toEqual(new Date(expected));
  },
);
