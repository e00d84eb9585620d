import type { Collection } from '../database/database';
import type { Job } from '../jobs/job';

import type { Logo } from './logo';

/** Returns the logos that are neither `currentLogoId` nor on a sent quote of `jobs`. */
export function findUnusedLogoIds(
  logos: Collection<Logo>,
  jobs: Job[],
  currentLogoId: string | null,
): string[] {
  return Object.keys(logos).filter(
    (logoId) =>
      logoId !== currentLogoId &&
      !jobs.some((job) => job.quoteRevisions.some(({ quote }) => quote.logoId === logoId)),
  );
}
