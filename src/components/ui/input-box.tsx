import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '@/theme';

import { Amount } from './amount';
import { BaseInput, type BaseInputProps } from './base-input';
import { Text } from './text';

/** On iOS, a return key type adds the toolbar button that the decimal pad itself lacks. */
export const DECIMAL_INPUT_PROPS = {
  inputMode: 'decimal',
  returnKeyType: 'done',
  selectTextOnFocus: true,
} as const;

export interface InputBoxProps extends BaseInputProps {
  prefix?: string;
  suffix?: string;
  isInvalid?: boolean;
  /** Covers the value while the input is not focused, such as with a formatted amount. */
  unfocusedText?: string;
}

/** A framed text input with optional fixed text before and after it. */
export function InputBox({
  prefix,
  suffix,
  isInvalid = false,
  unfocusedText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.outline : colors.inputBorder;

  return (
    <View style={[styles.box, { backgroundColor: colors.surface }]}>
      {/* A separate view, so that a thicker border does not move the text. */}
      <View
        style={[
          styles.border,
          {
            borderColor: isInvalid ? colors.errorText : validBorderColor,
            borderWidth: isFocused || isInvalid ? 2 : 1,
          },
        ]}
      />
      {prefix && <Text style={styles.affix}>{prefix}</Text>}
      <BaseInput
        style={[inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {unfocusedText !== undefined && !isFocused && (
        <View aria-hidden style={[styles.cover, { backgroundColor: colors.surface }]}>
          <Amount>{unfocusedText}</Amount>
        </View>
      )}
      {suffix && <Text style={styles.affix}>{suffix}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
  },
  border: { position: 'absolute', inset: 0, borderRadius: RADII.input, pointerEvents: 'none' },
  cover: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 8,
    right: 14,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  affix: { flexShrink: 0 },
  multiline: { minHeight: 70, maxHeight: 200, paddingVertical: 12, textAlignVertical: 'top' },
});
