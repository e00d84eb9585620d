import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InsightsPeriod } from '@/lib/insights/insights';
import { useServices } from '@/services/services-context';
import { selectIsPro } from '@/store/entitlement/entitlement-selectors';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectInsights, selectUnpreparedJobs } from '@/store/insights/insights-selectors';
import { OUTCOME_BATCH_SIZE, prepareInsights } from '@/store/insights/insights-thunks';

import { openPaywall } from '../paywall/paywall-reasons';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ProgressBar } from '../ui/progress-bar';
import { ScreenBody } from '../ui/screen-body';
import { TabScreenLayout } from '../ui/tab-screen-layout';

import { ChartIllustration } from './chart-illustration';
import { InsightsReport } from './insights-report';
import { PeriodPicker } from './period-picker';

/** Returns a fraction from 0 to 1. With little to calculate it is 1 at once, so no bar flashes. */
function usePreparedFraction(isPro: boolean): number {
  const store = useAppStore();
  const { logger } = useServices();
  const [fraction, setFraction] = useState(() =>
    selectUnpreparedJobs(store.getState()).length > OUTCOME_BATCH_SIZE ? 0 : 1,
  );
  const isPreparing = isPro && fraction < 1;

  useEffect(() => {
    if (!isPreparing) return;
    store
      .dispatch(prepareInsights(setFraction))
      .catch((error: unknown) => logger.logError('prepareInsights', error))
      .finally(() => setFraction(1));
  }, [isPreparing, store, logger]);
  return isPreparing ? fraction : 1;
}

export function InsightsScreen(): ReactElement {
  const [period, setPeriod] = useState<InsightsPeriod>('allTime');
  const isPro = useAppSelector(selectIsPro);
  const preparedFraction = usePreparedFraction(isPro);
  const isPreparing = preparedFraction < 1;
  const insights = useAppSelector((state) => (isPreparing ? null : selectInsights(state, period)));

  return (
    <TabScreenLayout
      title="Insights"
      headerAccessory={isPro && <PeriodPicker period={period} onChange={setPeriod} />}
    >
      <ScreenBody>
        {isPreparing && (
          <View style={styles.progress}>
            <ChartIllustration />
            <ProgressBar label="Adding up your jobs" fraction={preparedFraction} />
          </View>
        )}
        {insights && <InsightsReport insights={insights} period={period} />}
        {!isPro && (
          <EmptyState
            illustration={<ChartIllustration />}
            title="See what you really make"
            message="Pro shows your revenue and actual profit month by month, and which estimates run over."
          >
            <Button label="See Pro" onPress={() => openPaywall('insights')} />
          </EmptyState>
        )}
      </ScreenBody>
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center', gap: 20 },
});
