import { buildCostLine, buildWashroomCostLines } from '../../../tests/support/builders';
import { buildCompletedJob, buildWashroomActuals } from '../../../tests/support/pricing-builders';

import { calculateOverrunHints, findOverrunTrends } from './overrun-hints';

const LABOUR_TREND = { kind: 'labour', overrunPct: 18, jobCount: 3 };
const LABOUR_CONTINGENCY = buildCostLine({ kind: 'labour', unitCost: 90, isContingency: true });

/** Each job estimates 500 of labour. */
function buildLabourJobs(jobCount, labour, overrides = {}, date = '2027-01-05') {
  return Array.from({ length: jobCount }, () => buildCompletedJob(date, { labour }, overrides));
}

function getHints(costLines) {
  return calculateOverrunHints([LABOUR_TREND], {
    costLines,
    chosenPrice: 1333.33,
    currency: 'GBP',
  });
}

test('finds a trend in three jobs that ran over by 5 %', () => {
  expect(findOverrunTrends(buildLabourJobs(3, 525), 'GBP')).toEqual([
    { kind: 'labour', overrunPct: 5, jobCount: 3 },
  ]);
});

test('finds no trend below 5 %', () => {
  expect(findOverrunTrends(buildLabourJobs(3, 524.99), 'GBP')).toEqual([]);
});

test('finds no trend in two jobs', () => {
  expect(findOverrunTrends(buildLabourJobs(2, 590), 'GBP')).toEqual([]);
});

test('considers only the last ten completed jobs', () => {
  const jobs = [...buildLabourJobs(10, 500), ...buildLabourJobs(3, 900, {}, '2026-06-15')];
  expect(findOverrunTrends(jobs, 'GBP')).toEqual([]);
});

test.each([{ currency: 'EUR' }, { status: 'accepted' }])('ignores jobs with %j', (overrides) => {
  expect(findOverrunTrends(buildLabourJobs(3, 590, overrides), 'GBP')).toEqual([]);
});

test('measures a trend against the estimate without its contingency', () => {
  const costLines = [...buildWashroomActuals({ labour: 590 }), LABOUR_CONTINGENCY];
  expect(findOverrunTrends(buildLabourJobs(3, 590, { costLines }), 'GBP')).toEqual([LABOUR_TREND]);
});

test('projects the allowance and the profit at the rate of the trend', () => {
  expect(getHints(buildWashroomCostLines())).toEqual([
    { ...LABOUR_TREND, allowance: 90, projectedProfit: 243.33 },
  ]);
});

test('gives no hint for a kind that the estimate lacks', () => {
  expect(getHints([buildCostLine({ kind: 'material' })])).toEqual([]);
});

test('gives no hint for a kind that has a contingency line', () => {
  expect(getHints([...buildWashroomCostLines(), LABOUR_CONTINGENCY])).toEqual([]);
});
