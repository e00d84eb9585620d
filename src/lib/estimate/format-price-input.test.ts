import { GERMAN_LOCALE, UK_LOCALE } from '../../../tests/support/locales';

import { formatPriceInput } from './format-price-input';

test('has no currency symbol and no digit grouping', () => {
  expect(formatPriceInput(1333.3, 'GBP', UK_LOCALE)).toBe('1333.30');
});

test('shows plain digits for yen that a decimal-comma phone would find ambiguous', () => {
  expect(formatPriceInput(13500, 'JPY', GERMAN_LOCALE)).toBe('13500');
});
