import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

/** A tape measure in the shape of a Q. */
export function LogoMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G stroke={colors.outline} strokeWidth={3} strokeLinejoin="round">
          <Path d="M29 43h29v11H29z" fill={colors.warningBackground} />
          <Path
            d="M47 44.500v3.500M52.500 44.500v2"
            stroke={colors.onWarningText}
            strokeWidth={2}
          />
          <Path d="M58 42v17" strokeWidth={4} strokeLinecap="round" />
          <Circle cx={28} cy={30} r={24} fill={colors.actionBackground} />
          <Circle cx={28} cy={30} r={10} fill={colors.surface} />
        </G>
      </Svg>
    </View>
  );
}
