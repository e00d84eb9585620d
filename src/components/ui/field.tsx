import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from './field-message';
import { Text } from './text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** Puts a label above a control and its message below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
