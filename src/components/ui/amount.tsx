import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName, TextVariant } from '@/theme';

import { Text } from './text';

interface AmountProps {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** Money or a percentage in a row. It never shrinks, so the text beside it wraps instead. */
export function Amount({ children, variant = 'bodyStrong', color }: AmountProps): ReactElement {
  return (
    <Text variant={variant} color={color} style={styles.amount}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
