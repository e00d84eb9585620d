import { EMPTY_DATABASE, type Database } from '@/lib/database/database';

import { AWKWARD_JOBS } from './awkward-jobs';
import { buildDatabase } from './build-database';
import { FLAT_4_BATHROOM, OUTSIDE_TAP, WASHROOM } from './featured-jobs';
import { generateDatabase } from './generate-database';

const SEED = 1;

export const SAMPLE_DATA_SETS = {
  freshInstall: () => EMPTY_DATABASE,
  noJobs: (now) => buildDatabase([], now),
  threeJobs: (now) => buildDatabase([OUTSIDE_TAP, FLAT_4_BATHROOM, WASHROOM], now),
  fiveJobs: (now) => generateDatabase({ jobCount: 5, now, seed: SEED }),
  typicalYear: (now) => generateDatabase({ jobCount: 40, now, seed: SEED }),
  fiveThousandJobs: (now) => generateDatabase({ jobCount: 5_000, now, seed: SEED }),
  awkwardContent: (now) => buildDatabase(AWKWARD_JOBS, now),
} satisfies Record<string, (now: Date) => Database>;

export type SampleDataName = keyof typeof SAMPLE_DATA_SETS;
