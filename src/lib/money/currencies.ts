import { data as isoCurrencies } from 'currency-codes';

const DEFAULT_MINOR_UNIT_DIGITS = 2;

const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];
const METAL_CODES = ['XAG', 'XAU', 'XPD', 'XPT'];
const ACCOUNTING_UNIT_CODES = ['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XUA'];
const RESERVED_CODES = ['XTS', 'XXX'];
const EXCLUDED_CODES = new Set([
  ...FUND_CODES,
  ...METAL_CODES,
  ...ACCOUNTING_UNIT_CODES,
  ...RESERVED_CODES,
]);

const paymentCurrencies = isoCurrencies.filter(({ code }) => !EXCLUDED_CODES.has(code));
const minorUnitDigitsByCode = new Map(paymentCurrencies.map(({ code, digits }) => [code, digits]));

/** The ISO 4217 currencies that a client can pay in, ordered by `code`. */
export const CURRENCIES: { code: string; name: string }[] = paymentCurrencies.map(
  ({ code, currency }) => ({ code, name: currency }),
);

export function isSupportedCurrency(code: string): boolean {
  return minorUnitDigitsByCode.has(code);
}

export function getMinorUnitDigits(currency: string): number {
  return minorUnitDigitsByCode.get(currency) ?? DEFAULT_MINOR_UNIT_DIGITS;
}
