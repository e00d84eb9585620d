import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FONTS } from '@/theme';

import { DECIMAL_INPUT_PROPS, InputBox, type InputBoxProps } from './input-box';

const CHARACTER_WIDTH = 10;
const FRAME_WIDTH = 30;

interface InlineNumberInputProps extends InputBoxProps {
  value: string;
  /** The box grows beyond this many characters, so that an amount is never cut off. */
  minLength: number;
}

/** A right-aligned number input that sits at the end of a row. */
export function InlineNumberInput({
  minLength,
  ...inputProps
}: InlineNumberInputProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { value, unfocusedText = '', suffix } = inputProps;
  const characterCount = Math.max(minLength, value.length, unfocusedText.length) + (suffix ? 2 : 0);
  const width = FRAME_WIDTH + characterCount * CHARACTER_WIDTH * Math.min(fontScale, 2);
  return (
    <View style={[styles.box, { width }]}>
      <InputBox {...DECIMAL_INPUT_PROPS} style={styles.input} {...inputProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: '100%' },
  input: { textAlign: 'right', fontFamily: FONTS.semiBold, fontVariant: ['tabular-nums'] },
});
