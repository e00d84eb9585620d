import { Big } from 'big.js';
import * as fc from 'fast-check';

import { allocateAmount } from './allocate-amount';

const totalArbitrary = fc.integer({ min: 0, max: 1e14 }).map((pence) => pence / 100);
const weightsArbitrary = fc.array(
  fc.nat().map((units) => units / 1000),
  { minLength: 1 },
);

test('gives the spare minor unit to the largest remainder', () => {
  expect(allocateAmount(1333.33, [500, 300, 100], 'GBP')).toEqual([740.74, 444.44, 148.15]);
});

test('favours the lower index between equal remainders', () => {
  expect(allocateAmount(100, [1, 1, 1], 'JPY')).toEqual([34, 33, 33]);
});

test('gives nothing to a weight of 0', () => {
  expect(allocateAmount(0.03, [0, 1, 1], 'GBP')).toEqual([0, 0.02, 0.01]);
});

test('splits evenly when every weight is 0', () => {
  expect(allocateAmount(1, [0, 0, 0], 'KWD')).toEqual([0.334, 0.333, 0.333]);
});

test('returns no shares for no weights', () => {
  expect(allocateAmount(10, [], 'GBP')).toEqual([]);
});

test('shares sum exactly to the total', () => {
  fc.assert(
    fc.property(totalArbitrary, weightsArbitrary, (total, weights) =>
      allocateAmount(total, weights, 'GBP')
        .reduce((sum, share) => sum.plus(share), new Big(0))
        .eq(total),
    ),
  );
});
