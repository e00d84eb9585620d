/** @jest-environment ./tests/support/time-zone-environment.js */
import { buildJob } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { selectDueSoonCount } from '../jobs/job-list-selectors';

import { startClockSync } from './clock-sync';
import { selectToday } from './session-slice';

const HOUR_MS = 60 * 60 * 1000;
/** The instant at which 11 January 2027 starts in each time zone. */
const MIDNIGHTS = [
  ['Pacific/Auckland', '2027-01-10T11:00:00Z'],
  ['America/Chicago', '2027-01-11T06:00:00Z'],
  ['Europe/Berlin', '2027-01-10T23:00:00Z'],
];

async function startClock(timeZone, timeMs, options) {
  globalThis.setTimeZone(timeZone);
  const { store, services } = await createTestStore(options);
  jest.useFakeTimers({ now: timeMs });
  const stopSync = startClockSync(store, services);
  return { store, services, stopSync, getToday: () => selectToday(store.getState()) };
}

afterEach(() => jest.useRealTimers());

test.each(MIDNIGHTS)('today changes exactly at midnight in %s', async (timeZone, midnight) => {
  const { getToday } = await startClock(timeZone, Date.parse(midnight) - 90_500);

  jest.advanceTimersByTime(90_499);
  expect(getToday()).toBe('2027-01-10');
  jest.advanceTimersByTime(1);
  expect(getToday()).toBe('2027-01-11');
});

test.each(MIDNIGHTS)('today catches up on foreground in %s', async (timeZone, midnight) => {
  const { services, getToday } = await startClock(timeZone, Date.parse(midnight) - HOUR_MS);
  jest.setSystemTime(Date.parse(midnight));

  services.application.setForeground(true);

  expect(getToday()).toBe('2027-01-11');
});

test.each([
  ['Europe/Berlin', 23, '2027-03-28T00:00:00+01:00', '2027-03-29'],
  ['America/Chicago', 25, '2027-11-07T00:00:00-05:00', '2027-11-08'],
  ['Pacific/Auckland', 25, '2027-04-04T00:00:00+13:00', '2027-04-05'],
])(
  'a daylight-saving day in %s ends after %d hours',
  async (timeZone, hourCount, dayStart, nextDay) => {
    const { getToday } = await startClock(timeZone, Date.parse(dayStart));

    jest.advanceTimersByTime(hourCount * HOUR_MS - 1);
    expect(getToday()).not.toBe(nextDay);
    jest.advanceTimersByTime(1);
    expect(getToday()).toBe(nextDay);
  },
);

test('today follows a change of time zone on foreground', async () => {
  const { services, getToday } = await startClock(
    'America/Chicago',
    Date.parse('2027-01-10T18:00:00Z'),
  );
  globalThis.setTimeZone('Pacific/Auckland');

  services.application.setForeground(true);

  expect(getToday()).toBe('2027-01-11');
});

test('a job that is due today leaves the due count at midnight', async () => {
  const jobs = [buildJob({ deadline: '2027-01-10' })];
  const { store } = await startClock('Europe/Berlin', Date.parse('2027-01-10T22:00:00Z'), { jobs });
  expect(selectDueSoonCount(store.getState())).toBe(1);

  jest.advanceTimersByTime(HOUR_MS);

  expect(selectDueSoonCount(store.getState())).toBe(0);
});

test('leaves no timer when it is stopped', async () => {
  const { services, stopSync } = await startClock('Europe/Berlin', 0);
  services.application.setForeground(true);

  stopSync();

  expect(jest.getTimerCount()).toBe(0);
});
