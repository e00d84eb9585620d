import type { DecimalSeparator } from '../locale/device-locale';

import { CURRENCY_SYMBOL_PATTERN } from './currency-symbol-pattern';

type ParseResult = { value: number } | { error: 'empty' | 'invalid' | 'ambiguous' };

/** Bounds the matching time and keeps every result finite. */
const MAX_TEXT_LENGTH = 64;

const AFFIX = `(${CURRENCY_SYMBOL_PATTERN}|%)`;
const SIGN = '([+-])';
const MAGNITUDE = "([.,]?\\d(?:[\\d.,' ]*\\d)?[.,]?)";
const NUMBER_PATTERN = new RegExp(`^${SIGN}? ?${AFFIX}? ?${SIGN}?${MAGNITUDE} ?${AFFIX}?$`);

const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;

/** Arabic-Indic, Persian, Devanagari, Bengali and full-width digits. */
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF\uFF10-\uFF19]/g;
/** The zero of each script in `NON_LATIN_DIGITS`, in descending order. */
const ZERO_CODE_POINTS = [0xff10, 0x09e6, 0x0966, 0x06f0, 0x0660];

function toLatinDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String(codePoint - (ZERO_CODE_POINTS.find((zero) => zero <= codePoint) ?? 0));
}

/** Maps variants to ASCII. NFKC is unsuitable, because it would turn "18²" into "182". */
function normalizeCharacters(text: string, decimalSeparator: DecimalSeparator): string {
  return text
    .replace(/[\u200E\u200F\u061C\u202A-\u202E]/g, '')
    .replace(/[ \u00A0\u2009\u202F\u3000]+/g, ' ')
    .replace(NON_LATIN_DIGITS, toLatinDigit)
    .replace(/[’ʼ٬]/g, "'")
    .replace(/[−–－]/g, '-')
    .replace(/[％٪]/g, '%')
    .replace(/٫/g, decimalSeparator)
    .replace(/．/g, '.')
    .replace(/，/g, ',')
    .replace(/＄/g, '$')
    .trim();
}

function isGroupedInteger(text: string): boolean {
  return THOUSANDS_GROUPING.test(text) || INDIAN_GROUPING.test(text);
}

function removeGrouping(groupedInteger: string): string {
  return groupedInteger.replace(/\D/g, '');
}

function parseMagnitude(text: string, decimalSeparator: DecimalSeparator): ParseResult {
  if (/^\d+$/.test(text)) return { value: Number(text) };

  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text.charAt(separatorIndex);
  const isSingleSeparator = separatorIndex >= 0 && text.indexOf(separator) === separatorIndex;

  if (isGroupedInteger(text)) {
    const groupedResult = { value: Number(removeGrouping(text)) };
    if (!isSingleSeparator) return groupedResult;
    // On a decimal-comma phone the keyboard may offer only the dot, so a dot may be decimal.
    if (separator !== decimalSeparator)
      return separator === ',' ? groupedResult : { error: 'ambiguous' };
  }

  const integerPart = text.slice(0, separatorIndex);
  const fractionPart = text.slice(separatorIndex + 1);
  const isValidInteger = /^\d*$/.test(integerPart) || isGroupedInteger(integerPart);
  if (!isSingleSeparator || !isValidInteger || !/^\d*$/.test(fractionPart))
    return { error: 'invalid' };
  return { value: Number(`${removeGrouping(integerPart)}.${fractionPart}`) };
}

/** Parses a typed or pasted number. `decimalSeparator` is the phone's own. */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): ParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: 'empty' };
  if (trimmedText.length > MAX_TEXT_LENGTH) return { error: 'invalid' };

  const match = NUMBER_PATTERN.exec(normalizeCharacters(trimmedText, decimalSeparator));
  if (match === null) return { error: 'invalid' };
  const [, outerSign, prefix, innerSign, magnitude = '', suffix] = match;
  if ((outerSign && innerSign) || (prefix && suffix)) return { error: 'invalid' };

  const result = parseMagnitude(magnitude, decimalSeparator);
  const isNegative = (outerSign ?? innerSign) === '-';
  return isNegative && 'value' in result && result.value > 0 ? { value: -result.value } : result;
}
