import type { Job } from '@/lib/jobs/job';
import { OperationError } from '@/lib/operation-error';

import { selectIsJobLocked } from '../entitlement/entitlement-selectors';
import type { RootState } from '../store-types';

import { selectJob } from './job-selectors';

export function requireJob(state: RootState, jobId: string): Job {
  const job = selectJob(state, jobId);
  if (!job) throw new OperationError('jobNotFound', `jobId ${jobId}`);
  return job;
}

export function requireEditableJob(state: RootState, jobId: string): Job {
  const job = requireJob(state, jobId);
  if (selectIsJobLocked(state, jobId)) throw new OperationError('jobLocked', `jobId ${jobId}`);
  return job;
}
