import { Big } from 'big.js';
import * as fc from 'fast-check';

import {
  calculatePercentage,
  multiplyAmount,
  roundHalfUp,
  roundToMinorUnit,
  sumAmounts,
} from './decimal';

const amountArbitrary = fc
  .tuple(fc.integer({ min: -1e12, max: 1e12 }), fc.integer({ min: 0, max: 9 }))
  .map(([digits, decimalCount]) => Number(`${digits}e-${decimalCount}`));

test.each([
  [1.005, 'GBP', 1.01],
  [1.0049, 'GBP', 1],
  [2.5, 'JPY', 3],
  [1.2345, 'KWD', 1.235],
])('rounds %d %s half-up to %d', (amount, currency, expected) => {
  expect(roundToMinorUnit(new Big(amount), currency).toNumber()).toBe(expected);
});

test('never rounds to negative zero', () => {
  expect(roundHalfUp(-0.001, 2)).toBe(0);
});

test('sums without binary error', () => {
  expect(sumAmounts([0.1, 0.2])).toBe(0.3);
});

test('sums to the same result as big.js', () => {
  fc.assert(
    fc.property(fc.array(amountArbitrary), (amounts) => {
      const expected = amounts.reduce((sum, amount) => sum.plus(amount), new Big(0));
      return sumAmounts(amounts) === expected.toNumber();
    }),
    { numRuns: 1000 },
  );
});

test('multiplies to the same result as big.js', () => {
  fc.assert(
    fc.property(
      amountArbitrary,
      amountArbitrary,
      (amount, factor) =>
        multiplyAmount(amount, factor) === new Big(amount).times(factor).toNumber(),
    ),
    { numRuns: 1000 },
  );
});

test('calculates a percentage without binary error', () => {
  expect(calculatePercentage(29, 200)).toBe(14.5);
});

test('has no percentage of zero', () => {
  expect(calculatePercentage(5, 0)).toBeNull();
});
