import { useState, type ReactElement } from 'react';

import type { Job } from '@/lib/jobs/job';
import { useAppSelector } from '@/store/hooks';
import { selectJob } from '@/store/jobs/job-selectors';

import { NotFoundScreen } from './not-found-screen';

interface JobLoaderProps {
  jobId: string;
  children: (job: Job) => ReactElement;
}

/** Renders `children` with the job, or says that a link is stale or the job was just deleted. */
export function JobLoader({ jobId, children }: JobLoaderProps): ReactElement {
  const job = useAppSelector((state) => selectJob(state, jobId));
  const [wasFound] = useState(job !== undefined);
  if (job) return children(job);
  return wasFound ? (
    <NotFoundScreen title="Job deleted" message="It is no longer on this phone." />
  ) : (
    <NotFoundScreen title="Job not found" message="It may have been deleted from this phone." />
  );
}
