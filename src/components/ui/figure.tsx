import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPACING, TEXT_STYLES, type ColorName } from '@/theme';

import { Text } from './text';

/** The widest average character of a formatted amount, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const LETTER_SPACING_RATIO = -0.025;
const MIN_SCALE = 0.3;
const MAX_FONT_SCALE = 1.3;

interface FigureProps {
  children: string;
  variant?: 'display' | 'figure';
  color?: ColorName;
}

/** The one large amount of a screen. A long amount is scaled down to fit on one line. */
export function Figure({ children, variant = 'display', color }: FigureProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(windowWidth - 2 * SPACING.screen);
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const fittingScale = availableWidth / (children.length * CHARACTER_WIDTH_RATIO * fontSize);
  const scale = Math.max(MIN_SCALE, Math.min(fontScale, MAX_FONT_SCALE, fittingScale));

  return (
    <View onLayout={({ nativeEvent: { layout } }) => setAvailableWidth(layout.width)}>
      <Text
        variant={variant}
        color={color}
        allowFontScaling={false}
        style={{
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          letterSpacing: fontSize * scale * LETTER_SPACING_RATIO,
        }}
      >
        {children}
      </Text>
    </View>
  );
}
