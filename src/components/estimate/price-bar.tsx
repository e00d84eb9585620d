import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COST_KIND_LABELS } from '@/lib/jobs/cost-labels';
import { COST_KINDS, type CostKind } from '@/lib/jobs/cost-line';
import { useTheme, type ColorName } from '@/theme';

import { useMoneyFormatter } from '../common/use-money-formatter';
import { COST_KIND_STYLES } from '../costs/cost-kind-styles';
import { Text } from '../ui/text';

interface PriceBarProps {
  costsByKind: Record<CostKind, number>;
  profit: number;
  currency: string;
}

/** Shows how the price divides into each kind of cost and the profit. */
export function PriceBar({ costsByKind, profit, currency }: PriceBarProps): ReactElement | null {
  const { colors } = useTheme();
  const formatAmount = useMoneyFormatter(currency);
  const allSegments: { label: string; amount: number; color: ColorName }[] = [
    ...COST_KINDS.map((kind) => ({
      label: COST_KIND_LABELS[kind].plural,
      amount: costsByKind[kind],
      color: COST_KIND_STYLES[kind].color,
    })),
    { label: 'Profit', amount: profit, color: 'profitFill' },
  ];
  const segments = allSegments.filter(({ amount }) => amount > 0);
  if (segments.length === 0) return null;

  const largestAmount = Math.max(...segments.map(({ amount }) => amount));
  const description = segments
    .map(({ label, amount }) => `${label} ${formatAmount(amount)}`)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Price breakdown: ${description}`}
      style={styles.container}
    >
      <View style={styles.bar}>
        {segments.map(({ label, amount, color }) => (
          <View
            key={label}
            style={[
              styles.segment,
              { flex: amount / largestAmount, backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, color }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  bar: { flexDirection: 'row', gap: 2, height: 14, borderRadius: 7, overflow: 'hidden' },
  segment: { minWidth: 3 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 8, height: 8, borderRadius: 3 },
});
