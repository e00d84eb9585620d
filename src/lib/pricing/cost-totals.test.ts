import { buildCostLine } from '../../../tests/support/builders';
import {
  buildBathroomCostLines,
  buildWashroomActuals,
} from '../../../tests/support/pricing-builders';

import { calculateLineAmount, sumCostLines, sumCostsByKind } from './cost-totals';

test('keeps a line amount exact and unrounded', () => {
  expect(calculateLineAmount({ quantity: 18.5, unitCost: 24.99 })).toBe(462.315);
});

test('keeps a cost sum unrounded', () => {
  const costLines = [buildCostLine({ unitCost: 0.004 }), buildCostLine({ unitCost: 0.004 })];
  expect(sumCostLines(costLines, 'estimate')).toBe(0.008);
});

test('sums only the lines of the given phase', () => {
  expect(sumCostLines(buildWashroomActuals({ labour: 600 }), 'actual')).toBe(600);
});

test('sums each kind separately', () => {
  expect(sumCostsByKind(buildBathroomCostLines(), 'estimate')).toEqual({
    labour: 2240,
    material: 1658.69,
    overhead: 150,
    other: 500,
  });
});
