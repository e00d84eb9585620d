import { QUICK_ACTIONS, type QuickActionName } from '@/lib/system-search/quick-actions';
import { createRequestEmitter } from '@/lib/system-search/request-emitter';
import { resolveRequestHref } from '@/lib/system-search/system-request';
import type { Logger } from '@/services/logger';
import type { SystemSearch } from '@/services/system-search';

import type { SystemSearchModule } from '../../../modules/system-search';

import { buildShortcutItem, type QuickActionsModule } from './shortcut-item';

const ICON_NAMES: Record<QuickActionName, string> = {
  newJob: 'symbol:plus',
  findClientJobs: 'symbol:person.2',
  priceCalculator: 'symbol:percent',
};

/**
 * Quick actions also arrive through `nativeModule`, because expo-quick-actions loses the launching
 * action under the scene life cycle. Its listener is unused, or a request would be reported twice.
 */
export function createSpotlightSearch(
  nativeModule: SystemSearchModule,
  quickActions: QuickActionsModule,
  logger: Logger,
): SystemSearch {
  const { emitRequest, subscribeToRequests } = createRequestEmitter();

  async function forwardPendingRequest(): Promise<void> {
    try {
      const href = resolveRequestHref(await nativeModule.takePendingRequest());
      if (href !== null) emitRequest(href);
    } catch (error) {
      logger.logError('takePendingRequest', error);
    }
  }

  // Listening before the first take leaves no interval in which a request could be missed.
  nativeModule.addListener('onPendingRequest', () => void forwardPendingRequest());
  void forwardPendingRequest();

  return {
    deleteAllRecords: () => nativeModule.deleteAllItems(),
    upsertRecords: (records) => nativeModule.indexItems(records),
    deleteRecords: (hrefs) => nativeModule.deleteItems(hrefs),
    replaceShortcuts: () =>
      quickActions.setItems(
        QUICK_ACTIONS.map((action) => buildShortcutItem(action, ICON_NAMES[action.name])),
      ),
    subscribeToRequests,
    getCapabilities: () => ({ systemSearch: true, voiceAssistant: true, jobShortcuts: false }),
  };
}
