import type { Database } from '@/lib/database/database';
import { repairDatabase } from '@/lib/database/repair-database';
import type { Services } from '@/services/services';
import type { StorageEntry } from '@/services/storage';

import { createDatabaseWriter, type DatabaseWriter } from './database-writer';
import { readDatabase } from './read-database';
import { formatQuarantineKey } from './storage-keys';

export type LoadResult =
  | { status: 'ready'; database: Database }
  | { status: 'readFailed' }
  | { status: 'newerVersion'; readableDatabase: Database }
  | { status: 'corrupt'; readableDatabase: Database; corruptCount: number };

/** Stores the database one record per key. It cannot write until a load has fully succeeded. */
export interface StorageEngine extends DatabaseWriter {
  loadDatabase(): Promise<LoadResult>;
  /** Moves the corrupt values of the latest load to separate keys. */
  quarantineCorruptValues(): Promise<void>;
}

export function createStorageEngine({ storage, logger, createId }: Services): StorageEngine {
  let writer: DatabaseWriter | null = null;
  let corruptEntries: StorageEntry[] = [];

  function getWriter(): DatabaseWriter {
    if (writer === null) throw new Error('The database has not been loaded');
    return writer;
  }

  async function loadDatabase(): Promise<LoadResult> {
    try {
      const result = await readDatabase(storage, logger);
      const database = repairDatabase(result.database);
      if (result.hasNewerVersion) return { status: 'newerVersion', readableDatabase: database };
      corruptEntries = result.corruptEntries;
      if (corruptEntries.length > 0) {
        return {
          status: 'corrupt',
          readableDatabase: database,
          corruptCount: corruptEntries.length,
        };
      }
      // The writer starts from the unrepaired records, so the first commit stores the repairs.
      writer = createDatabaseWriter(storage, result.database);
      return { status: 'ready', database };
    } catch (error) {
      logger.logError('loadDatabase', error);
      return { status: 'readFailed' };
    }
  }

  async function quarantineCorruptValues(): Promise<void> {
    if (corruptEntries.length === 0) return;
    const quarantineId = createId();
    await storage.multiSet(
      corruptEntries.map(([key, value]) => [formatQuarantineKey(key, quarantineId), value]),
    );
    await storage.multiRemove(corruptEntries.map(([key]) => key));
  }

  return {
    loadDatabase,
    quarantineCorruptValues,
    writeDatabase: (database) => getWriter().writeDatabase(database),
    getStoredQuoteNumber: () => getWriter().getStoredQuoteNumber(),
  };
}
