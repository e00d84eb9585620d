import { MAX_PERCENT_DECIMALS, MAX_QUANTITY_DECIMALS } from '../limits';
import type { DecimalSeparator, DeviceLocale } from '../locale/device-locale';
import { countDecimals, roundHalfUp, toDecimal } from '../money/decimal';

import { formatDigits, getMinusSign, getPlusSign, NO_BREAK_SPACE } from './format-digits';

const UNDEFINED_PERCENT = '—';
const PERCENT_SUFFIX = `${NO_BREAK_SPACE}%`;
const PERCENT_DECIMALS = 1;

function formatTrimmedNumber(value: number, maxDecimals: number, locale: DeviceLocale): string {
  const rounded = roundHalfUp(value, maxDecimals);
  return getMinusSign(rounded) + formatDigits(rounded, countDecimals(rounded), locale);
}

/** Formats a calculated percentage: "25.0 %", or "—" for null. */
export function formatPercent(pct: number | null, locale: DeviceLocale): string {
  if (pct === null) return UNDEFINED_PERCENT;
  const rounded = roundHalfUp(pct, PERCENT_DECIMALS);
  return getMinusSign(rounded) + formatDigits(rounded, PERCENT_DECIMALS, locale) + PERCENT_SUFFIX;
}

/** Formats a difference: "+20.0 %". A value that rounds to zero has no sign. */
export function formatSignedPercent(pct: number | null, locale: DeviceLocale): string {
  return getPlusSign(roundHalfUp(pct ?? 0, PERCENT_DECIMALS)) + formatPercent(pct, locale);
}

/** Formats a percentage that the user entered: "20 %" or "9.975 %". */
export function formatRate(pct: number, locale: DeviceLocale): string {
  return formatTrimmedNumber(pct, MAX_PERCENT_DECIMALS, locale) + PERCENT_SUFFIX;
}

export function formatQuantity(value: number, locale: DeviceLocale): string {
  return formatTrimmedNumber(value, MAX_QUANTITY_DECIMALS, locale);
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats `value` for a form field, with no grouping, exponent or rounding. */
export function formatDecimalInput(
  value: number,
  decimalSeparator: DecimalSeparator,
  minDecimals = 0,
): string {
  const decimalCount = Math.max(minDecimals, countDecimals(value));
  return toDecimal(value).toFixed(decimalCount).replace('.', decimalSeparator);
}

/** Formats an integer limit for an English message: "20,000". */
export function formatLimit(limit: number, decimalSeparator: DecimalSeparator = '.'): string {
  const groupSeparator = decimalSeparator === '.' ? ',' : NO_BREAK_SPACE;
  return String(limit).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
}
