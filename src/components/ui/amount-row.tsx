import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme';

import { Amount } from './amount';
import { Row } from './row';
import { Text } from './text';

interface AmountRowProps {
  label: string;
  /** A second line beneath the label. */
  detail?: string;
  amount: string;
  color?: ColorName;
}

export function AmountRow({ label, detail, amount, color }: AmountRowProps): ReactElement {
  return (
    <Row label={[label, detail, amount].filter(Boolean).join(', ')} style={styles.row}>
      <View style={styles.labels}>
        <Text color="textSecondary">{label}</Text>
        {detail && (
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <Amount color={color}>{amount}</Amount>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center' },
  labels: { maxWidth: '100%' },
});
