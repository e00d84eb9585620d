import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPercent } from '@/lib/numbers/format-number';
import type { Actuals } from '@/lib/pricing/actuals';
import { useServices } from '@/services/services-context';

import { getProfitStyle } from '../common/profit-style';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { Figure } from '../ui/figure';
import { Group } from '../ui/group';
import { Text } from '../ui/text';

import { KindComparisonRow } from './kind-comparison-row';

/** Pro: the actual profit, and each kind of cost against its estimate. */
export function ActualsComparison({
  actuals,
  currency,
}: {
  actuals: Actuals;
  currency: string;
}): ReactElement {
  const { locale } = useServices();
  const formatAmount = useMoneyFormatter(currency);
  const { actualProfit, actualMarginPct, actualCost } = actuals;
  const { isLoss } = getProfitStyle(actualProfit, currency);
  const label = isLoss ? 'Actual loss' : 'Actual profit';
  const margin = `${formatPercent(actualMarginPct, locale)} margin`;
  const kinds = actuals.kinds.filter(({ estimate, isRecorded }) => estimate > 0 || isRecorded);
  const largestAmount = Math.max(...kinds.flatMap(({ estimate, actual }) => [estimate, actual]));

  return (
    <>
      <View
        accessible
        aria-label={`${label}, ${formatAmount(actualProfit)}. ${margin} on ${formatAmount(actualCost)} of costs`}
      >
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Figure color={isLoss ? 'errorText' : 'textPrimary'}>{formatAmount(actualProfit)}</Figure>
        <Text color="textSecondary">
          <Text variant="button">{margin}</Text> on {formatAmount(actualCost)} of costs
        </Text>
      </View>
      <Group>
        {kinds.map((comparison) => (
          <KindComparisonRow
            key={comparison.kind}
            comparison={comparison}
            largestAmount={largestAmount}
            currency={currency}
          />
        ))}
      </Group>
    </>
  );
}
