import type { CostKind, CostLine, CostPhase } from '../jobs/cost-line';
import { multiplyAmount, sumAmounts } from '../money/decimal';

/** The fields of a cost line that pricing reads. */
export type PricedLine = Pick<CostLine, 'kind' | 'phase' | 'quantity' | 'unitCost'>;

export function calculateLineAmount({
  quantity,
  unitCost,
}: Pick<CostLine, 'quantity' | 'unitCost'>): number {
  return multiplyAmount(unitCost, quantity);
}

/** Returns the unrounded total of the lines in `phase`. */
export function sumCostLines(costLines: readonly PricedLine[], phase: CostPhase): number {
  return sumAmounts(costLines.filter((line) => line.phase === phase).map(calculateLineAmount));
}

export function sumCostsByKind(
  costLines: readonly PricedLine[],
  phase: CostPhase,
): Record<CostKind, number> {
  const amounts: Record<CostKind, number[]> = { labour: [], material: [], overhead: [], other: [] };
  for (const line of costLines) {
    if (line.phase === phase) amounts[line.kind].push(calculateLineAmount(line));
  }
  return {
    labour: sumAmounts(amounts.labour),
    material: sumAmounts(amounts.material),
    overhead: sumAmounts(amounts.overhead),
    other: sumAmounts(amounts.other),
  };
}
