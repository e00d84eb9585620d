import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const BAR_HEIGHTS = [44, 70, 56, 98];
const BASELINE_Y = 124;

export function ChartIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={200} height={146}>
        <Rect
          x={1}
          y={1}
          width={198}
          height={144}
          rx={18}
          fill={colors.surface}
          stroke={colors.divider}
        />
        {BAR_HEIGHTS.map((height, index) => (
          <G key={height}>
            <Rect
              x={24 + index * 41}
              y={BASELINE_Y - height}
              width={29}
              height={height}
              rx={7}
              fill={colors.surfaceVariant}
            />
            <Rect
              x={24 + index * 41}
              y={BASELINE_Y - height / 3}
              width={29}
              height={height / 3}
              rx={7}
              fill={colors.profitFill}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
