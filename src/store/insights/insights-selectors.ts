import { createSelector } from '@reduxjs/toolkit';

import { calculateInsights, type Insights, type InsightsPeriod } from '@/lib/insights/insights';
import { getJobOutcome } from '@/lib/insights/job-outcome';
import { findOverrunTrends, type OverrunTrend } from '@/lib/insights/overrun-hints';
import type { Job } from '@/lib/jobs/job';

import { selectCurrency } from '../business/business-selectors';
import { selectIsPro } from '../entitlement/entitlement-selectors';
import { selectJobsNewestFirst } from '../jobs/job-selectors';
import { selectToday } from '../session/session-slice';
import type { RootState } from '../store-types';

const NO_TRENDS: OverrunTrend[] = [];

const selectPeriodInsights = createSelector(
  [
    selectJobsNewestFirst,
    selectCurrency,
    selectToday,
    (_state: RootState, period: InsightsPeriod) => period,
  ],
  (jobs, currency, today, period) => calculateInsights(jobs, { currency, period, today }),
);

/** Returns null on the free plan. */
export function selectInsights(state: RootState, period: InsightsPeriod): Insights | null {
  return selectIsPro(state) ? selectPeriodInsights(state, period) : null;
}

const selectCurrencyTrends = createSelector(
  [selectJobsNewestFirst, (_state: RootState, currency: string) => currency],
  findOverrunTrends,
);

/** Returns no trends on the free plan. */
export function selectOverrunTrends(state: RootState, currency: string): OverrunTrend[] {
  return selectIsPro(state) ? selectCurrencyTrends(state, currency) : NO_TRENDS;
}

/** The jobs whose outcome is not cached yet. The cache is not state, so this is not memoised. */
export function selectUnpreparedJobs(state: RootState): Job[] {
  return selectJobsNewestFirst(state).filter((job) => !getJobOutcome.isCached(job));
}
