import * as fc from 'fast-check';

import { getMinorUnitDigits } from '../money/currencies';
import { formatMoney } from '../money/format-money';

import { formatDecimalInput } from './format-number';
import { parseDecimal } from './parse-decimal';

const SEPARATORS = ['.', ','];

const REGIONAL_CURRENCIES = `
  en-GB:GBP en-US:USD en-CA:CAD en-AU:AUD en-NZ:NZD en-IE:EUR en-IN:INR en-ZA:ZAR en-KE:KES
  en-NG:NGN en-PH:PHP en-PK:PKR de-DE:EUR de-AT:EUR de-CH:CHF fr-FR:EUR fr-CA:CAD fr-CA:USD
  fr-FR:GBP fr-CH:CHF fr-SN:XOF es-ES:EUR es-MX:MXN es-PE:PEN es-AR:ARS it-IT:EUR nl-NL:EUR
  pt-BR:BRL pt-PT:EUR pt-CV:CVE pl-PL:PLN cs-CZ:CZK hu-HU:HUF ro-RO:RON sv-SE:SEK nb-NO:NOK
  da-DK:DKK fi-FI:EUR tr-TR:TRY uk-UA:UAH ru-RU:RUB ar-EG:EGP ar-KW:KWD ar-TN:TND he-IL:ILS
  fa-IR:IRR hi-IN:INR bn-BD:BDT th-TH:THB id-ID:IDR ms-MY:MYR vi-VN:VND ja-JP:JPY ko-KR:KRW
  zh-Hans-CN:CNY en-GB:USD en-GB:JPY`
  .trim()
  .split(/\s+/)
  .map((pair) => pair.split(':'));

const separatorArbitrary = fc.constantFrom(...SEPARATORS);
const digitsArbitrary = fc.oneof(
  fc.integer({ min: -1e7, max: 1e7 }),
  fc.integer({ min: 0, max: 1e14 }),
);

test.each([
  ['12,50', 12.5],
  ['12.50', 12.5],
  ['.5', 0.5],
  ['12,', 12],
  ['007', 7],
  ['0,125', 0.125],
  ['0.125', 0.125],
  ['1234.567', 1234.567],
  ['1,234.56', 1234.56],
  ['1.234,56', 1234.56],
  ['1,234,567', 1234567],
  ['1.234.567', 1234567],
  ['1 250', 1250],
  ['1 234.567', 1234.567],
  ['1\u00A0234,5', 1234.5],
  ['1\u202F234,5', 1234.5],
  ["1'234.50", 1234.5],
  ['1’234.50', 1234.5],
  ['12,34,567.89', 1234567.89],
  ['١٢٫٥', 12.5],
  ['١٬٢٥٠', 1250],
  ['۱۲۵', 125],
  ['１２．５', 12.5],
  ['  42\n', 42],
  ['£1,333.33', 1333.33],
  ['12,50 €', 12.5],
  ['R$ 9,90', 9.9],
  ['₹500', 500],
  ['Rs.500', 500],
  ['$.50', 0.5],
  ['99 kr.', 99],
  ['45 zł', 45],
  ['CHF 80', 80],
  ['80 USD', 80],
  ['25 %', 25],
  ['%25', 25],
  ['-5', -5],
  ['−£5.50', -5.5],
  ['€ -5', -5],
  ['+5', 5],
  ['-0', 0],
])('parses "%s" as %d with either decimal separator', (text, value) => {
  expect(SEPARATORS.map((separator) => parseDecimal(text, separator))).toEqual([
    { value },
    { value },
  ]);
});

test('reads "1,250" as grouped on a decimal-point phone', () => {
  expect(parseDecimal('1,250', '.')).toEqual({ value: 1250 });
});

test.each([
  ['1,250', ',', 1.25],
  ['2.375', '.', 2.375],
])('reads "%s" as decimal when the phone uses "%s"', (text, separator, value) => {
  expect(parseDecimal(text, separator)).toEqual({ value });
});

test('reports "2.375" as ambiguous on a decimal-comma phone', () => {
  expect(parseDecimal('2.375', ',')).toEqual({ error: 'ambiguous' });
});

test.each(['', '  ', '\u00A0'])('reports "%s" as empty', (text) => {
  expect(parseDecimal(text, '.')).toEqual({ error: 'empty' });
});

test.each([
  '1e3',
  '12abc',
  '12ABC',
  '12k',
  '12k$',
  '12 ft',
  '18²',
  '1/2',
  '0x10',
  'Infinity',
  'NaN',
  '.',
  '£',
  '-',
  '--5',
  '-£-5',
  '5-',
  '£5€',
  '1 2',
  '1,2,3',
  '1..2',
  '12,34.5',
  '1.234,567.8',
  '1,234 567',
  '1.5 000',
  '1\n250',
])('reports %j as invalid', (text) => {
  expect(SEPARATORS.map((separator) => parseDecimal(text, separator).error)).toEqual([
    'invalid',
    'invalid',
  ]);
});

test('refuses overlong text', () => {
  expect(parseDecimal('1'.repeat(1_000_000), '.')).toEqual({ error: 'invalid' });
});

test('returns an error or a finite number for any text', () => {
  const numericText = fc.string({ unit: fc.constantFrom(..."0123456789.,' -+£%e") });
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), numericText),
      separatorArbitrary,
      (text, separator) => {
        const result = parseDecimal(text, separator);
        return 'error' in result || Number.isFinite(result.value);
      },
    ),
    { numRuns: 2000 },
  );
});

test('returns the number that formatDecimalInput wrote', () => {
  fc.assert(
    fc.property(
      digitsArbitrary,
      fc.nat(5),
      fc.nat(3),
      separatorArbitrary,
      (digits, decimalCount, minDecimals, separator) => {
        const value = Number(`${digits}e-${decimalCount}`);
        return (
          parseDecimal(formatDecimalInput(value, separator, minDecimals), separator).value === value
        );
      },
    ),
    { numRuns: 1000 },
  );
});

test.each(REGIONAL_CURRENCIES)(
  'returns the amount that formatMoney wrote in %s for %s',
  (languageTag, currency) => {
    fc.assert(
      fc.property(digitsArbitrary, separatorArbitrary, (digits, decimalSeparator) => {
        const value = Number(`${digits}e-${getMinorUnitDigits(currency)}`);
        const text = formatMoney(value, currency, { languageTag, decimalSeparator });
        // A currency with no decimals can print as "13.500", which is ambiguous by rule.
        const isAmbiguous = decimalSeparator === ',' && /^\D*\d+\.\d{3}\D*$/.test(text);
        expect(parseDecimal(text, decimalSeparator)).toEqual(
          isAmbiguous ? { error: 'ambiguous' } : { value },
        );
      }),
      { numRuns: 40 },
    );
  },
);
