import { jobSchema } from '@/lib/jobs/job';
import { calculateActuals } from '@/lib/pricing/actuals';
import { calculateClientTotal } from '@/lib/pricing/estimate';

import { serializeDatabase } from '../serialize-database';

import { generateDatabase } from './generate-database';
import { SAMPLE_DATA_SETS } from './sample-data-sets';

const now = new Date('2027-01-10T09:41:00Z');
const database = generateDatabase({ jobCount: 300, now, seed: 7 });
const jobs = Object.values(database.jobs);

test.each(['noJobs', 'threeJobs', 'fiveJobs', 'typicalYear', 'awkwardContent'])(
  'stores the %s data set without a schema violation',
  (name) => {
    expect(() => serializeDatabase(SAMPLE_DATA_SETS[name](now))).not.toThrow();
  },
);

test('generates jobs that satisfy the job schema', () => {
  expect(jobs.filter((job) => !jobSchema.safeParse(job).success)).toEqual([]);
});

test.each([0, 3, 5, 50])('generates exactly %i jobs', (jobCount) => {
  expect(Object.keys(generateDatabase({ jobCount, now, seed: 1 }).jobs)).toHaveLength(jobCount);
});

test('generates the same data from the same seed', () => {
  expect(generateDatabase({ jobCount: 300, now, seed: 7 })).toEqual(database);
});

test('generates different data from a different seed', () => {
  expect(generateDatabase({ jobCount: 300, now, seed: 8 })).not.toEqual(database);
});

test('generates about 18 cost lines a job', () => {
  const lineCount = jobs.flatMap((job) => job.costLines).length;

  expect(Math.round(lineCount / jobs.length)).toBe(18);
});

test('generates every status', () => {
  expect(new Set(jobs.map((job) => job.status)).size).toBe(4);
});

test('generates some jobs that made a loss', () => {
  expect(jobs.some((job) => calculateActuals(job).actualProfit < 0)).toBe(true);
});

test('stores the client of every job', () => {
  expect(jobs.filter((job) => !(job.clientId in database.clients))).toEqual([]);
});

test('orders the history of every job, ending no later than now', () => {
  const histories = jobs.map((job) => [
    job.createdAt,
    ...job.statusEvents.map((event) => event.at),
    job.updatedAt,
    now.toISOString(),
  ]);

  expect(histories).toEqual(histories.map((history) => [...history].sort()));
});

test.each([
  ['typicalYear', 'water-heater', 1068],
  ['typicalYear', 'washroom', 1600],
  ['typicalYear', 'flat-4-bathroom', 7440],
  ['typicalYear', 'outside-tap', 186],
  ['typicalYear', 'kitchen-pipework', 2310],
  ['awkwardContent', 'large-total', 12_345_678.9],
])('gives the %s job %s a client total of %d', (name, jobId, expectedTotal) => {
  const job = SAMPLE_DATA_SETS[name](now).jobs[jobId];

  expect(calculateClientTotal(job).clientTotal).toBe(expectedTotal);
});
