import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { MAX_MARGIN_PCT } from '@/lib/limits';
import { useServices } from '@/services/services-context';
import { FONTS, MIN_TOUCH_TARGET, RADII, useTheme } from '@/theme';

const TICK_SPACING = 10;
const SCALE_HEIGHT = 40;
/** Room for half of the first and last labels. */
const SCALE_PADDING = 12;
const SCALE_WIDTH = MAX_MARGIN_PCT * TICK_SPACING + 2 * SCALE_PADDING;
const SNAP_DURATION_MS = 90;
const TICKS = Array.from({ length: MAX_MARGIN_PCT + 1 }, (_, pct) => pct);
const MAJOR_TICKS = TICKS.filter((pct) => pct % 5 === 0);

function getTickOffset(pct: number): number {
  return SCALE_PADDING + pct * TICK_SPACING;
}

const TICK_PATH = TICKS.map((pct) => `M${getTickOffset(pct)} 0v${pct % 5 === 0 ? 14 : 8}`).join('');

const Scale = memo(function Scale(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={SCALE_WIDTH} height={SCALE_HEIGHT}>
      <Path d={TICK_PATH} stroke={colors.textSecondary} strokeWidth={1.25} />
      {MAJOR_TICKS.map((pct) => (
        <SvgText
          key={pct}
          x={getTickOffset(pct)}
          y={32}
          textAnchor="middle"
          fill={colors.textSecondary}
          fontFamily={FONTS.semiBold}
          fontSize={12}
        >
          {pct}
        </SvgText>
      ))}
    </Svg>
  );
});

interface MarginRulerProps {
  marginPct: number;
  onChange: (marginPct: number) => void;
}

/** A tape that slides under a fixed needle, in whole percents. */
export function MarginRuler({ marginPct, onChange }: MarginRulerProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const dragStartPct = useSharedValue(0);

  function selectMargin(pct: number): void {
    const nextPct = Math.min(MAX_MARGIN_PCT, Math.max(0, Math.round(pct)));
    if (nextPct === marginPct) return;
    haptics.playFeedback('selection');
    onChange(nextPct);
  }

  const pan = Gesture.Pan()
    .withTestId('margin-ruler')
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(() => dragStartPct.set(marginPct))
    .onUpdate(({ translationX }) => selectMargin(dragStartPct.get() - translationX / TICK_SPACING));

  const scaleOffset = -getTickOffset(marginPct);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(scaleOffset, { duration: SNAP_DURATION_MS }) }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // iOS gives the ARIA role "slider" no trait.
        accessibilityRole="adjustable"
        aria-label="Margin ruler"
        aria-valuemin={0}
        aria-valuemax={MAX_MARGIN_PCT}
        aria-valuenow={Math.round(marginPct)}
        aria-valuetext={`${marginPct} percent`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectMargin(marginPct + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        collapsable={false}
        style={styles.ruler}
      >
        <View style={[styles.tape, { backgroundColor: colors.surfaceVariant }]}>
          <Animated.View style={[styles.scale, scaleStyle]}>
            <Scale />
          </Animated.View>
        </View>
        <View style={[styles.needle, { backgroundColor: colors.profitFill }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ruler: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  tape: { height: SCALE_HEIGHT, borderRadius: RADII.badge, overflow: 'hidden' },
  scale: { position: 'absolute', left: '50%', width: SCALE_WIDTH },
  needle: {
    position: 'absolute',
    top: 0,
    left: '50%',
    width: 6,
    height: 23,
    marginLeft: -3,
    borderRadius: 3,
  },
});
