import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { calculateAxisRange } from '@/lib/insights/axis-range';
import type { MonthTotals } from '@/lib/insights/insights';
import { formatCompactMoney } from '@/lib/money/format-money';
import { useServices } from '@/services/services-context';
import { FONTS, useTheme } from '@/theme';

export const AXIS_WIDTH = 40;
export const PLOT_HEIGHT = 150;
const VERTICAL_PADDING = 8;
const BAR_WIDTH = 32;
const MIN_BAR_HEIGHT = 2;

interface MonthBarsProps {
  months: MonthTotals[];
  selectedMonth: string;
  currency: string;
  width: number;
}

/** Draws each month's revenue with its profit in front. A loss goes below the axis. */
export function MonthBars({
  months,
  selectedMonth,
  currency,
  width,
}: MonthBarsProps): ReactElement {
  const { colors } = useTheme();
  const { locale } = useServices();
  const { min, max, ticks } = calculateAxisRange(
    months.flatMap(({ revenue, actualProfit }) => [revenue, actualProfit]),
  );
  const columnWidth = (width - AXIS_WIDTH) / months.length;

  function getY(amount: number): number {
    return VERTICAL_PADDING + ((max - amount) / (max - min)) * (PLOT_HEIGHT - 2 * VERTICAL_PADDING);
  }

  function renderBar(index: number, amount: number, fill: string): ReactElement | null {
    if (amount === 0) return null;
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(amount) - getY(0)));
    const x = AXIS_WIDTH + columnWidth * (index + 0.5) - BAR_WIDTH / 2;
    const y = amount > 0 ? getY(0) - height : getY(0);
    return (
      <Rect
        x={x}
        y={y}
        width={BAR_WIDTH}
        height={height}
        rx={Math.min(6, height / 2)}
        fill={fill}
      />
    );
  }

  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {ticks.map((tick) => (
          <G key={tick}>
            <Line
              x1={AXIS_WIDTH}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={tick === 0 ? colors.inputBorder : colors.divider}
            />
            <SvgText
              y={getY(tick) + 4}
              fill={colors.textSecondary}
              fontFamily={FONTS.semiBold}
              fontSize={11}
            >
              {formatCompactMoney(tick, currency, locale)}
            </SvgText>
          </G>
        ))}
        {months.map(({ month, revenue, actualProfit }, index) => (
          <G key={month}>
            {renderBar(
              index,
              revenue,
              month === selectedMonth ? colors.inputBorder : colors.surfaceVariant,
            )}
            {renderBar(
              index,
              actualProfit,
              actualProfit < 0 ? colors.errorText : colors.profitFill,
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
});
