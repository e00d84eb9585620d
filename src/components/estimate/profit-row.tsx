import type { ReactElement } from 'react';

import { formatPercent } from '@/lib/numbers/format-number';
import type { Estimate } from '@/lib/pricing/estimate';
import { useServices } from '@/services/services-context';

import { getProfitStyle } from '../common/profit-style';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { AmountRow } from '../ui/amount-row';

interface ProfitRowProps {
  /** Null while an input is invalid. */
  estimate: Estimate | null;
  currency: string;
}

export function ProfitRow({ estimate, currency }: ProfitRowProps): ReactElement {
  const { locale } = useServices();
  const formatAmount = useMoneyFormatter(currency);
  const { label, color } = getProfitStyle(estimate?.profit, currency);
  // At the suggested price, the margin card already shows the same markup.
  const hasOwnMarkup =
    estimate !== null &&
    estimate.markupPct !== null &&
    estimate.chosenPrice !== estimate.suggestedPrice;
  return (
    <AmountRow
      label={`${label}, ${formatPercent(estimate?.marginPct ?? null, locale)} margin`}
      detail={hasOwnMarkup ? `${formatPercent(estimate.markupPct, locale)} markup` : undefined}
      amount={formatAmount(estimate?.profit)}
      color={color}
    />
  );
}
