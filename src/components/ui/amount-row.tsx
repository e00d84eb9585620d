import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { Amount } from './amount';
import { Row } from './row';
import { Text } from './text';

interface AmountRowProps {
  label: string;
  amount: string;
  color?: ColorName;
}

export function AmountRow({ label, amount, color }: AmountRowProps): ReactElement {
  return (
    <Row label={`${label}, ${amount}`} style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Amount color={color}>{amount}</Amount>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center' },
});
