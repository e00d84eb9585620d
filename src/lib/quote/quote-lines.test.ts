import { Big } from 'big.js';
import * as fc from 'fast-check';

import { buildCostLine, buildJob, buildWashroomCostLines } from '../../../tests/support/builders';
import {
  buildBathroomCostLines,
  buildWashroomActuals,
} from '../../../tests/support/pricing-builders';
import { COST_KINDS } from '../jobs/cost-line';

import { QUOTE_LAYOUTS } from './quote-document';
import { buildQuoteLines } from './quote-lines';

const TITLE_LINE = {
  description: 'Refit staff washroom',
  quantity: null,
  unit: '',
  amount: 1333.33,
};

function listAmounts(overrides) {
  return buildQuoteLines(buildJob(overrides)).map(({ amount }) => amount);
}

test('shows shares of the price by category, with overheads spread over them', () => {
  expect(buildQuoteLines(buildJob())).toEqual([
    { description: 'Labour', quantity: null, unit: '', amount: 740.74 },
    { description: 'Materials', quantity: null, unit: '', amount: 444.44 },
    { description: 'Other', quantity: null, unit: '', amount: 148.15 },
  ]);
});

test('divides the bathroom refit by category', () => {
  expect(listAmounts({ costLines: buildBathroomCostLines(), chosenPrice: 6064.92 })).toEqual([
    3088.52, 2287, 689.4,
  ]);
});

test('shows each item with its quantity and unit, ordered by kind', () => {
  const job = buildJob({ quoteLayout: 'eachItem', costLines: buildWashroomCostLines().reverse() });
  expect(buildQuoteLines(job)).toEqual([
    { description: 'Strip out and fit', quantity: 10, unit: 'hours', amount: 740.74 },
    { description: 'WC, basin and fittings', quantity: 1, unit: '', amount: 444.44 },
    { description: 'Waste removal', quantity: 1, unit: '', amount: 148.15 },
  ]);
});

test('shows the job title as the one price', () => {
  expect(buildQuoteLines(buildJob({ quoteLayout: 'onePrice' }))).toEqual([TITLE_LINE]);
});

test.each(QUOTE_LAYOUTS)('shows the job title in %s when no cost is visible', (quoteLayout) => {
  const costLines = [buildCostLine({ kind: 'overhead' }), buildCostLine({ unitCost: 0 })];
  expect(buildQuoteLines(buildJob({ quoteLayout, costLines }))).toEqual([TITLE_LINE]);
});

test.each(['byCategory', 'eachItem'])(
  'spreads a contingency line like an overhead in %s',
  (quoteLayout) => {
    const costLines = [
      ...buildWashroomCostLines(),
      buildCostLine({ kind: 'labour', isContingency: true }),
    ];
    expect(listAmounts({ quoteLayout, costLines })).toEqual([740.74, 444.44, 148.15]);
  },
);

test('omits actual lines', () => {
  expect(
    listAmounts({ quoteLayout: 'eachItem', costLines: buildWashroomActuals({ labour: 600 }) }),
  ).toEqual([740.74, 444.44, 148.15]);
});

test('keeps an item of amount 0', () => {
  const costLines = [buildCostLine({ kind: 'labour' }), buildCostLine({ unitCost: 0 })];
  expect(listAmounts({ quoteLayout: 'eachItem', costLines })).toEqual([1333.33, 0]);
});

test('omits a category of amount 0', () => {
  const costLines = [buildCostLine({ kind: 'labour' }), buildCostLine({ unitCost: 0 })];
  expect(listAmounts({ costLines })).toEqual([1333.33]);
});

test('lines sum exactly to the price in every layout', () => {
  const lineArbitrary = fc.record({
    kind: fc.constantFrom(...COST_KINDS),
    quantity: fc.nat(1e8).map((units) => units / 1e4),
    unitCost: fc.nat().map((units) => units / 1e5),
    isContingency: fc.boolean(),
  });
  const jobArbitrary = fc.record({
    costLines: fc.array(lineArbitrary.map(buildCostLine)),
    chosenPrice: fc.nat().map((pence) => pence / 100),
    quoteLayout: fc.constantFrom(...QUOTE_LAYOUTS),
  });
  fc.assert(
    fc.property(jobArbitrary, (overrides) =>
      listAmounts(overrides)
        .reduce((sum, amount) => sum.plus(amount), new Big(0))
        .eq(overrides.chosenPrice),
    ),
  );
});
