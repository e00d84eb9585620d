import type { OverrunHint } from '../insights/overrun-hints';
import { COST_KIND_LABELS } from '../jobs/cost-labels';
import type { CostLine } from '../jobs/cost-line';

export function createContingencyLine({ kind, allowance }: OverrunHint, id: string): CostLine {
  return {
    id,
    kind,
    phase: 'estimate',
    description: `${COST_KIND_LABELS[kind].singular} allowance`,
    quantity: 1,
    unit: '',
    unitCost: allowance,
    isContingency: true,
  };
}
