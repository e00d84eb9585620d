import { GERMAN_LOCALE, UK_LOCALE } from '../../../tests/support/locales';

import {
  formatCount,
  formatDecimalInput,
  formatPercent,
  formatQuantity,
  formatRate,
  formatSignedPercent,
} from './format-number';

test.each([
  [24.9998, '25.0\u00A0%'],
  [18.75, '18.8\u00A0%'],
  [-4, '−4.0\u00A0%'],
  [-0.04, '0.0\u00A0%'],
  [null, '—'],
])('formats a percentage of %s as %s', (pct, expected) => {
  expect(formatPercent(pct, UK_LOCALE)).toBe(expected);
});

test.each([
  [20, '+20.0\u00A0%'],
  [-100, '−100.0\u00A0%'],
  [0.04, '0.0\u00A0%'],
  [null, '—'],
])('formats a percentage difference of %s as %s', (pct, expected) => {
  expect(formatSignedPercent(pct, UK_LOCALE)).toBe(expected);
});

test.each([
  [20, '20\u00A0%'],
  [9.975, '9.975\u00A0%'],
])('formats a rate of %d as %s', (pct, expected) => {
  expect(formatRate(pct, UK_LOCALE)).toBe(expected);
});

test('formats a quantity with the separators of the locale', () => {
  expect(formatQuantity(3000.5, GERMAN_LOCALE)).toBe('3.000,5');
});

test.each([
  [0, '0 jobs'],
  [1, '1 job'],
  [2, '2 jobs'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'job')).toBe(expected);
});

test.each([
  [1250.5, ',', 0, '1250,5'],
  [50, '.', 2, '50.00'],
  [0.03125, '.', 2, '0.03125'],
  [1e-7, '.', 0, '0.0000001'],
])(
  'formats %d with "%s" and at least %d decimals as the input %s',
  (value, separator, minDecimals, expected) => {
    expect(formatDecimalInput(value, separator, minDecimals)).toBe(expected);
  },
);
