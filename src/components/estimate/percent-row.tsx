import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextFieldProps } from '../common/use-form';
import { Amount } from '../ui/amount';
import { InlineNumberInput } from '../ui/inline-number-input';
import { InputRow } from '../ui/input-row';
import { Text } from '../ui/text';

interface PercentRowProps extends TextFieldProps {
  label: string;
  inputLabel: string;
  /** The formatted result of the percentage. */
  amount: string;
}

export function PercentRow({
  label,
  inputLabel,
  amount,
  error,
  ...inputProps
}: PercentRowProps): ReactElement {
  return (
    <InputRow error={error}>
      <View style={styles.start}>
        <Text color="textSecondary" numberOfLines={2}>
          {label}
        </Text>
        <InlineNumberInput
          label={inputLabel}
          suffix="%"
          placeholder="0"
          minLength={2}
          isInvalid={error !== undefined}
          {...inputProps}
        />
      </View>
      <View accessible aria-label={`${label}, ${amount}`}>
        <Amount>{amount}</Amount>
      </View>
    </InputRow>
  );
}

const styles = StyleSheet.create({
  start: { flexDirection: 'row', alignItems: 'center', gap: 10, maxWidth: '100%' },
});
