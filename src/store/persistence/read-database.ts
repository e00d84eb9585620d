import { splitIntoBatches } from '@/lib/batches';
import type { Database } from '@/lib/database/database';
import { createDatabaseBuilder } from '@/lib/database/database-builder';
import type { Logger } from '@/services/logger';
import type { KeyValueStorage, StorageEntry } from '@/services/storage';

import { decodeRecord } from './record-codec';
import { isRecordKey, parseStorageKey } from './storage-keys';

/** The time that AsyncStorage's `multiGet` takes is quadratic in the number of keys. */
const READ_BATCH_SIZE = 250;

interface ReadResult {
  /** The readable records. */
  database: Database;
  corruptEntries: StorageEntry[];
  hasNewerVersion: boolean;
}

/** Never writes. Rejects when the storage does. */
export async function readDatabase(storage: KeyValueStorage, logger: Logger): Promise<ReadResult> {
  const builder = createDatabaseBuilder();
  const corruptEntries: StorageEntry[] = [];
  let hasNewerVersion = false;

  const keys = (await storage.getAllKeys()).filter(isRecordKey);
  for (const batchKeys of splitIntoBatches(keys, READ_BATCH_SIZE)) {
    for (const [key, value] of await storage.multiGet(batchKeys)) {
      // On iOS, a removal that was interrupted leaves its key without a value.
      if (value === null) continue;
      const decoded = decodeRecord(parseStorageKey(key), value);
      if (decoded.status === 'valid') {
        builder.addRecord(decoded.table, decoded.record);
      } else if (decoded.status === 'corrupt') {
        logger.logError(`decodeRecord ${key}`, decoded.cause);
        corruptEntries.push([key, value]);
      } else {
        hasNewerVersion = true;
      }
    }
  }
  return { database: builder.getDatabase(), corruptEntries, hasNewerVersion };
}
