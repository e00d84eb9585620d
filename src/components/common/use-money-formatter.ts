import { formatMoney } from '@/lib/money/format-money';
import { useServices } from '@/services/services-context';

/** The formatter returns "—" for an amount that cannot be calculated. */
export function useMoneyFormatter(currency: string): (amount: number | undefined) => string {
  const { locale } = useServices();
  return (amount) => (amount === undefined ? '—' : formatMoney(amount, currency, locale));
}
