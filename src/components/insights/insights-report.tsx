import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Insights, InsightsPeriod } from '@/lib/insights/insights';
import { formatCount, formatRate, formatSignedPercent } from '@/lib/numbers/format-number';
import { useServices } from '@/services/services-context';
import { selectCurrency } from '@/store/business/business-selectors';
import { useAppSelector } from '@/store/hooks';

import { OtherCurrencyNote } from '../common/other-currency-note';
import { getProfitStyle } from '../common/profit-style';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { EmptyState } from '../ui/empty-state';
import { Figure } from '../ui/figure';
import { Text } from '../ui/text';

import { ChartIllustration } from './chart-illustration';
import { IncompleteJobsNotice } from './incomplete-jobs-notice';
import { MonthlyChart } from './monthly-chart';
import { OverrunSections } from './overrun-sections';
import { StatTile } from './stat-tile';

export function InsightsReport({
  insights,
  period,
}: {
  insights: Insights;
  period: InsightsPeriod;
}): ReactElement {
  const { locale } = useServices();
  const currency = useAppSelector(selectCurrency);
  const formatAmount = useMoneyFormatter(currency);
  const { actualProfit, winRatePct, jobsWithoutActuals, jobsWithUnrecordedKind } = insights;

  const missingActualsNotice = (
    <IncompleteJobsNotice
      jobs={jobsWithoutActuals}
      title="Jobs without actuals"
      message={`Profit leaves out ${formatCount(jobsWithoutActuals.length, 'completed job')} with no actual costs.`}
    />
  );

  if (insights.jobsWithActualsCount === 0) {
    return (
      <>
        {missingActualsNotice}
        <OtherCurrencyNote jobCount={insights.otherCurrencyJobCount} />
        <EmptyState
          illustration={<ChartIllustration />}
          title={period === 'allTime' ? 'Nothing to compare yet' : 'Nothing in this period'}
          message="Complete a job and record its actual costs to see your real profit, and which estimates ran over."
        />
      </>
    );
  }

  const { isLoss } = getProfitStyle(actualProfit, currency);
  const label = isLoss ? 'Actual loss' : 'Actual profit';
  const jobs = formatCount(insights.jobsWithActualsCount, 'completed job');
  return (
    <>
      <View accessible aria-label={`${label} on ${jobs}, ${formatAmount(actualProfit)}`}>
        <Figure color={isLoss ? 'errorText' : 'textPrimary'}>{formatAmount(actualProfit)}</Figure>
        <Text color="textSecondary">
          {label} on <Text variant="button">{jobs}</Text>
        </Text>
      </View>
      <OtherCurrencyNote jobCount={insights.otherCurrencyJobCount} />
      <View style={styles.tiles}>
        <StatTile label="Revenue" value={formatAmount(insights.revenue)} />
        <View style={[styles.tiles, styles.tilePair]}>
          <StatTile
            label="Average overrun"
            value={formatSignedPercent(insights.averageOverrunPct, locale)}
          />
          <StatTile
            label="Quotes won"
            value={winRatePct === null ? '—' : formatRate(Math.round(winRatePct), locale)}
          />
        </View>
      </View>
      <MonthlyChart key={period} months={insights.months} currency={currency} />
      <OverrunSections insights={insights} currency={currency} />
      {missingActualsNotice}
      <IncompleteJobsNotice
        jobs={jobsWithUnrecordedKind}
        title="Jobs with costs missing"
        message={`Profit may look high: some estimated costs are not recorded on ${formatCount(jobsWithUnrecordedKind.length, 'job')}.`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Wraps as one, which leaves a long revenue figure its own line.
  tilePair: { flexGrow: 1, maxWidth: '100%' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
