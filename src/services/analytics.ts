import type { AnalyticsEventName, AnalyticsEvents } from '@/lib/analytics/analytics-events';

export interface Analytics {
  /** Returns at once and never throws; an event that cannot be delivered is dropped. */
  track<Name extends AnalyticsEventName>(name: Name, props: AnalyticsEvents[Name]): void;
}
