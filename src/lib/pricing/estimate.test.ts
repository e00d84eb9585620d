import { Big } from 'big.js';
import * as fc from 'fast-check';

import { buildCostLine, buildWashroomCostLines } from '../../../tests/support/builders';
import {
  buildBathroomCostLines,
  buildWashroomActuals,
} from '../../../tests/support/pricing-builders';

import {
  calculateClientTotal,
  calculateDeposit,
  calculateEstimate,
  calculatePriceForTotal,
  convertMarginToMarkup,
} from './estimate';

const poundsArbitrary = fc.integer({ min: 0, max: 1e13 }).map((pence) => pence / 100);
const rateArbitrary = fc.integer({ min: 0, max: 1e6 }).map((units) => units / 1e4);

function estimateJob(overrides) {
  return calculateEstimate({
    costLines: buildWashroomCostLines(),
    targetMarginPct: 25,
    customPrice: null,
    taxRatePct: 20,
    currency: 'GBP',
    ...overrides,
  });
}

function calculateTotal(chosenPrice, taxRatePct) {
  return calculateClientTotal({ chosenPrice, taxRatePct, currency: 'GBP' }).clientTotal;
}

test('prices a cost of 1,000 at 1,333.33 for a margin of 25 %', () => {
  expect(estimateJob()).toMatchObject({
    estimatedCost: 1000,
    suggestedPrice: 1333.33,
    chosenPrice: 1333.33,
    profit: 333.33,
    tax: 266.67,
    clientTotal: 1600,
  });
});

test('calculates tax on the rounded price', () => {
  expect(
    estimateJob({ costLines: [buildCostLine({ unitCost: 101 })], targetMarginPct: 30 }),
  ).toMatchObject({ chosenPrice: 144.29, tax: 28.86, clientTotal: 173.15 });
});

test('rounds a tax of exactly 9.975 up', () => {
  expect(estimateJob({ customPrice: 100, taxRatePct: 9.975 }).tax).toBe(9.98);
});

test('totals 8,294.51 for 7,650 at 8.425 %', () => {
  expect(calculateTotal(7650, 8.425)).toBe(8294.51);
});

test('distinguishes margin from markup', () => {
  expect(estimateJob({ costLines: [buildCostLine()], customPrice: 130 })).toMatchObject({
    marginPct: expect.closeTo(23.1, 1),
    markupPct: 30,
  });
});

test('prices in whole yen from a fractional unit cost', () => {
  const costLines = [buildCostLine({ quantity: 3000, unitCost: 4.5 })];
  expect(estimateJob({ costLines, targetMarginPct: 30, currency: 'JPY' })).toMatchObject({
    estimatedCost: 13500,
    chosenPrice: 19286,
    tax: 3857,
  });
});

test('prices the bathroom refit', () => {
  expect(estimateJob({ costLines: buildBathroomCostLines() })).toMatchObject({
    estimatedCost: 4548.69,
    chosenPrice: 6064.92,
    tax: 1212.98,
    clientTotal: 7277.9,
  });
});

test.each([
  [0, 1000],
  [95, 20000],
])('suggests a price at the boundary margin of %d', (targetMarginPct, expected) => {
  expect(estimateJob({ targetMarginPct }).suggestedPrice).toBe(expected);
});

test('reports a loss for a price below cost', () => {
  expect(estimateJob({ customPrice: 800 })).toMatchObject({
    suggestedPrice: 1333.33,
    profit: -200,
    marginPct: -25,
  });
});

test('has no margin at a price of 0', () => {
  expect(estimateJob({ customPrice: 0 }).marginPct).toBeNull();
});

test('has no markup at a cost of 0', () => {
  expect(estimateJob({ costLines: [], customPrice: 50 }).markupPct).toBeNull();
});

test('ignores actual lines', () => {
  expect(estimateJob({ costLines: buildWashroomActuals({ labour: 600 }) }).estimatedCost).toBe(
    1000,
  );
});

test('price plus tax equals the client total', () => {
  fc.assert(
    fc.property(
      poundsArbitrary,
      rateArbitrary,
      fc.constantFrom('GBP', 'JPY', 'KWD'),
      (customPrice, taxRatePct, currency) => {
        const { chosenPrice, tax, clientTotal } = estimateJob({
          customPrice,
          taxRatePct,
          currency,
        });
        return new Big(chosenPrice).plus(tax).eq(clientTotal);
      },
    ),
  );
});

test('converts a margin of 20 % to a markup of 25 %', () => {
  expect(convertMarginToMarkup(20)).toBe(25);
});

test('splits a total of 95 at 20 % into 79.17 and 15.83', () => {
  expect(estimateJob({ customPrice: calculatePriceForTotal(95, 20, 'GBP') })).toMatchObject({
    chosenPrice: 79.17,
    tax: 15.83,
  });
});

test('uses the nearest lower total when the typed one is unreachable', () => {
  expect(calculateTotal(calculatePriceForTotal(99.99, 20, 'GBP'), 20)).toBe(99.98);
});

test('finds the highest price whose total does not exceed the typed one', () => {
  fc.assert(
    fc.property(poundsArbitrary, rateArbitrary, (total, taxRatePct) => {
      const price = calculatePriceForTotal(total, taxRatePct, 'GBP');
      const nextPrice = new Big(price).plus(0.01).toNumber();
      return (
        calculateTotal(price, taxRatePct) <= total && calculateTotal(nextPrice, taxRatePct) > total
      );
    }),
    { numRuns: 500 },
  );
});

test('takes a deposit of 2,183.37 as 30 % of 7,277.90', () => {
  expect(calculateDeposit(7277.9, 30, 'GBP')).toEqual({ amount: 2183.37, balance: 5094.53 });
});
