import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatPercent } from '@/lib/numbers/format-number';
import type { Estimate } from '@/lib/pricing/estimate';
import { useServices } from '@/services/services-context';
import type { ColorName } from '@/theme';

import { getProfitStyle } from '../common/profit-style';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

const NARROW_PHONE_WIDTH = 360;

function FooterAmount({
  label,
  amount,
  color,
}: {
  label: string;
  amount: string;
  color?: ColorName;
}): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View accessible aria-label={`${label}, ${amount}`}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant={width < NARROW_PHONE_WIDTH ? 'button' : 'heading'} color={color}>
        {amount}
      </Text>
    </View>
  );
}

interface EstimateFooterProps {
  estimate: Estimate | null;
  currency: string;
  isSaving: boolean;
  onSave: () => void;
}

export function EstimateFooter({
  estimate,
  currency,
  isSaving,
  onSave,
}: EstimateFooterProps): ReactElement {
  const { locale } = useServices();
  const formatAmount = useMoneyFormatter(currency);
  const { label, color } = getProfitStyle(estimate?.profit, currency);
  const marginPct = estimate?.marginPct ?? null;
  return (
    <View style={styles.footer}>
      <View style={styles.amounts}>
        <FooterAmount
          label={marginPct === null ? label : `${label}, ${formatPercent(marginPct, locale)}`}
          amount={formatAmount(estimate?.profit)}
          color={color}
        />
        <FooterAmount label="Client total" amount={formatAmount(estimate?.clientTotal)} />
      </View>
      <View style={styles.button}>
        <Button label="Save job" isBusy={isSaving} onPress={onSave} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 2,
    maxWidth: '100%',
    columnGap: 12,
  },
  button: { flexGrow: 1 },
});
