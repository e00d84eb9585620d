import type { DeviceLocale } from '../locale/device-locale';
import { getMinorUnitDigits } from '../money/currencies';
import { formatMoney } from '../money/format-money';
import { formatDecimalInput } from '../numbers/format-number';
import { parseDecimal } from '../numbers/parse-decimal';

/**
 * Returns the text of a price field, which parses back to `amount`. It is the formatted amount,
 * or plain digits where that would not parse, such as the ambiguous "13.500 ¥".
 */
export function formatPriceInput(amount: number, currency: string, locale: DeviceLocale): string {
  const formattedText = formatMoney(amount, currency, locale);
  const result = parseDecimal(formattedText, locale.decimalSeparator);
  return 'value' in result && result.value === amount
    ? formattedText
    : formatDecimalInput(amount, locale.decimalSeparator, getMinorUnitDigits(currency));
}
