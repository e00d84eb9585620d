import { splitIntoBatches } from '@/lib/batches';
import { getJobOutcome } from '@/lib/insights/job-outcome';

import type { ProgressListener } from '../export/write-export-file';
import type { AppThunk } from '../store-types';

import { selectUnpreparedJobs } from './insights-selectors';

/** The number of jobs whose outcomes take about one frame to calculate. */
export const OUTCOME_BATCH_SIZE = 250;

/** Caches each job's outcome in batches, so that `selectInsights` only has to add them up. */
export function prepareInsights(onProgress?: ProgressListener): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock }) => {
    const batches = splitIntoBatches(selectUnpreparedJobs(getState()), OUTCOME_BATCH_SIZE);
    for (const [batchIndex, jobs] of batches.entries()) {
      for (const job of jobs) getJobOutcome(job);
      onProgress?.((batchIndex + 1) / batches.length);
      await clock.yieldToEventLoop();
    }
  };
}
