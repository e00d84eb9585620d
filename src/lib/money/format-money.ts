import { MAX_UNIT_COST_DECIMALS } from '../limits';
import type { DeviceLocale } from '../locale/device-locale';
import { getIntlTag } from '../locale/intl-tag';
import { memoizeByKey } from '../memoize';
import { formatDigits, getMinusSign, getPlusSign, NO_BREAK_SPACE } from '../numbers/format-digits';

import { getMinorUnitDigits } from './currencies';
import { countDecimals, roundHalfUp } from './decimal';

interface CurrencyAffixes {
  prefix: string;
  suffix: string;
}

const INVISIBLE_MARKS = /[\u200B-\u200F\u061C]/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFEFC]/;

/** In descending order of `size`. */
const COMPACT_UNITS = [
  { size: 1e12, label: 'T' },
  { size: 1e9, label: 'B' },
  { size: 1e6, label: 'M' },
  { size: 1e3, label: 'k' },
];
const COMPACT_DECIMALS = 1;

/** Splits a formatted sample around its digit, because iOS has no `formatToParts`. */
function findCurrencyAffixes(currency: string, locale: DeviceLocale): CurrencyAffixes {
  const sample = new Intl.NumberFormat(getIntlTag(locale), {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  const [prefix = '', suffix] = sample.replace(INVISIBLE_MARKS, '').split('1');
  // A right-to-left symbol would reorder the digits and sign in the left-to-right interface.
  if (
    suffix === undefined ||
    (prefix + suffix).trim() === '' ||
    RIGHT_TO_LEFT_LETTER.test(prefix + suffix)
  ) {
    return { prefix: currency + NO_BREAK_SPACE, suffix: '' };
  }
  return { prefix, suffix };
}

const getCurrencyAffixes = memoizeByKey(
  (currency: string, locale: DeviceLocale) => `${currency} ${locale.languageTag}`,
  findCurrencyAffixes,
);

function addCurrencySymbol(digits: string, currency: string, locale: DeviceLocale): string {
  const { prefix, suffix } = getCurrencyAffixes(currency, locale);
  return prefix + digits + suffix;
}

function formatAmount(
  amount: number,
  decimalCount: number,
  currency: string,
  locale: DeviceLocale,
): string {
  const rounded = roundHalfUp(amount, decimalCount);
  const digits = formatDigits(rounded, decimalCount, locale);
  return getMinusSign(rounded) + addCurrencySymbol(digits, currency, locale);
}

export function getCurrencySymbol(currency: string, locale: DeviceLocale): string {
  return addCurrencySymbol('', currency, locale).trim();
}

/** Formats `amount` to the minor unit of `currency`: "£1,333.33". */
export function formatMoney(amount: number, currency: string, locale: DeviceLocale): string {
  return formatAmount(amount, getMinorUnitDigits(currency), currency, locale);
}

/** Formats a difference: "+£100.00". An amount that rounds to zero has no sign. */
export function formatSignedMoney(amount: number, currency: string, locale: DeviceLocale): string {
  const rounded = roundHalfUp(amount, getMinorUnitDigits(currency));
  return getPlusSign(rounded) + formatMoney(rounded, currency, locale);
}

/** Keeps the decimals of `unitCost` that are finer than the minor unit: "£0.035". */
export function formatUnitCost(unitCost: number, currency: string, locale: DeviceLocale): string {
  const rounded = roundHalfUp(unitCost, MAX_UNIT_COST_DECIMALS);
  const decimalCount = Math.max(getMinorUnitDigits(currency), countDecimals(rounded));
  return formatAmount(rounded, decimalCount, currency, locale);
}

/** Formats `amount` for a chart axis: "£6k" or "£1.5M". */
export function formatCompactMoney(amount: number, currency: string, locale: DeviceLocale): string {
  // The threshold includes the amounts that the next smaller unit would round up to 1,000.
  const unit = COMPACT_UNITS.find(({ size }) => Math.abs(amount) / size >= 0.99995);
  const rounded = roundHalfUp(amount / (unit?.size ?? 1), COMPACT_DECIMALS);
  const digits = formatDigits(rounded, countDecimals(rounded), locale) + (unit?.label ?? '');
  return getMinusSign(rounded) + addCurrencySymbol(digits, currency, locale);
}
