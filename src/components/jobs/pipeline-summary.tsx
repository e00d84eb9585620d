import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/lib/numbers/format-number';
import { selectCurrency } from '@/store/business/business-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectDueSoonCount, selectPipeline } from '@/store/jobs/job-list-selectors';

import { OtherCurrencyNote } from '../common/other-currency-note';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { Figure } from '../ui/figure';
import { Text } from '../ui/text';

export function PipelineSummary(): ReactElement {
  const formatAmount = useMoneyFormatter(useAppSelector(selectCurrency));
  const { value, otherCurrencyJobCount } = useAppSelector(selectPipeline);
  const dueSoonCount = useAppSelector(selectDueSoonCount);
  const dueJobs = dueSoonCount === 0 ? 'Nothing' : formatCount(dueSoonCount, 'job');

  return (
    <View>
      <View
        accessible
        aria-label={`Open pipeline, ${formatAmount(value)}. ${dueJobs} due within 7 days`}
      >
        <Figure>{formatAmount(value)}</Figure>
        <Text color="textSecondary">
          Open pipeline. <Text variant="button">{dueJobs}</Text> due within 7 days
        </Text>
      </View>
      <OtherCurrencyNote jobCount={otherCurrencyJobCount} />
    </View>
  );
}
