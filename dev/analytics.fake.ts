import type { AnalyticsEventName, AnalyticsEvents } from '@/lib/analytics/analytics-events';
import type { Analytics } from '@/services/analytics';

export interface FakeAnalytics extends Analytics {
  events: { name: AnalyticsEventName; props: AnalyticsEvents[AnalyticsEventName] }[];
}

export function createFakeAnalytics(): FakeAnalytics {
  const events: FakeAnalytics['events'] = [];
  return { events, track: (name, props) => void events.push({ name, props }) };
}
