import { createSelector } from '@reduxjs/toolkit';

import { findRecord, type Collection } from '@/lib/database/database';
import type { Job } from '@/lib/jobs/job';
import { compareJobsNewestFirst } from '@/lib/jobs/job-order';

import { selectDatabase } from '../database/database-selectors';
import type { RootState } from '../store-types';

function selectJobsById(state: RootState): Collection<Job> {
  return selectDatabase(state).jobs;
}

export function selectJob(state: RootState, jobId: string): Job | undefined {
  return findRecord(selectJobsById(state), jobId);
}

export const selectJobCount = createSelector([selectJobsById], (jobs) => Object.keys(jobs).length);

export const selectJobsNewestFirst = createSelector([selectJobsById], (jobs) =>
  Object.values(jobs).sort(compareJobsNewestFirst),
);
