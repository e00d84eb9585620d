import type { Services } from '@/services/services';

import { startRecordSync } from './database/record-sync';
import { startEntitlementSync } from './entitlement/entitlement-sync';
import { startInsightsPrefetch } from './insights/insights-prefetch';
import { reconcileNotifications } from './reminders/notification-thunks';
import { startClockSync } from './session/clock-sync';
import type { AppStore } from './store-types';
import { startSearchIndexSync } from './system-search/search-index-sync';

/** Starts everything that follows the store or the device. Requires a loaded database. */
export function startBackgroundSync(store: AppStore, services: Services): () => void {
  const stopFunctions = [
    startClockSync(store, services),
    startEntitlementSync(store, services),
    startRecordSync(store, services, () => store.dispatch(reconcileNotifications())),
    startSearchIndexSync(store, services),
    startInsightsPrefetch(store, services),
  ];
  return () => stopFunctions.forEach((stopSync) => stopSync());
}
