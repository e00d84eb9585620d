import { filterByPhase, upsertCostLine, type CostKind, type CostLine } from '@/lib/jobs/cost-line';
import { requireCostLineLimit } from '@/lib/jobs/cost-line-limit';
import { canRecordActuals } from '@/lib/jobs/job-status';
import { OperationError } from '@/lib/operation-error';

import { trackEvent } from '../analytics/track-event';
import type { AppThunk } from '../store-types';

import { requireJob } from './job-guards';
import { updateJob } from './job-thunks';

function updateActuals(
  jobId: string,
  updateLines: (actualLines: CostLine[], estimateLines: CostLine[]) => CostLine[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      updateJob(jobId, (job) => {
        if (!canRecordActuals(job)) {
          throw new OperationError('actualsUnavailable', `status ${job.status}`);
        }
        const estimateLines = filterByPhase(job.costLines, 'estimate');
        const actualLines = updateLines(filterByPhase(job.costLines, 'actual'), estimateLines);
        requireCostLineLimit(actualLines);
        return { costLines: [...estimateLines, ...actualLines] };
      }),
    );
    const { costLines } = requireJob(getState(), jobId);
    const costLineCount = filterByPhase(costLines, 'actual').length;
    dispatch(trackEvent('actualsRecorded', { costLineCount }));
  };
}

export function saveActualLine(jobId: string, line: CostLine): AppThunk<Promise<void>> {
  return updateActuals(jobId, (actualLines) =>
    upsertCostLine(actualLines, { ...line, phase: 'actual' }),
  );
}

export function removeActualLine(jobId: string, lineId: string): AppThunk<Promise<void>> {
  return updateActuals(jobId, (actualLines) => actualLines.filter(({ id }) => id !== lineId));
}

/**
 * Records the estimate of `kind` as its actual cost, unless it already has an actual line. A job
 * that went to plan did not spend its allowance, so that is not copied.
 */
export function copyEstimateToActuals(jobId: string, kind: CostKind): AppThunk<Promise<void>> {
  return (dispatch, _getState, { createId }) =>
    dispatch(
      updateActuals(jobId, (actualLines, estimateLines) => {
        if (actualLines.some((line) => line.kind === kind)) return actualLines;
        const copiedLines = estimateLines
          .filter((line) => line.kind === kind && !line.isContingency)
          .map((line): CostLine => ({ ...line, id: createId(), phase: 'actual' }));
        return [...actualLines, ...copiedLines];
      }),
    );
}
