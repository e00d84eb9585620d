import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isDueSoon } from '@/lib/jobs/deadline';
import type { Job } from '@/lib/jobs/job';
import { prioritizeUrgentJobs } from '@/lib/jobs/job-order';
import { buildJobSearchEntries, searchJobs } from '@/lib/jobs/job-search';
import { calculatePipeline } from '@/lib/jobs/pipeline';
import { splitSearchQuery } from '@/lib/search/search-text';

import { selectCurrency } from '../business/business-selectors';
import { selectClientsById } from '../clients/client-selectors';
import { selectToday } from '../session/session-slice';
import type { RootState } from '../store-types';

import { selectJobsNewestFirst } from './job-selectors';

export const selectPipeline = createSelector(
  [selectJobsNewestFirst, selectCurrency],
  calculatePipeline,
);

export const selectDueSoonCount = createSelector(
  [selectJobsNewestFirst, selectToday],
  (jobs, today) => jobs.filter((job) => isDueSoon(job, today)).length,
);

const selectJobsInListOrder = createSelector(
  [selectJobsNewestFirst, selectToday],
  prioritizeUrgentJobs,
);

const selectSearchEntries = createSelector(
  [selectJobsInListOrder, selectClientsById],
  buildJobSearchEntries,
);

const selectSearchMatches = createSelector(
  [selectSearchEntries, (_state: RootState, query: string) => query],
  (entries, query) => searchJobs(entries, splitSearchQuery(query)),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** The search text is prepared on the first query, not at launch. */
export function selectMatchingJobs(state: RootState, query: string): Job[] {
  return query.trim() === '' ? selectJobsInListOrder(state) : selectSearchMatches(state, query);
}
