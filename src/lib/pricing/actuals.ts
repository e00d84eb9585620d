import { COST_KINDS, type CostKind } from '../jobs/cost-line';
import { calculatePercentage, subtractAmounts, sumAmounts } from '../money/decimal';

import { sumCostsByKind, type PricedLine } from './cost-totals';

export interface KindComparison {
  kind: CostKind;
  estimate: number;
  /** 0 when the kind is not recorded. */
  actual: number;
  /** True when the kind has an actual line, even one of amount 0. */
  isRecorded: boolean;
  variance: number;
  /** Null when `estimate` is 0. */
  variancePct: number | null;
}

export interface Actuals {
  estimatedCost: number;
  actualCost: number;
  actualProfit: number;
  /** Null when the price is 0. */
  actualMarginPct: number | null;
  /** Actual minus estimate over the recorded kinds only. */
  overrunAmount: number;
  /** Null when the recorded kinds have no estimate. */
  overrunPct: number | null;
  hasActuals: boolean;
  /** In `COST_KINDS` order. */
  kinds: KindComparison[];
}

function compareKinds(costLines: readonly PricedLine[]): KindComparison[] {
  const estimates = sumCostsByKind(costLines, 'estimate');
  const actuals = sumCostsByKind(costLines, 'actual');
  const actualLines = costLines.filter((line) => line.phase === 'actual');
  return COST_KINDS.map((kind) => {
    const variance = subtractAmounts(actuals[kind], estimates[kind]);
    return {
      kind,
      estimate: estimates[kind],
      actual: actuals[kind],
      isRecorded: actualLines.some((line) => line.kind === kind),
      variance,
      variancePct: calculatePercentage(variance, estimates[kind]),
    };
  });
}

export function calculateActuals({
  costLines,
  chosenPrice,
}: {
  costLines: readonly PricedLine[];
  chosenPrice: number;
}): Actuals {
  const kinds = compareKinds(costLines);
  const recordedKinds = kinds.filter(({ isRecorded }) => isRecorded);
  const recordedEstimate = sumAmounts(recordedKinds.map(({ estimate }) => estimate));
  const actualCost = sumAmounts(recordedKinds.map(({ actual }) => actual));
  const actualProfit = subtractAmounts(chosenPrice, actualCost);
  const overrunAmount = subtractAmounts(actualCost, recordedEstimate);
  return {
    estimatedCost: sumAmounts(kinds.map(({ estimate }) => estimate)),
    actualCost,
    actualProfit,
    actualMarginPct: calculatePercentage(actualProfit, chosenPrice),
    overrunAmount,
    overrunPct: calculatePercentage(overrunAmount, recordedEstimate),
    hasActuals: recordedKinds.length > 0,
    kinds,
  };
}

/** Returns the kinds that were estimated but have no actual line. */
export function listUnrecordedKinds({ kinds }: Actuals): KindComparison[] {
  return kinds.filter(({ estimate, isRecorded }) => estimate > 0 && !isRecorded);
}
