import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from './field-message';
import { Text } from './text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** For a narrow field, whose form shows the message across the full width. */
  hidesMessage?: boolean;
}

/** Puts a label above a control and its message below. */
export function Field({
  label,
  error,
  hint,
  hidesMessage = false,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {!hidesMessage && <FieldMessage error={error} hint={hint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
