import { GERMAN_LOCALE, UK_LOCALE, US_LOCALE } from '../../../tests/support/locales';

import {
  formatCompactMoney,
  formatMoney,
  formatSignedMoney,
  formatUnitCost,
  getCurrencySymbol,
} from './format-money';

test.each([
  [1333.333, 'GBP', '£1,333.33'],
  [1.005, 'GBP', '£1.01'],
  [-100, 'GBP', '−£100.00'],
  [-0.004, 'GBP', '£0.00'],
  [13500, 'JPY', '¥13,500'],
  [1.25, 'KWD', 'KWD\u00A01.250'],
  [999_999_999_999, 'USD', '$999,999,999,999.00'],
])('formats %d %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency, US_LOCALE)).toBe(expected);
});

test('follows the symbol position and grouping of the locale', () => {
  expect(formatMoney(1333.33, 'EUR', GERMAN_LOCALE)).toBe('1.333,33\u00A0€');
});

test('follows a decimal separator that overrides the locale', () => {
  expect(formatMoney(1333.33, 'GBP', { ...UK_LOCALE, decimalSeparator: ',' })).toBe('£1.333,33');
});

test('uses Latin digits and the currency code in a right-to-left locale', () => {
  expect(formatMoney(1250, 'EGP', { ...UK_LOCALE, languageTag: 'ar-EG' })).toBe(
    'EGP\u00A01,250.00',
  );
});

test.each(['en-GB-u-mu-celsius', 'en_GB', ''])('accepts the language tag "%s"', (languageTag) => {
  expect(formatMoney(5, 'GBP', { ...UK_LOCALE, languageTag })).toBe('£5.00');
});

test.each([
  [100, '+£100.00'],
  [-100, '−£100.00'],
  [0.004, '£0.00'],
])('formats a difference of %d as %s', (amount, expected) => {
  expect(formatSignedMoney(amount, 'GBP', UK_LOCALE)).toBe(expected);
});

test.each([
  [50, 'GBP', '£50.00'],
  [0.03125, 'GBP', '£0.03125'],
  [4.5, 'JPY', '¥4.5'],
])('formats a unit cost of %d %s as %s', (unitCost, currency, expected) => {
  expect(formatUnitCost(unitCost, currency, US_LOCALE)).toBe(expected);
});

test.each([
  [0, '£0'],
  [750, '£750'],
  [6000, '£6k'],
  [-2500, '−£2.5k'],
  [999_960, '£1M'],
  [2e9, '£2B'],
])('formats an axis value of %d as %s', (amount, expected) => {
  expect(formatCompactMoney(amount, 'GBP', UK_LOCALE)).toBe(expected);
});

test('returns the currency symbol without its spacing', () => {
  expect(getCurrencySymbol('EUR', GERMAN_LOCALE)).toBe('€');
});
