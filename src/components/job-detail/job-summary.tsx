import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProfitStyle } from '../common/profit-style';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { Figure } from '../ui/figure';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

import type { Job } from '@/lib/jobs/job';
import { calculateEstimate } from '@/lib/pricing/estimate';
import { selectClient } from '@/store/clients/client-selectors';
import { useAppSelector } from '@/store/hooks';

export function JobSummary({ job }: { job: Job }): ReactElement {
  const clientName = useAppSelector((state) => selectClient(state, job.clientId)?.name);
  const formatAmount = useMoneyFormatter(job.currency);
  const { clientTotal, profit } = calculateEstimate({ ...job, customPrice: job.chosenPrice });
  const { label, color } = getProfitStyle(profit);

  return (
    <View>
      <Text role="heading" variant="headline">
        {job.title}
      </Text>
      <Touchable
        role="link"
        onPress={() => router.navigate(`/clients/${job.clientId}`)}
        style={styles.client}
      >
        <Text variant="bodyStrong" color="successText">
          {clientName}
        </Text>
      </Touchable>
      <Figure variant="figure">{formatAmount(clientTotal)}</Figure>
      <Text variant="secondary" color="textSecondary">
        {job.taxRatePct > 0 && `${formatAmount(job.chosenPrice)} plus ${job.taxLabel}. `}
        <Text variant="label" color={color}>
          {`${formatAmount(Math.abs(profit))} estimated ${label.toLowerCase()}`}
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
