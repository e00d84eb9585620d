import type { Database } from '@/lib/database/database';

import { buildDatabase } from './build-database';
import { FEATURED_JOBS } from './featured-jobs';
import { generateClients } from './generate-clients';
import { generateJob } from './generate-job';
import { createRandom } from './random';

const JOBS_PER_CLIENT = 3;
const MAX_JOBS_PER_YEAR = 500;
const DAYS_PER_YEAR = 365;
/** Older than every featured job. */
const MIN_AGE_DAYS = 14;

interface GeneratorOptions {
  jobCount: number;
  now: Date;
  seed: number;
}

/** Returns the same data for the same options. The newest jobs are the featured jobs. */
export function generateDatabase({ jobCount, now, seed }: GeneratorOptions): Database {
  const random = createRandom(seed);
  const featuredJobs = FEATURED_JOBS.slice(0, jobCount);
  const generatedCount = jobCount - featuredJobs.length;
  const clients = generateClients(random, Math.ceil(generatedCount / JOBS_PER_CLIENT));
  const spanDays = DAYS_PER_YEAR * Math.max(1, jobCount / MAX_JOBS_PER_YEAR) - MIN_AGE_DAYS;

  const generatedJobs = Array.from({ length: generatedCount }, (_, index) =>
    generateJob(random, {
      id: `job-${index + 1}`,
      client: random.pickItem(clients),
      createdDaysAgo: MIN_AGE_DAYS + Math.round(spanDays * (1 - (index + 1) / generatedCount)),
    }),
  );
  return buildDatabase([...generatedJobs, ...featuredJobs], now);
}
