import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { FieldMessage } from './field-message';

interface InputRowProps {
  /** Laid out from the left edge to the right, wrapping when they do not fit. */
  children: ReactNode;
  error?: string;
  hint?: string;
}

/** A row in a `Group` that contains an input, with the input's message beneath. */
export function InputRow({ children, error, hint }: InputRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.line}>{children}</View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: SPACING.rowHorizontal, paddingVertical: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
