import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { Client } from '@/lib/clients/client';
import { calculatePipeline } from '@/lib/jobs/pipeline';
import { formatCount } from '@/lib/numbers/format-number';
import { selectCurrency } from '@/store/business/business-selectors';
import { selectClientJobs } from '@/store/clients/client-selectors';
import { useAppSelector } from '@/store/hooks';

import { useMoneyFormatter } from '../common/use-money-formatter';
import { ListRow } from '../ui/list-row';

import { ClientAvatar } from './client-avatar';

export const ClientRow = memo(function ClientRow({ client }: { client: Client }): ReactElement {
  const jobs = useAppSelector((state) => selectClientJobs(state, client.id));
  const currency = useAppSelector(selectCurrency);
  const formatAmount = useMoneyFormatter(currency);
  const { value, otherCurrencyJobCount } = calculatePipeline(jobs, currency);
  const jobCount = jobs.length === 0 ? 'No jobs' : formatCount(jobs.length, 'job');

  return (
    <ListRow
      leading={<ClientAvatar name={client.name} />}
      title={client.name}
      subtitle={
        otherCurrencyJobCount > 0
          ? `${jobCount}, ${otherCurrencyJobCount} open in another currency`
          : jobCount
      }
      amount={value > 0 ? `${formatAmount(value)} open` : undefined}
      onPress={() => router.navigate(`/clients/${client.id}`)}
    />
  );
});
