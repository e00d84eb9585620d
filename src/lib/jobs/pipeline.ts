import { sumAmounts } from '../money/decimal';

import type { Job } from './job';
import { isInPipeline } from './job-status';

interface Pipeline {
  /** Excludes tax. */
  value: number;
  /** Open jobs that `value` leaves out. */
  otherCurrencyJobCount: number;
}

export function calculatePipeline(jobs: readonly Job[], currency: string): Pipeline {
  const openJobs = jobs.filter(isInPipeline);
  const prices = openJobs.filter((job) => job.currency === currency).map((job) => job.chosenPrice);
  return { value: sumAmounts(prices), otherCurrencyJobCount: openJobs.length - prices.length };
}
