import type { DeviceLocale } from '../locale/device-locale';
import { getMinorUnitDigits } from '../money/currencies';
import { formatDecimalInput } from '../numbers/format-number';

/** Has no digit grouping, because deleting from the end of "1,333.33" would soon leave "1,33". */
export function formatPriceInput(amount: number, currency: string, locale: DeviceLocale): string {
  return formatDecimalInput(amount, locale.decimalSeparator, getMinorUnitDigits(currency));
}
