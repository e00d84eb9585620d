import type { DeviceLocale } from '@/lib/locale/device-locale';

const EURO_REGIONS = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

/** A browser does not report the region's currency, so the preview knows the common ones. */
const CURRENCIES_BY_REGION: Record<string, string> = {
  ...Object.fromEntries(EURO_REGIONS.map((regionCode) => [regionCode, 'EUR'])),
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  KW: 'KWD',
  NZ: 'NZD',
  US: 'USD',
  ZA: 'ZAR',
};

export function getBrowserLocale(): DeviceLocale {
  // Chromium on Linux can append a POSIX modifier, as in "en-US@posix", which Intl rejects.
  const languageTag = navigator.language.replace(/@.*/, '');
  const regionCode = new Intl.Locale(languageTag).maximize().region ?? null;
  return {
    languageTag,
    regionCode,
    currencyCode: CURRENCIES_BY_REGION[regionCode ?? ''] ?? null,
    decimalSeparator: new Intl.NumberFormat(languageTag).format(1.5).includes(',') ? ',' : '.',
  };
}
