import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/locale/device-locale';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return {
    languageTag,
    regionCode,
    currencyCode,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
  };
}
