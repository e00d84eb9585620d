import { UK_LOCALE } from '../../../tests/support/locales';

import { getPaperSize, getRegionDefaults } from './region-defaults';

test.each([
  ['GB', 'VAT'],
  ['AU', 'GST'],
  ['US', 'Sales tax'],
  ['DE', 'MwSt.'],
  ['FR', 'TVA'],
  ['ES', 'IVA'],
  ['NL', 'BTW'],
  ['JP', 'Tax'],
  [null, 'Tax'],
])('labels the tax of region %s as %s', (regionCode, expected) => {
  expect(getRegionDefaults({ ...UK_LOCALE, regionCode }).taxLabel).toBe(expected);
});

test('defaults to the currency of the region', () => {
  expect(getRegionDefaults(UK_LOCALE).currency).toBe('GBP');
});

test.each([null, 'XXX'])(
  'falls back to USD when the currency of the region is %s',
  (currencyCode) => {
    expect(getRegionDefaults({ ...UK_LOCALE, currencyCode }).currency).toBe('USD');
  },
);

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('region %s prints on %s', (regionCode, expected) => {
  expect(getPaperSize({ ...UK_LOCALE, regionCode })).toBe(expected);
});
