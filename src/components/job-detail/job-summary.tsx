import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getJobOutcome } from '@/lib/insights/job-outcome';
import type { Job } from '@/lib/jobs/job';
import { calculateEstimate } from '@/lib/pricing/estimate';
import { selectClient } from '@/store/clients/client-selectors';
import { selectIsPro } from '@/store/entitlement/entitlement-selectors';
import { useAppSelector } from '@/store/hooks';

import { getProfitStyle } from '../common/profit-style';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { Figure } from '../ui/figure';
import { PageTitle } from '../ui/page-title';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function JobSummary({ job }: { job: Job }): ReactElement {
  const clientName = useAppSelector((state) => selectClient(state, job.clientId)?.name);
  const formatAmount = useMoneyFormatter(job.currency);
  const estimate = calculateEstimate({ ...job, customPrice: job.chosenPrice });
  const isPro = useAppSelector(selectIsPro);
  const { hasActuals, actualProfit } = getJobOutcome(job).actuals;
  const showsActualProfit = isPro && hasActuals && job.status === 'completed';
  const profit = showsActualProfit ? actualProfit : estimate.profit;
  const { label, color } = getProfitStyle(profit, job.currency);

  return (
    <View>
      <PageTitle>{job.title}</PageTitle>
      <Touchable
        role="link"
        onPress={() => router.navigate(`/clients/${job.clientId}`)}
        style={styles.client}
      >
        <Text variant="bodyStrong" color="successText" numberOfLines={2}>
          {clientName}
        </Text>
      </Touchable>
      <Figure variant="figure">{formatAmount(estimate.clientTotal)}</Figure>
      <Text variant="secondary" color="textSecondary">
        {job.taxRatePct > 0 && `${formatAmount(job.chosenPrice)} plus ${job.taxLabel}. `}
        <Text variant="label" color={color}>
          {`${formatAmount(Math.abs(profit))} ${showsActualProfit ? 'actual' : 'estimated'} ${label.toLowerCase()}`}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  client: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -12,
    marginBottom: -4,
    paddingVertical: 12,
  },
});
