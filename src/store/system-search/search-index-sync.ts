
import { selectDatabase } from '../database/database-selectors';
import type { AppStore } from '../store-types';

import { createIndexWriter } from './index-writer';
import { createShortcutWriter } from './shortcut-writer';

import type { Database } from '@/lib/database/database';
import type { Services } from '@/services/services';

/**
 * Keeps the system's search index and shortcuts equal to the stored jobs, outside the task that
 * saves them. A failure is logged, then retried on the next change or foreground. Requires a
 * loaded database. Returns the function that stops it.
 */
export function startSearchIndexSync(store: AppStore, services: Services): () => void {
  const { application, clock, logger, systemSearch } = services;
  const abortController = new AbortController();
  const writeIndex = createIndexWriter(services, abortController.signal);
  const writeShortcuts = createShortcutWriter(systemSearch);

  let observedDatabase = selectDatabase(store.getState());
  let isForeground = true;
  let isSyncQueued = false;
  let previousSync = Promise.resolve();

  async function runWriter(
    operation: string,
    write: (database: Database) => Promise<void>,
  ): Promise<void> {
    await clock.yieldToEventLoop();
    if (abortController.signal.aborted) return;
    try {
      await write(observedDatabase);
    } catch (error) {
      logger.logError(operation, error);
    }
  }

  function queueSync(): void {
    if (isSyncQueued) return;
    isSyncQueued = true;
    previousSync = previousSync.then(async () => {
      isSyncQueued = false;
      if (isForeground) await runWriter('replaceShortcuts', writeShortcuts);
      await runWriter('indexJobs', writeIndex);
    });
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const { jobs, clients } = observedDatabase;
    observedDatabase = selectDatabase(store.getState());
    if (observedDatabase.jobs !== jobs || observedDatabase.clients !== clients) queueSync();
  });
  const unsubscribeFromForeground = application.subscribeToForeground((isNowForeground) => {
    isForeground = isNowForeground;
    if (isForeground) queueSync();
  });
  queueSync();

  return () => {
    abortController.abort();
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
