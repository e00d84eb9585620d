import { decodeRecord } from './record-codec';
import { isRecordKey, parseStorageKey } from './storage-keys';

import { EMPTY_DATABASE, type CollectionName, type Database } from '@/lib/database/database';
import type { KeyValueStorage, StorageEntry } from '@/services/storage';

/** The time that AsyncStorage's `multiGet` takes is quadratic in the number of keys. */
const READ_BATCH_SIZE = 250;

export interface ReadResult {
  /** The readable records. */
  database: Database;
  corruptEntries: StorageEntry[];
  hasNewerVersion: boolean;
}

/** Never writes. Rejects when the storage does. */
export async function readDatabase(storage: KeyValueStorage): Promise<ReadResult> {
  const singletons: Record<string, unknown> = {};
  const collections: Record<CollectionName, Record<string, unknown>> = {
    logos: {},
    clients: {},
    jobs: {},
    savedCosts: {},
    unsavedEstimates: {},
  };
  const corruptEntries: StorageEntry[] = [];
  let hasNewerVersion = false;

  const keys = (await storage.getAllKeys()).filter(isRecordKey);
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    for (const [key, value] of await storage.multiGet(keys.slice(start, start + READ_BATCH_SIZE))) {
      // On iOS, a removal that was interrupted leaves its key without a value.
      if (value === null) continue;
      const address = parseStorageKey(key);
      const decoded = decodeRecord(address, value);
      if (decoded.status === 'newerVersion') hasNewerVersion = true;
      else if (decoded.status === 'corrupt' || address === null) corruptEntries.push([key, value]);
      else if ('id' in address) collections[address.table][address.id] = decoded.record;
      else singletons[address.table] = decoded.record;
    }
  }

  const database = { ...EMPTY_DATABASE, ...singletons, ...collections } as Database;
  return { database, corruptEntries, hasNewerVersion };
}
