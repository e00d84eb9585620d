import { buildJob } from '../../../tests/support/builders';

import { findRelevantJobs } from './relevant-jobs';

const JANUARY = '2027-01-01T09:00:00.000Z';
const FEBRUARY = '2027-02-01T09:00:00.000Z';

const olderDraft = buildJob({ id: 'older-draft', updatedAt: JANUARY });
const newerDraft = buildJob({ id: 'newer-draft', updatedAt: FEBRUARY });

test('ranks the most recently changed job first', () => {
  expect(findRelevantJobs([olderDraft, newerDraft], 5)).toEqual([newerDraft, olderDraft]);
});

test('ranks an active job before a newer completed one', () => {
  const completedJob = buildJob({ status: 'completed', updatedAt: FEBRUARY });

  expect(findRelevantJobs([completedJob, olderDraft], 5)).toEqual([olderDraft, completedJob]);
});

test('ranks an active job before a newer declined one', () => {
  const declinedJob = buildJob({ status: 'sent', declinedAt: FEBRUARY, updatedAt: FEBRUARY });

  expect(findRelevantJobs([declinedJob, olderDraft], 5)).toEqual([olderDraft, declinedJob]);
});

test('returns at most maxCount jobs', () => {
  expect(findRelevantJobs([olderDraft, newerDraft], 1)).toEqual([newerDraft]);
});
