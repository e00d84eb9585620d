import type { Action } from 'expo-quick-actions';

import { QUICK_ACTIONS, type QuickActionName } from '@/lib/system-search/quick-actions';
import { createRequestEmitter } from '@/lib/system-search/request-emitter';
import { resolveRequestHref } from '@/lib/system-search/system-request';
import type { SystemSearch } from '@/services/system-search';

import { buildShortcutItem, type QuickActionsModule } from './shortcut-item';

/** Resource names from `androidIcons` in app.json. */
const ICON_NAMES: Record<QuickActionName | 'job', string> = {
  newJob: 'shortcut_new_job',
  findClientJobs: 'shortcut_clients',
  priceCalculator: 'shortcut_price',
  job: 'shortcut_job',
};

/** Android has no search index that launchers display, so only the shortcuts hold jobs. */
export function createLauncherSearch(quickActions: QuickActionsModule): SystemSearch {
  const { emitRequest, subscribeToRequests } = createRequestEmitter();
  // Absent before Android 7.1. ShortcutManager throws when it receives more items than this.
  const maxItemCount = quickActions.maxCount ?? 0;

  function handleAction(action: Action): void {
    const href = resolveRequestHref({ type: 'openHref', href: action.params?.href });
    if (href !== null) emitRequest(href);
  }

  if (quickActions.initial) handleAction(quickActions.initial);
  quickActions.addListener(handleAction);

  return {
    deleteAllRecords: () => Promise.resolve(),
    upsertRecords: () => Promise.resolve(),
    deleteRecords: () => Promise.resolve(),
    replaceShortcuts(jobRecords) {
      const items = [
        ...QUICK_ACTIONS.map((action) => buildShortcutItem(action, ICON_NAMES[action.name])),
        ...jobRecords.map((record) => buildShortcutItem(record, ICON_NAMES.job)),
      ];
      return quickActions.setItems(items.slice(0, maxItemCount));
    },
    subscribeToRequests,
    getCapabilities: () => ({
      systemSearch: false,
      // The App Actions capability is declared, but the app cannot detect whether it is routed.
      voiceAssistant: false,
      jobShortcuts: maxItemCount > QUICK_ACTIONS.length,
    }),
  };
}
