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

/** Returns the kinds that at least one job both estimated and recorded, in `COST_KINDS` order. */
export function calculateKindOverruns(jobActuals: Actuals[]): KindOverrun[] {
  return COST_KINDS.flatMap((kind, kindIndex) => {
    const estimates = [];
    const actuals = [];
    let overrunJobCount = 0;
    for (const { kinds } of jobActuals) {
      const comparison = kinds[kindIndex];
      if (!comparison?.isRecorded || comparison.estimate === 0) continue;
      estimates.push(comparison.estimate);
      actuals.push(comparison.actual);
      if (comparison.variance > 0) overrunJobCount += 1;
    }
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
