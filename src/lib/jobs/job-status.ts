import { JOB_STATUSES, type Job, type JobStatus } from './job';

/** Declined is a flag on a sent job, but lists treat it as a status of its own. */
export type JobStage = JobStatus | 'declined';

export const JOB_STAGES: JobStage[] = [...JOB_STATUSES, 'declined'];

export const JOB_STAGE_LABELS: Record<JobStage, string> = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  completed: 'Completed',
  declined: 'Declined',
};

export function getJobStage(job: Job): JobStage {
  return job.declinedAt === null ? job.status : 'declined';
}

export function getNextStatus(status: JobStatus): JobStatus | undefined {
  return JOB_STATUSES[JOB_STATUSES.indexOf(status) + 1];
}

export function getPreviousStatus(status: JobStatus): JobStatus | undefined {
  return JOB_STATUSES[JOB_STATUSES.indexOf(status) - 1];
}

/** A job moves one step at a time, and a declined job must be reopened first. */
export function canChangeStatus(job: Job, status: JobStatus): boolean {
  const isAdjacent =
    status === getNextStatus(job.status) || status === getPreviousStatus(job.status);
  return isAdjacent && job.declinedAt === null;
}

export function canRecordActuals({ status }: Job): boolean {
  return status === 'accepted' || status === 'completed';
}

export function isInPipeline(job: Job): boolean {
  const stage = getJobStage(job);
  return stage === 'sent' || stage === 'accepted';
}

/** Each group keeps the order of `jobs`. */
export function groupJobsByStage(jobs: readonly Job[]): Record<JobStage, Job[]> {
  const groups: Record<JobStage, Job[]> = {
    draft: [],
    sent: [],
    accepted: [],
    completed: [],
    declined: [],
  };
  for (const job of jobs) groups[getJobStage(job)].push(job);
  return groups;
}
