import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import type { Analytics } from '@/services/analytics';
import type { Logger } from '@/services/logger';

const REQUEST_TIMEOUT_MS = 3_000;

interface AnalyticsOptions {
  /** No event is sent when it is undefined or empty. */
  endpoint: string | undefined;
  logger: Logger;
  timeoutMs?: number;
}

/** Posts each event once, as the JSON object `{ name, props }`. */
export function createAnalytics({
  endpoint,
  logger,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: AnalyticsOptions): Analytics {
  // By default NetInfo polls a third-party URL on iOS to measure reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  async function postEvent(event: { name: string; props: object }): Promise<void> {
    if (!endpoint) return;
    // isInternetReachable is always false while the reachability check is disabled.
    const { isConnected } = await NetInfo.fetch();
    if (!isConnected) return;
    // React Native stores and sends cookies by default, which could identify an install.
    await axios.post(endpoint, event, { timeout: timeoutMs, withCredentials: false });
  }

  return {
    track(name, props) {
      postEvent({ name, props }).catch((error) => logger.logError('postAnalyticsEvent', error));
    },
  };
}
