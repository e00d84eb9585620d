import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_STYLES, useTheme, type ColorName, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  // An explicit default keeps a right-to-left name on the same side as the rows around it.
  align = 'left',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TEXT_STYLES[variant], styles.text, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
