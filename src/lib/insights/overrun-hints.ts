import type { CostKind, CostLine } from '../jobs/cost-line';
import type { Job } from '../jobs/job';
import { applyPercentage, subtractAmounts } from '../money/decimal';
import { calculateActuals, type Actuals } from '../pricing/actuals';
import { sumCostLines, sumCostsByKind, type PricedLine } from '../pricing/cost-totals';

import { getCompletedAt } from './job-outcome';
import { calculateKindOverruns } from './kind-overruns';

const RECENT_JOB_COUNT = 10;
const MIN_TREND_JOB_COUNT = 3;
const MIN_TREND_OVERRUN_PCT = 5;

export interface OverrunTrend {
  kind: CostKind;
  overrunPct: number;
  jobCount: number;
}

export interface OverrunHint extends OverrunTrend {
  /** The amount of the contingency line that would cover `overrunPct`. */
  allowance: number;
  /** The profit at the current price if only this kind runs over by `overrunPct`. */
  projectedProfit: number;
}

interface HintInput {
  costLines: readonly (PricedLine & Pick<CostLine, 'isContingency'>)[];
  chosenPrice: number;
  currency: string;
}

function isEstimatedContingency(line: Pick<CostLine, 'phase' | 'isContingency'>): boolean {
  return line.phase === 'estimate' && line.isContingency;
}

function listRecentCompletedJobs(jobs: readonly Job[], currency: string): Job[] {
  return jobs
    .filter((job) => job.status === 'completed' && job.currency === currency)
    .map((job) => ({ job, completedMs: Date.parse(getCompletedAt(job) ?? job.updatedAt) }))
    .sort((first, second) => first.completedMs - second.completedMs)
    .slice(-RECENT_JOB_COUNT)
    .map(({ job }) => job);
}

/** Omits contingency, or accepting an allowance would hide the trend that justified it. */
function compareWithBaseEstimate({ costLines, chosenPrice }: Job): Actuals {
  return calculateActuals({
    costLines: costLines.filter((line) => !isEstimatedContingency(line)),
    chosenPrice,
  });
}

/** Finds the kinds that ran over across the most recently completed jobs in `currency`. */
export function findOverrunTrends(jobs: readonly Job[], currency: string): OverrunTrend[] {
  return calculateKindOverruns(listRecentCompletedJobs(jobs, currency).map(compareWithBaseEstimate))
    .filter(
      ({ jobCount, overrunPct }) =>
        jobCount >= MIN_TREND_JOB_COUNT && overrunPct >= MIN_TREND_OVERRUN_PCT,
    )
    .map(({ kind, overrunPct, jobCount }) => ({ kind, overrunPct, jobCount }));
}

/** Applies `trends` to the kinds that are estimated and have no contingency line yet. */
export function calculateOverrunHints(
  trends: readonly OverrunTrend[],
  { costLines, chosenPrice, currency }: HintInput,
): OverrunHint[] {
  const estimates = sumCostsByKind(costLines, 'estimate');
  const profit = subtractAmounts(chosenPrice, sumCostLines(costLines, 'estimate'));
  const coveredKinds = costLines.filter(isEstimatedContingency).map(({ kind }) => kind);
  return trends
    .filter(({ kind }) => !coveredKinds.includes(kind))
    .map((trend) => {
      const allowance = applyPercentage(estimates[trend.kind], trend.overrunPct, currency);
      return { ...trend, allowance, projectedProfit: subtractAmounts(profit, allowance) };
    })
    .filter(({ allowance }) => allowance > 0);
}
