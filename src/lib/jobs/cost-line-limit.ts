import { MAX_COST_LINE_COUNT } from '../limits';
import { OperationError } from '../operation-error';

import type { CostLine } from './cost-line';

export function requireCostLineLimit(costLines: CostLine[]): void {
  if (costLines.length > MAX_COST_LINE_COUNT) {
    throw new OperationError(
      'tooManyCostLines',
      `costLineCount ${costLines.length} exceeds ${MAX_COST_LINE_COUNT}`,
    );
  }
}
