import { EMPTY_DATABASE, type Database } from '@/lib/database/database';
import type { StorageEntry } from '@/services/storage';
import { findChangedAddresses, getRecordAt } from '@/store/persistence/diff-database';
import { encodeRecord } from '@/store/persistence/record-codec';
import { formatStorageKey } from '@/store/persistence/storage-keys';

/** Returns the storage entries from which the app loads `database`. */
export function serializeDatabase(database: Database): StorageEntry[] {
  return findChangedAddresses(EMPTY_DATABASE, database).map((address) => [
    formatStorageKey(address),
    encodeRecord(address.table, getRecordAt(database, address)),
  ]);
}
