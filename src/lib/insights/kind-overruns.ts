import { COST_KINDS, type CostKind } from '../jobs/cost-line';
import { calculatePercentage, subtractAmounts, sumAmounts } from '../money/decimal';
import type { Actuals } from '../pricing/actuals';

export interface KindOverrun {
  kind: CostKind;
  /** The total actual against the total estimate. */
  overrunPct: number;
  overrunJobCount: number;
  /** The number of jobs that have both an estimate and actuals for `kind`. */
  jobCount: number;
}

interface KindAmounts {
  kind: CostKind;
  estimates: number[];
  actuals: number[];
  overrunJobCount: number;
}

/** Reads each job once, which matters when thousands of them do not fit the processor's cache. */
function collectKindAmounts(jobActuals: Actuals[]): KindAmounts[] {
  const kindAmounts = COST_KINDS.map((kind): KindAmounts => ({
    kind,
    estimates: [],
    actuals: [],
    overrunJobCount: 0,
  }));
  for (const { kinds } of jobActuals) {
    kindAmounts.forEach((amounts, kindIndex) => {
      const comparison = kinds[kindIndex];
      if (!comparison?.isRecorded || comparison.estimate === 0) return;
      amounts.estimates.push(comparison.estimate);
      amounts.actuals.push(comparison.actual);
      if (comparison.variance > 0) amounts.overrunJobCount += 1;
    });
  }
  return kindAmounts;
}

/** Returns the kinds that at least one job both estimated and recorded, in `COST_KINDS` order. */
export function calculateKindOverruns(jobActuals: Actuals[]): KindOverrun[] {
  return collectKindAmounts(jobActuals).flatMap(({ kind, estimates, actuals, overrunJobCount }) => {
    const totalEstimate = sumAmounts(estimates);
    const overrunPct = calculatePercentage(
      subtractAmounts(sumAmounts(actuals), totalEstimate),
      totalEstimate,
    );
    return overrunPct === null
      ? []
      : [{ kind, overrunPct, overrunJobCount, jobCount: estimates.length }];
  });
}
