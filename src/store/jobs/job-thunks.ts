import { findUnusedLogoIds } from '@/lib/business/unused-logos';
import type { Timestamp } from '@/lib/field-schemas';
import type { Job } from '@/lib/jobs/job';

import { trackEvent } from '../analytics/track-event';
import { selectDatabase } from '../database/database-selectors';
import { commitChanges } from '../database/database-thunks';
import type { AppThunk, RootState } from '../store-types';

import { requireEditableJob } from './job-guards';
import { selectJobCount } from './job-selectors';

/** Commits the result of `updateFields`, unless the job is missing or locked. */
export function updateJob(
  jobId: string,
  updateFields: (job: Job, state: RootState, now: Timestamp) => Partial<Job>,
): AppThunk<Promise<void>> {
  return commitChanges((state, now) => {
    const job = requireEditableJob(state, jobId);
    return { upserts: { jobs: [{ ...job, ...updateFields(job, state, now), updatedAt: now }] } };
  });
}

export function updateJobDetails(
  jobId: string,
  details: Partial<Pick<Job, 'deadline' | 'notes'>>,
): AppThunk<Promise<void>> {
  return updateJob(jobId, () => details);
}

/** Allowed on a locked job. Its lines, events and reminders are part of the record. */
export function deleteJob(jobId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      commitChanges((state) => {
        const { business, jobs, logos } = selectDatabase(state);
        const otherJobs = Object.values(jobs).filter(({ id }) => id !== jobId);
        const logoIds = findUnusedLogoIds(logos, otherJobs, business?.logoId ?? null);
        return { deletedIds: { jobs: [jobId], unsavedEstimates: [jobId], logos: logoIds } };
      }),
    );
    dispatch(trackEvent('jobDeleted', { jobsCount: selectJobCount(getState()) }));
  };
}
