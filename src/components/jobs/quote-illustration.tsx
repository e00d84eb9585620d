import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

import { LogoMark } from '../ui/logo-mark';

const LINES = [
  { color: 'labourFill', width: 74 },
  { color: 'materialFill', width: 86 },
  { color: 'overheadFill', width: 62 },
] as const;

/** A quote on paper, with the tape measure resting on it. */
export function QuoteIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={190} height={196}>
        <G transform="rotate(-5 80 95)">
          <Rect
            x={14}
            y={8}
            width={136}
            height={172}
            rx={16}
            fill={colors.surface}
            stroke={colors.divider}
          />
          <Rect x={32} y={28} width={56} height={10} rx={5} fill={colors.textPrimary} />
          {LINES.map(({ color, width }, index) => (
            <G key={color}>
              <Rect x={32} y={52 + index * 19} width={10} height={10} rx={3} fill={colors[color]} />
              <Rect
                x={48}
                y={54 + index * 19}
                width={width}
                height={6}
                rx={3}
                fill={colors.surfaceVariant}
              />
            </G>
          ))}
          <Rect x={32} y={114} width={64} height={22} rx={8} fill={colors.successSurface} />
        </G>
      </Svg>
      <View style={styles.logo}>
        <LogoMark size={92} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 190, height: 200 },
  logo: { position: 'absolute', right: -4, bottom: -4 },
});
