import type { Job, JobStatus } from '@/lib/jobs/job';
import { canChangeStatus } from '@/lib/jobs/job-status';
import { OperationError } from '@/lib/operation-error';
import { applySharedDates, recordSentQuote } from '@/lib/quote/quote-revisions';

import { trackEvent } from '../analytics/track-event';
import { selectCurrentQuote } from '../quote/quote-selectors';
import type { AppThunk } from '../store-types';

import { updateJob } from './job-thunks';

export function changeJobStatus(jobId: string, status: JobStatus): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { createId }) => {
    await dispatch(
      updateJob(jobId, (job, state, now): Partial<Job> => {
        if (!canChangeStatus(job, status)) {
          throw new OperationError('invalidStatusChange', `from ${job.status} to ${status}`);
        }
        const event = { id: createId(), from: job.status, to: status, at: now };
        const fields = { status, statusEvents: [...job.statusEvents, event] };
        if (job.status === 'draft') {
          const quote = applySharedDates(selectCurrentQuote(state, job), job);
          const sentJob = recordSentQuote(job, quote, now);
          return { ...sentJob, ...fields, sentAt: now };
        }
        return status === 'draft' ? { ...fields, sentAt: null } : fields;
      }),
    );
    dispatch(trackEvent('jobStatusChanged', {}));
  };
}

export function setJobDeclined(jobId: string, isDeclined: boolean): AppThunk<Promise<void>> {
  return updateJob(jobId, (job, _state, now) => {
    if (job.status !== 'sent') {
      throw new OperationError(
        'invalidStatusChange',
        `status ${job.status} must be sent to set declinedAt`,
      );
    }
    return { declinedAt: isDeclined ? now : null };
  });
}
