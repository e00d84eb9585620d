import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Insights } from '@/lib/insights/insights';
import { COST_KIND_LABELS } from '@/lib/jobs/cost-labels';
import { formatCount, formatSignedPercent } from '@/lib/numbers/format-number';
import { useServices } from '@/services/services-context';

import { getOverrunColor } from '../common/profit-style';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { COST_KIND_STYLES } from '../costs/cost-kind-styles';
import { Group } from '../ui/group';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';

export function OverrunSections({
  insights,
  currency,
}: {
  insights: Insights;
  currency: string;
}): ReactElement {
  const { locale } = useServices();
  const formatAmount = useMoneyFormatter(currency);
  const hasOverrun = insights.kinds.some(({ overrunJobCount }) => overrunJobCount > 0);
  return (
    <>
      {insights.kinds.length > 0 && (
        <Section title={hasOverrun ? 'Where estimates ran over' : 'Estimate against actual'}>
          <Group>
            {insights.kinds.map(({ kind, overrunPct, overrunJobCount, jobCount }) => (
              <ListRow
                key={kind}
                leading={<IconTile {...COST_KIND_STYLES[kind]} />}
                title={COST_KIND_LABELS[kind].plural}
                subtitle={`Over on ${overrunJobCount} of ${formatCount(jobCount, 'job')}`}
                amount={formatSignedPercent(overrunPct, locale)}
                amountColor={getOverrunColor(overrunPct)}
              />
            ))}
          </Group>
        </Section>
      )}
      {insights.topOverruns.length > 0 && (
        <Section title="Jobs that ran over most">
          <Group>
            {insights.topOverruns.map(({ job, overrunPct, overrunAmount }) => (
              <ListRow
                key={job.id}
                title={job.title}
                subtitle={`${job.quoteRef}, ${formatAmount(overrunAmount)} over`}
                amount={formatSignedPercent(overrunPct, locale)}
                amountColor={getOverrunColor(overrunPct)}
                onPress={() => router.navigate(`/jobs/${job.id}`)}
              />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}
