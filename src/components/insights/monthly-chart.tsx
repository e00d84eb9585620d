import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatMonth } from '@/lib/dates/format-date';
import type { MonthTotals } from '@/lib/insights/insights';
import { useServices } from '@/services/services-context';
import { MIN_TOUCH_TARGET, SPACING } from '@/theme';

import { getProfitStyle } from '../common/profit-style';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

import { AXIS_WIDTH, MonthBars, PLOT_HEIGHT } from './month-bars';

/** The chart extends into the card's padding, which fits a sixth month on a standard phone. */
const CHART_OVERHANG = 10;

/** Pages through the months, as many at a time as fit at the minimum target size. */
export function MonthlyChart({
  months,
  currency,
}: {
  months: MonthTotals[];
  currency: string;
}): ReactElement | null {
  const { locale, haptics } = useServices();
  const formatAmount = useMoneyFormatter(currency);
  const initialWidth =
    useWindowDimensions().width - 2 * (SPACING.screen + SPACING.rowHorizontal) + CHART_OVERHANG;
  const [width, setWidth] = useState(initialWidth);
  const lastIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(
    months.findLastIndex(({ jobCount }) => jobCount > 0),
  );
  const selected = months[selectedIndex] ?? months[lastIndex];
  if (!selected) return null;

  const pageSize = Math.max(1, Math.floor((width - AXIS_WIDTH) / MIN_TOUCH_TARGET));
  const pageEnd =
    months.length - Math.floor((lastIndex - months.indexOf(selected)) / pageSize) * pageSize;
  const pageStart = Math.max(0, pageEnd - pageSize);
  const visibleMonths = months.slice(pageStart, pageEnd);

  function describeProfit({ actualProfit }: MonthTotals): string {
    return `${formatAmount(Math.abs(actualProfit))} ${getProfitStyle(actualProfit, currency).label.toLowerCase()}`;
  }

  function selectIndex(index: number): void {
    haptics.playFeedback('selection');
    setSelectedIndex(index);
  }

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <Text variant="bodyStrong" style={styles.title}>
            {formatMonth(selected.month, 'long', locale)}
          </Text>
          {months.length > pageSize && (
            <View style={styles.pager}>
              <IconButton
                icon={ChevronLeft}
                label="Earlier months"
                isDisabled={pageStart === 0}
                onPress={() => selectIndex(pageStart - 1)}
              />
              <IconButton
                icon={ChevronRight}
                label="Later months"
                isDisabled={pageEnd > lastIndex}
                onPress={() => selectIndex(pageEnd)}
              />
            </View>
          )}
        </View>
        <Text variant="secondary" color="textSecondary">
          {formatAmount(selected.revenue)} revenue,{' '}
          <Text variant="label" color={getProfitStyle(selected.actualProfit, currency).color}>
            {describeProfit(selected)}
          </Text>
        </Text>
      </View>
      <View onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)} style={styles.chart}>
        <MonthBars
          months={visibleMonths}
          selectedMonth={selected.month}
          currency={currency}
          width={width}
        />
        <View role="radiogroup" aria-label="Revenue and profit by month" style={styles.columns}>
          {visibleMonths.map((totals, index) => (
            <Touchable
              key={totals.month}
              role="radio"
              aria-checked={totals === selected}
              aria-label={`${formatMonth(totals.month, 'long', locale)}, ${formatAmount(totals.revenue)} revenue, ${describeProfit(totals)}`}
              onPress={() => selectIndex(pageStart + index)}
              style={styles.column}
            >
              <Text
                variant="caption"
                color={totals === selected ? 'textPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.5}
              >
                {formatMonth(totals.month, 'short', locale)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  pager: { flexDirection: 'row', marginVertical: -13, marginRight: -12 },
  chart: { marginRight: -CHART_OVERHANG },
  columns: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
  column: { flex: 1, paddingTop: PLOT_HEIGHT },
});
