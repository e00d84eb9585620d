import { GERMAN_LOCALE, UK_LOCALE } from '../../../tests/support/locales';

import { formatPriceInput } from './format-price-input';

test('shows the formatted amount when it parses back', () => {
  expect(formatPriceInput(1333.33, 'GBP', UK_LOCALE)).toBe('£1,333.33');
});

test('shows plain digits for yen that a decimal-comma phone would find ambiguous', () => {
  expect(formatPriceInput(13500, 'JPY', GERMAN_LOCALE)).toBe('13500');
});
