import type { AnalyticsEventName, AnalyticsEvents } from '@/lib/analytics/analytics-events';

import { selectIsDatabaseLoaded } from '../database/database-selectors';
import { selectIsOnboarded, selectPrefs } from '../prefs/prefs-selectors';
import type { AppThunk } from '../store-types';

/** Sends nothing before the user has seen the first-run notice, or while the toggle is off. */
export function trackEvent<Name extends AnalyticsEventName>(
  name: Name,
  props: AnalyticsEvents[Name],
): AppThunk<void> {
  return (_dispatch, getState, { analytics }) => {
    const state = getState();
    const isAllowed =
      selectIsDatabaseLoaded(state) &&
      selectIsOnboarded(state) &&
      selectPrefs(state).analyticsEnabled;
    if (isAllowed) analytics.track(name, props);
  };
}
