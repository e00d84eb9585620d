import { isCollectionName, type CollectionName, type SingletonName } from '@/lib/database/database';
import { isTableName } from '@/lib/database/record-schemas';

export type RecordAddress = { table: SingletonName } | { table: CollectionName; id: string };

const RECORD_KEY_PREFIX = 'quotewright/';

export const MANIFEST_SYNC_KEY = 'quotewright-manifest-sync';

export function formatStorageKey(address: RecordAddress): string {
  const tableKey = RECORD_KEY_PREFIX + address.table;
  return 'id' in address ? `${tableKey}/${address.id}` : tableKey;
}

export function isRecordKey(key: string): boolean {
  return key.startsWith(RECORD_KEY_PREFIX);
}

/** Returns null when `key` names no table of this schema version. */
export function parseStorageKey(key: string): RecordAddress | null {
  const [, table = '', id] = key.split('/');
  if (!isTableName(table)) return null;
  if (isCollectionName(table)) return id === undefined ? null : { table, id };
  return id === undefined ? { table } : null;
}

export function formatQuarantineKey(key: string, quarantineId: string): string {
  return `quotewright-quarantine/${quarantineId}/${key}`;
}
