import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COST_KIND_LABELS } from '@/lib/jobs/cost-labels';
import type { Actuals } from '@/lib/pricing/actuals';

import { useMoneyFormatter } from '../common/use-money-formatter';
import { openPaywall } from '../paywall/paywall-reasons';
import { AmountRow } from '../ui/amount-row';
import { Figure } from '../ui/figure';
import { Group } from '../ui/group';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

/** Free plan: the totals only, with the comparison behind a Pro prompt. */
export function ActualsTotals({
  actuals,
  currency,
}: {
  actuals: Actuals;
  currency: string;
}): ReactElement {
  const formatAmount = useMoneyFormatter(currency);
  return (
    <>
      <View accessible aria-label={`Actual cost, ${formatAmount(actuals.actualCost)}`}>
        <Text variant="label" color="textSecondary">
          Actual cost
        </Text>
        <Figure>{formatAmount(actuals.actualCost)}</Figure>
      </View>
      <Group>
        {actuals.kinds.map(({ kind, actual, isRecorded }) => (
          <AmountRow
            key={kind}
            label={COST_KIND_LABELS[kind].plural}
            amount={isRecorded ? formatAmount(actual) : 'Not recorded'}
            color={isRecorded ? 'textPrimary' : 'textSecondary'}
          />
        ))}
      </Group>
      <Notice
        tone="success"
        icon={Scale}
        message="Pro compares these with your estimate and shows what this job really made."
        actions={[{ label: 'Unlock the comparison', onPress: () => openPaywall('actuals') }]}
      />
    </>
  );
}
