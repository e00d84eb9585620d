import { useState, type ReactElement } from 'react';

import { openPaywall } from '../paywall/paywall-reasons';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ScreenBody } from '../ui/screen-body';
import { TabScreen } from '../ui/tab-screen';

import { ChartIllustration } from './chart-illustration';
import { InsightsReport } from './insights-report';
import { PeriodPicker } from './period-picker';

import type { InsightsPeriod } from '@/lib/insights/insights';
import { useAppSelector } from '@/store/hooks';
import { selectInsights } from '@/store/insights/insights-selectors';

export function InsightsScreen(): ReactElement {
  const [period, setPeriod] = useState<InsightsPeriod>('allTime');
  const insights = useAppSelector((state) => selectInsights(state, period));

  return (
    <TabScreen
      title="Insights"
      headerAccessory={insights && <PeriodPicker period={period} onChange={setPeriod} />}
    >
      <ScreenBody>
        {insights ? (
          <InsightsReport insights={insights} period={period} />
        ) : (
          <EmptyState
            illustration={<ChartIllustration />}
            title="See what you really make"
            message="Pro shows your revenue and actual profit month by month, and which estimates run over."
          >
            <Button label="See Pro" onPress={() => openPaywall('insights')} />
          </EmptyState>
        )}
      </ScreenBody>
    </TabScreen>
  );
}
