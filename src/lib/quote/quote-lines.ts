import { COST_KIND_LABELS, getCostLineTitle, getUnitLabel } from '../jobs/cost-labels';
import { COST_KINDS, type CostLine } from '../jobs/cost-line';
import type { Job } from '../jobs/job';
import { allocateAmount } from '../pricing/allocate-amount';
import { calculateLineAmount, sumCostsByKind } from '../pricing/cost-totals';

import type { QuoteLine } from './quote-document';

/** A quote line before its cost is replaced by a share of the price. */
type CostedLine = Omit<QuoteLine, 'amount'> & { cost: number };

function isVisibleToClient({ phase, kind, isContingency }: CostLine): boolean {
  return phase === 'estimate' && kind !== 'overhead' && !isContingency;
}

function listCategories(costLines: CostLine[]): CostedLine[] {
  const costs = sumCostsByKind(costLines, 'estimate');
  // "Other" says nothing without another category beside it.
  if (costs.labour === 0 && costs.material === 0) return [];
  return COST_KINDS.filter((kind) => costs[kind] > 0).map((kind) => ({
    description: COST_KIND_LABELS[kind].plural,
    quantity: null,
    unit: '',
    cost: costs[kind],
  }));
}

function listItems(costLines: CostLine[]): CostedLine[] {
  return COST_KINDS.flatMap((kind) => costLines.filter((line) => line.kind === kind)).map(
    (line) => ({
      description: getCostLineTitle(line),
      quantity: line.quantity,
      unit: getUnitLabel(line),
      cost: calculateLineAmount(line),
    }),
  );
}

function listCostedLines({ quoteLayout, costLines }: Job): CostedLine[] {
  const visibleLines = costLines.filter(isVisibleToClient);
  switch (quoteLayout) {
    case 'byCategory':
      return listCategories(visibleLines);
    case 'eachItem':
      return listItems(visibleLines);
    case 'onePrice':
      return [];
  }
}

/**
 * Divides the price of `job` over its visible costs, which spreads overheads, contingency and
 * profit in proportion. With no visible cost, the one line is the job title.
 */
export function buildQuoteLines(job: Job): QuoteLine[] {
  const costedLines = listCostedLines(job);
  const costs = costedLines.map(({ cost }) => cost);
  if (costs.every((cost) => cost === 0)) {
    return [{ description: job.title, quantity: null, unit: '', amount: job.chosenPrice }];
  }
  const shares = allocateAmount(job.chosenPrice, costs, job.currency);
  return costedLines.map(({ description, quantity, unit }, index) => ({
    description,
    quantity,
    unit,
    amount: shares[index] ?? 0,
  }));
}
