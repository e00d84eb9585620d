import type { Job } from '../jobs/job';

function isActive(job: Job): boolean {
  return job.status !== 'completed' && job.declinedAt === null;
}

function compareByRecency(first: Job, second: Job): number {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

/** Ranks active jobs before completed and declined ones, each by most recent change. */
export function findRelevantJobs(jobs: readonly Job[], maxCount: number): Job[] {
  const activeJobs = jobs.filter(isActive).sort(compareByRecency);
  // Most jobs of a large database are inactive, so they are sorted only when needed.
  if (activeJobs.length >= maxCount) return activeJobs.slice(0, maxCount);

  const inactiveJobs = jobs.filter((job) => !isActive(job)).sort(compareByRecency);
  return activeJobs.concat(inactiveJobs).slice(0, maxCount);
}
