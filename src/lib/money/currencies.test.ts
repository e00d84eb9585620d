import { CURRENCIES, getMinorUnitDigits, isSupportedCurrency } from './currencies';

test.each([
  ['GBP', 2],
  ['JPY', 0],
  ['KWD', 3],
])('%s has %d minor unit digits', (currency, expected) => {
  expect(getMinorUnitDigits(currency)).toBe(expected);
});

test.each(['XAU', 'XTS', 'XXX', 'XDR', 'USN', 'ABC', 'gbp'])('does not support %s', (code) => {
  expect(isSupportedCurrency(code)).toBe(false);
});

test.each(['XAF', 'XCD', 'XOF', 'XPF'])('supports the multinational currency %s', (code) => {
  expect(isSupportedCurrency(code)).toBe(true);
});

test('lists each currency with its name', () => {
  expect(CURRENCIES).toContainEqual({ code: 'EUR', name: 'Euro' });
});
