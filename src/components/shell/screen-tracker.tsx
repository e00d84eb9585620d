import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { findScreenName } from '@/lib/analytics/analytics-events';
import { trackEvent } from '@/store/analytics/track-event';
import { useAppDispatch } from '@/store/hooks';

/** A component and not a hook, so that a navigation re-renders nothing else. */
export function ScreenTracker(): null {
  const dispatch = useAppDispatch();
  const screen = findScreenName(useSegments());
  useEffect(() => {
    if (screen) dispatch(trackEvent('screenViewed', { screen }));
  }, [screen, dispatch]);
  return null;
}
