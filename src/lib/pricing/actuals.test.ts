import { buildCostLine } from '../../../tests/support/builders';
import { buildWashroomActuals } from '../../../tests/support/pricing-builders';

import { calculateActuals } from './actuals';

function compareWashroom(actualCostByKind, chosenPrice = 1333.33) {
  return calculateActuals({ costLines: buildWashroomActuals(actualCostByKind), chosenPrice });
}

test('subtracts the actual cost from the price', () => {
  expect(compareWashroom({ labour: 600, material: 350 })).toMatchObject({
    estimatedCost: 1000,
    actualCost: 950,
    actualProfit: 383.33,
    actualMarginPct: expect.closeTo(28.75),
  });
});

test('measures the overrun over the recorded kinds only', () => {
  expect(compareWashroom({ labour: 600, material: 350 })).toMatchObject({
    overrunPct: 18.75,
    overrunAmount: 150,
  });
});

test('compares each kind with its estimate, counting an unrecorded one as 0', () => {
  expect(compareWashroom({ labour: 600 }).kinds.slice(0, 2)).toEqual([
    {
      kind: 'labour',
      estimate: 500,
      actual: 600,
      isRecorded: true,
      variance: 100,
      variancePct: 20,
    },
    {
      kind: 'material',
      estimate: 300,
      actual: 0,
      isRecorded: false,
      variance: -300,
      variancePct: -100,
    },
  ]);
});

test('counts an actual line of 0 as recorded', () => {
  expect(compareWashroom({ labour: 0 })).toMatchObject({ hasActuals: true, overrunPct: -100 });
});

test('has no overrun without actuals', () => {
  expect(compareWashroom({})).toMatchObject({ hasActuals: false, overrunPct: null });
});

test('has no percentage against an estimate of 0', () => {
  const actuals = calculateActuals({
    costLines: [buildCostLine({ kind: 'labour', phase: 'actual' })],
    chosenPrice: 200,
  });
  expect(actuals.overrunPct).toBeNull();
  expect(actuals.kinds[0].variancePct).toBeNull();
});

test('has no actual margin at a price of 0', () => {
  expect(compareWashroom({ labour: 600 }, 0).actualMarginPct).toBeNull();
});
