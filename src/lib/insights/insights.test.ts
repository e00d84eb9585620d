import { buildCostLine, buildJob } from '../../../tests/support/builders';
import { buildCompletedJob } from '../../../tests/support/pricing-builders';

import { calculateInsights } from './insights';

const TODAY = '2027-01-10';

function getInsights(jobs, period = 'allTime') {
  return calculateInsights(jobs, { currency: 'GBP', period, today: TODAY });
}

function buildDeclinedJob(date) {
  return buildJob({ status: 'sent', declinedAt: `${date}T12:00:00.000Z` });
}

test('has no averages without jobs', () => {
  expect(getInsights([])).toMatchObject({
    revenue: 0,
    averageOverrunPct: null,
    winRatePct: null,
    kinds: [],
  });
});

test('revenue covers every completed job and no other', () => {
  const jobs = [
    buildCompletedJob(TODAY, { labour: 600 }),
    buildCompletedJob(TODAY),
    buildJob({ status: 'accepted' }),
  ];
  expect(getInsights(jobs)).toMatchObject({ revenue: 2666.66 });
});

test('actual profit leaves out and lists the jobs without actuals', () => {
  const jobWithoutActuals = buildCompletedJob(TODAY);
  expect(
    getInsights([buildCompletedJob(TODAY, { labour: 600, material: 350 }), jobWithoutActuals]),
  ).toMatchObject({
    actualProfit: 383.33,
    jobsWithActualsCount: 1,
    jobsWithoutActuals: [jobWithoutActuals],
  });
});

test('lists the jobs that have an estimated kind unrecorded', () => {
  const partialJob = buildCompletedJob(TODAY, { labour: 600 });
  const materialOnlyJob = buildCompletedJob(
    TODAY,
    {},
    { costLines: [buildCostLine(), buildCostLine({ phase: 'actual' })] },
  );
  expect(
    getInsights([partialJob, materialOnlyJob, buildCompletedJob(TODAY)]).jobsWithUnrecordedKind,
  ).toEqual([partialJob]);
});

test('the average overrun is the mean over jobs', () => {
  expect(
    getInsights([
      buildCompletedJob(TODAY, { labour: 600 }),
      buildCompletedJob(TODAY, { other: 90 }),
    ]).averageOverrunPct,
  ).toBe(5);
});

test('the average overrun leaves out a job whose recorded kinds have no estimate', () => {
  const unestimatedJob = buildCompletedJob(
    TODAY,
    {},
    { costLines: [buildCostLine({ phase: 'actual' })] },
  );
  expect(
    getInsights([buildCompletedJob(TODAY, { labour: 600 }), unestimatedJob]).averageOverrunPct,
  ).toBe(20);
});

test('leaves out and counts the jobs in another currency', () => {
  const jobs = [buildCompletedJob(TODAY), buildCompletedJob(TODAY, {}, { currency: 'EUR' })];
  expect(getInsights(jobs)).toMatchObject({ revenue: 1333.33, otherCurrencyJobCount: 1 });
});

test.each([
  ['allTime', 3, 13],
  ['twelveMonths', 2, 12],
  ['thisMonth', 1, 1],
])('%s covers %d of the jobs over %d months', (period, jobCount, monthCount) => {
  const jobs = ['2026-01-20', '2026-02-10', TODAY].map((date) => buildCompletedJob(date));
  const insights = getInsights(jobs, period);
  expect(insights.jobsWithActualsCount + insights.jobsWithoutActuals.length).toBe(jobCount);
  expect(insights.months).toHaveLength(monthCount);
});

test('months run without gaps up to the current one', () => {
  expect(getInsights([buildCompletedJob('2026-11-15', { labour: 1500 })]).months).toEqual([
    { month: '2026-11', revenue: 1333.33, actualProfit: -166.67, jobCount: 1 },
    { month: '2026-12', revenue: 0, actualProfit: 0, jobCount: 0 },
    { month: '2027-01', revenue: 0, actualProfit: 0, jobCount: 0 },
  ]);
});

test('counts a job dated in a future month in the current one', () => {
  expect(getInsights([buildCompletedJob('2027-03-15')]).months).toMatchObject([
    { month: '2027-01', jobCount: 1 },
  ]);
});

test('compares each kind in total over the jobs that recorded it', () => {
  const jobs = [
    buildCompletedJob(TODAY, { labour: 650, other: 96 }),
    buildCompletedJob(TODAY, { labour: 450 }),
  ];
  expect(getInsights(jobs).kinds).toEqual([
    { kind: 'labour', overrunPct: 10, overrunJobCount: 1, jobCount: 2 },
    { kind: 'other', overrunPct: -4, overrunJobCount: 0, jobCount: 1 },
  ]);
});

test('lists the five largest overruns first', () => {
  const jobs = [510, 560, 520, 550, 530, 540].map((labour) => buildCompletedJob(TODAY, { labour }));
  expect(getInsights(jobs).topOverruns.map(({ overrunAmount }) => overrunAmount)).toEqual([
    60, 50, 40, 30, 20,
  ]);
});

test('does not list a job that met its estimate as an overrun', () => {
  expect(getInsights([buildCompletedJob(TODAY, { labour: 500 })]).topOverruns).toEqual([]);
});

test('the win rate is the share of decided quotes that were accepted', () => {
  const wonJobs = [
    buildCompletedJob(TODAY),
    buildCompletedJob(TODAY),
    buildJob({ status: 'accepted' }),
  ];
  expect(
    getInsights([...wonJobs, buildDeclinedJob(TODAY), buildJob({ status: 'sent' })]),
  ).toMatchObject({ winRatePct: 75 });
});

test('the win rate covers only the decisions of the period', () => {
  expect(
    getInsights([buildCompletedJob(TODAY), buildDeclinedJob('2026-12-15')], 'thisMonth').winRatePct,
  ).toBe(100);
});
