import { buildJob } from '../../../tests/support/builders';
import { buildStatusEvent } from '../../../tests/support/pricing-builders';

import { getJobOutcome } from './job-outcome';

const REOPENED_EVENTS = [
  buildStatusEvent('sent', 'accepted', '2026-09-15'),
  buildStatusEvent('accepted', 'completed', '2026-10-15'),
  buildStatusEvent('completed', 'accepted', '2026-11-15'),
];

test('dates a job by its latest move to completed', () => {
  const statusEvents = [
    ...REOPENED_EVENTS,
    buildStatusEvent('accepted', 'completed', '2026-12-15'),
  ];
  expect(getJobOutcome(buildJob({ status: 'completed', statusEvents })).completedMonth).toBe(
    '2026-12',
  );
});

test('a reopened job has no completion month', () => {
  expect(
    getJobOutcome(buildJob({ status: 'accepted', statusEvents: REOPENED_EVENTS })).completedMonth,
  ).toBeNull();
});

test('reopening a job does not move the date it was won', () => {
  expect(
    getJobOutcome(buildJob({ status: 'accepted', statusEvents: REOPENED_EVENTS })).decision,
  ).toEqual({ isWon: true, month: '2026-09' });
});

test('dates a completed job without history by its last update', () => {
  expect(getJobOutcome(buildJob({ status: 'completed' })).completedMonth).toBe('2027-01');
});

test('calculates the outcome of a job object once', () => {
  const job = buildJob();
  expect(getJobOutcome(job)).toBe(getJobOutcome(job));
});
