import type { Database } from '@/lib/database/database';
import { OperationError } from '@/lib/operation-error';
import type { KeyValueStorage, StorageEntry } from '@/services/storage';

import { findChangedAddresses, getRecordAt, TABLE_WRITE_ORDER } from './diff-database';
import { encodeRecord } from './record-codec';
import { formatStorageKey, MANIFEST_SYNC_KEY, type RecordAddress } from './storage-keys';

export interface DatabaseWriter {
  /** Writes the records that differ from storage. Calls must not overlap. */
  writeDatabase(database: Database): Promise<void>;
  /** The highest counter known to be in storage, which may be ahead after a failed write. */
  getStoredQuoteNumber(): number;
}

interface RecordWrite {
  address: RecordAddress;
  key: string;
  /** Null removes the key. */
  value: string | null;
}

/** `initialDatabase` is the current content of `storage`. */
export function createDatabaseWriter(
  storage: KeyValueStorage,
  initialDatabase: Database,
): DatabaseWriter {
  let storedDatabase = initialDatabase;
  let storedQuoteNumber = initialDatabase.nextQuoteNumber;
  /** The records of a failed write, whose stored state is unknown until a write succeeds. */
  let dirtyAddresses: RecordAddress[] = [];

  function planWrites(database: Database): RecordWrite[] {
    const addresses = [...dirtyAddresses, ...findChangedAddresses(storedDatabase, database)];
    const addressesByKey = new Map(
      addresses.map((address) => [formatStorageKey(address), address]),
    );
    if (database.nextQuoteNumber <= storedQuoteNumber) {
      addressesByKey.delete(formatStorageKey({ table: 'nextQuoteNumber' }));
    }
    return [...addressesByKey].map(([key, address]) => {
      const record = getRecordAt(database, address);
      const storedRecord = getRecordAt(storedDatabase, address);
      const value = record === null ? null : encodeRecord(address.table, record, storedRecord);
      return { address, key, value };
    });
  }

  async function applyWrites(writes: RecordWrite[], nextQuoteNumber: number): Promise<void> {
    for (const table of TABLE_WRITE_ORDER) {
      const entries = writes.flatMap(({ address, key, value }): StorageEntry[] =>
        address.table === table && value !== null ? [[key, value]] : [],
      );
      if (entries.length === 0) continue;
      await storage.multiSet(entries);
      if (table === 'nextQuoteNumber') storedQuoteNumber = nextQuoteNumber;
    }
    for (const table of [...TABLE_WRITE_ORDER].reverse()) {
      const removals = writes.filter(
        ({ address, value }) => address.table === table && value === null,
      );
      if (removals.length > 0) await storage.multiRemove(removals.map(({ key }) => key));
    }
  }

  async function writeDatabase(database: Database): Promise<void> {
    const writes = planWrites(database);
    const isRetry = dirtyAddresses.length > 0;
    dirtyAddresses = writes.map(({ address }) => address);
    try {
      // After a failed manifest write, iOS reports success for a long value without listing its
      // key on disk. Writing a short value forces the manifest write, and it comes first so that
      // no job can reference a record that is still unlisted.
      if (isRetry) await storage.multiSet([[MANIFEST_SYNC_KEY, '1']]);
      await applyWrites(writes, database.nextQuoteNumber);
    } catch (cause) {
      throw new OperationError('storageWriteFailed', `${writes.length} records`, { cause });
    }
    storedDatabase = database;
    dirtyAddresses = [];
  }

  return { writeDatabase, getStoredQuoteNumber: () => storedQuoteNumber };
}
