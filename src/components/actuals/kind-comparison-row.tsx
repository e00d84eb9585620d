import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COST_KIND_LABELS } from '@/lib/jobs/cost-labels';
import { formatSignedMoney } from '@/lib/money/format-money';
import { formatSignedPercent } from '@/lib/numbers/format-number';
import type { KindComparison } from '@/lib/pricing/actuals';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme';

import { getOverrunColor } from '../common/profit-style';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { COST_KIND_STYLES } from '../costs/cost-kind-styles';
import { Amount } from '../ui/amount';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

/** The longest bar or marker ends here, short of the end of its track. */
const FULL_SCALE_PCT = 94;

interface KindComparisonRowProps {
  comparison: KindComparison;
  /** The largest estimate or actual of any kind, which gives the rows one scale. */
  largestAmount: number;
  currency: string;
}

/** A bar for the actual cost, with a marker at the estimate. */
export function KindComparisonRow({
  comparison,
  largestAmount,
  currency,
}: KindComparisonRowProps): ReactElement {
  const { colors } = useTheme();
  const { locale } = useServices();
  const formatAmount = useMoneyFormatter(currency);
  const { kind, estimate, actual, isRecorded, variance, variancePct } = comparison;

  const label = COST_KIND_LABELS[kind].plural;
  const difference = `${formatSignedMoney(variance, currency, locale)}, ${formatSignedPercent(variancePct, locale)}`;
  const amounts = `${isRecorded ? `${formatAmount(actual)} actual` : 'Not recorded'}, ${formatAmount(estimate)} estimated`;
  const toWidth = (amount: number): `${number}%` =>
    `${(FULL_SCALE_PCT * amount) / (largestAmount || 1)}%`;

  return (
    <Row label={`${label}, ${difference}. ${amounts}`}>
      <View style={styles.content}>
        <View style={styles.header}>
          <Text variant="bodyStrong">{label}</Text>
          <Amount color={isRecorded ? getOverrunColor(variancePct) : 'textSecondary'}>
            {difference}
          </Amount>
        </View>
        <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
          <View
            style={[
              styles.bar,
              { backgroundColor: colors[COST_KIND_STYLES[kind].color], width: toWidth(actual) },
            ]}
          />
          <View
            style={[
              styles.marker,
              { backgroundColor: colors.textPrimary, left: toWidth(estimate) },
            ]}
          />
        </View>
        <Text variant="secondary" color="textSecondary">
          {amounts}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  track: { height: 10, borderRadius: 5 },
  bar: { height: 10, borderRadius: 5 },
  marker: { position: 'absolute', top: -3, width: 3, height: 16, borderRadius: 2 },
});
