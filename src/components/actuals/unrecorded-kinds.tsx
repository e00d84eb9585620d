import type { ReactElement } from 'react';

import { COST_KIND_LABELS } from '@/lib/jobs/cost-labels';
import type { CostKind } from '@/lib/jobs/cost-line';
import type { KindComparison } from '@/lib/pricing/actuals';
import { useAppDispatch } from '@/store/hooks';
import { copyEstimateToActuals } from '@/store/jobs/actuals-thunks';

import { useMoneyFormatter } from '../common/use-money-formatter';
import { useOperation } from '../common/use-operation';
import { COST_KIND_STYLES } from '../costs/cost-kind-styles';
import { Group } from '../ui/group';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

interface UnrecordedKindsProps {
  jobId: string;
  kinds: KindComparison[];
  currency: string;
}

/** The kinds that were estimated but have no actual line. One tap copies a kind's estimate. */
export function UnrecordedKinds({
  jobId,
  kinds,
  currency,
}: UnrecordedKindsProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const formatAmount = useMoneyFormatter(currency);
  const copyEstimate = useOperation('Estimate not copied', (kind: CostKind) =>
    dispatch(copyEstimateToActuals(jobId, kind)),
  );
  if (kinds.length === 0) return null;

  return (
    <Section title="Not recorded yet">
      <Text variant="secondary" color="textSecondary">
        These count as nothing, so profit may look high. Tap one that went to plan.
      </Text>
      <Group>
        {kinds.map(({ kind, estimate }) => (
          <ListRow
            key={kind}
            leading={<IconTile {...COST_KIND_STYLES[kind]} />}
            title={COST_KIND_LABELS[kind].plural}
            subtitle={`${formatAmount(estimate)} estimated`}
            amount="Use estimate"
            amountColor="successText"
            onPress={() => copyEstimate.run(kind)}
          />
        ))}
      </Group>
    </Section>
  );
}
