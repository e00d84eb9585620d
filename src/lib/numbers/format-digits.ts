import type { DecimalSeparator, DeviceLocale } from '../locale/device-locale';
import { getIntlTag } from '../locale/intl-tag';
import { memoizeByKey } from '../memoize';

export const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

const FALLBACK_TAGS: Record<DecimalSeparator, string> = { '.': 'en-US', ',': 'de-DE' };

/** iOS lets the user override the decimal separator, which `Intl` does not reflect. */
function resolveNumberTag(locale: DeviceLocale): string {
  const tag = getIntlTag(locale);
  const isConsistent = new Intl.NumberFormat(tag).format(1.5) === `1${locale.decimalSeparator}5`;
  return isConsistent ? tag : FALLBACK_TAGS[locale.decimalSeparator];
}

const getNumberFormat = memoizeByKey(
  (decimalCount: number, locale: DeviceLocale) =>
    `${decimalCount} ${locale.languageTag} ${locale.decimalSeparator}`,
  (decimalCount, locale) =>
    new Intl.NumberFormat(resolveNumberTag(locale), {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }),
);

/**
 * Formats the magnitude of `roundedValue` with digit grouping. The caller rounds it to
 * `decimalCount`, because the rounding mode of `Intl` differs between iOS and Android.
 */
export function formatDigits(
  roundedValue: number,
  decimalCount: number,
  locale: DeviceLocale,
): string {
  return getNumberFormat(decimalCount, locale).format(Math.abs(roundedValue));
}

export function getMinusSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '';
}

export function getPlusSign(value: number): string {
  return value > 0 ? '+' : '';
}
