import type { Clock } from '@/services/clock';
import type { NotificationService, ScheduledNotification } from '@/services/notifications';
import type { Services } from '@/services/services';

import { createFakeAnalytics, type FakeAnalytics } from '../analytics.fake';

import { createEmitter, mergeSubscriptions } from './emitter';
import { injectFaults } from './inject-faults';
import { createPrefixedStorage } from './prefixed-storage';
import { prepareStorage } from './prepare-storage';
import { createScenarioBilling, createScenarioNotifications } from './scenario-fakes';
import { loadScenarioStore, type ScenarioStore } from './scenario-store';

/** A debug build that has the production identifier shares the production install's storage. */
const DEV_KEY_PREFIX = 'dev:';

/** Without `notifications`, the scenario supplies the fake. */
export type PlatformServices = Omit<Services, 'analytics' | 'billing' | 'notifications'> & {
  notifications?: NotificationService;
};

export interface ScenarioController extends ScenarioStore {
  isBrowser: boolean;
  restartApp(): Promise<void>;
  simulateNotificationTap(jobId: string): void;
  simulateSearchRequest(href: string): void;
  getScheduledNotifications(): Promise<ScheduledNotification[]>;
  getAnalyticsEvents(): FakeAnalytics['events'];
}

/** Builds the app's services on `platform`, and the controller that changes their behaviour. */
export async function startScenario(
  platform: PlatformServices,
): Promise<{ services: Services; controller: ScenarioController }> {
  const store = await loadScenarioStore();
  const clock = createOffsetClock(platform.clock, store);
  const storage = createPrefixedStorage(platform.storage, DEV_KEY_PREFIX);
  await prepareStorage(storage, store, clock.getCurrentTime());

  const { application, systemSearch } = platform;
  const analytics = createFakeAnalytics();
  const notifications = platform.notifications ?? createScenarioNotifications(store);
  const foregroundChanges = createEmitter<boolean>();
  const notificationTaps = createEmitter<string>();
  const searchRequests = createEmitter<string>();

  const services: Services = {
    ...platform,
    analytics,
    billing: createScenarioBilling(store, clock),
    clock,
    storage,
    application: {
      ...application,
      subscribeToForeground: mergeSubscriptions(
        application.subscribeToForeground,
        foregroundChanges.subscribe,
      ),
    },
    notifications: {
      ...notifications,
      subscribeToTaps: mergeSubscriptions(
        notifications.subscribeToTaps,
        notificationTaps.subscribe,
      ),
    },
    systemSearch: {
      ...systemSearch,
      subscribeToRequests: mergeSubscriptions(
        systemSearch.subscribeToRequests,
        searchRequests.subscribe,
      ),
    },
  };

  const controller: ScenarioController = {
    ...store,
    async updateScenario(changes) {
      await store.updateScenario(changes);
      // The app reads the plan, the permission and the date when it returns to the foreground.
      foregroundChanges.emit(true);
    },
    isBrowser: platform.notifications === undefined,
    restartApp: application.reloadApp,
    simulateNotificationTap: notificationTaps.emit,
    simulateSearchRequest: searchRequests.emit,
    getScheduledNotifications: notifications.getScheduledNotifications,
    getAnalyticsEvents: () => [...analytics.events],
  };

  return { services: injectFaults(services, store.getScenario), controller };
}

function createOffsetClock(clock: Clock, store: ScenarioStore): Clock {
  return {
    ...clock,
    getCurrentTime: () =>
      new Date(clock.getCurrentTime().getTime() + store.getScenario().clockOffsetMs),
  };
}
