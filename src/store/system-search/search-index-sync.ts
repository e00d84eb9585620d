import type { Database } from '@/lib/database/database';
import type { Services } from '@/services/services';

import { selectDatabase } from '../database/database-selectors';
import { startRecordSync } from '../database/record-sync';
import type { AppStore } from '../store-types';

import { createIndexWriter } from './index-writer';
import { createShortcutWriter } from './shortcut-writer';

/**
 * Keeps the system's search index and shortcuts equal to the stored jobs. A failure is logged,
 * then retried on the next change or foreground. Returns the function that stops it.
 */
export function startSearchIndexSync(store: AppStore, services: Services): () => void {
  const abortController = new AbortController();
  const writeIndex = createIndexWriter(services, abortController.signal);
  const writeShortcuts = createShortcutWriter(services.systemSearch);

  async function runWriter(
    operation: string,
    write: (database: Database) => Promise<void>,
  ): Promise<void> {
    try {
      await write(selectDatabase(store.getState()));
    } catch (error) {
      services.logger.logError(operation, error);
    }
  }

  const stopRecordSync = startRecordSync(store, services, async (isForeground) => {
    if (isForeground) await runWriter('replaceShortcuts', writeShortcuts);
    await runWriter('indexJobs', writeIndex);
  });
  return () => {
    abortController.abort();
    stopRecordSync();
  };
}
