import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme';

import { FieldMessage } from './field-message';
import { Row } from './row';
import { Text } from './text';

interface ValueRowProps {
  label: string;
  /** When empty, the row shows `placeholder`. */
  value: string;
  valueColor?: ColorName;
  placeholder: string;
  /** Shows the start of a passage of text, in the regular weight. */
  isLongText?: boolean;
  error?: string;
  onPress?: () => void;
}

/** A labelled value that the user taps to change. */
export function ValueRow({
  label,
  value,
  valueColor = 'textPrimary',
  placeholder,
  isLongText = false,
  error,
  onPress,
}: ValueRowProps): ReactElement {
  const placeholderColor = onPress ? 'successText' : 'textSecondary';
  return (
    <Row label={[label, value || placeholder, error].filter(Boolean).join(', ')} onPress={onPress}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        <Text
          variant={isLongText && value ? 'body' : 'bodyStrong'}
          color={value ? valueColor : placeholderColor}
          align="right"
          numberOfLines={isLongText ? 1 : 2}
        >
          {value || placeholder}
        </Text>
        <FieldMessage error={error} align="right" />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0 },
  value: { flex: 1 },
});
