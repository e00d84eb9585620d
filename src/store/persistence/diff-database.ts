import {
  findRecord,
  isCollectionName,
  type Collection,
  type Database,
  type TableName,
} from '@/lib/database/database';

import type { RecordAddress } from './storage-keys';

/**
 * A record is written after the records that it references and removed before them, so a kill
 * between two writes leaves no job without its client or ahead of the quote counter.
 */
export const TABLE_WRITE_ORDER: TableName[] = [
  'nextQuoteNumber',
  'logos',
  'business',
  'clients',
  'jobs',
  'savedCosts',
  'prefs',
  'entitlement',
  'unsavedEstimates',
];

/** Returns null when `database` has no record at `address`. */
export function getRecordAt(database: Database, address: RecordAddress): unknown {
  if (!('id' in address)) return database[address.table];
  return findRecord<unknown>(database[address.table], address.id) ?? null;
}

/** Compares records by reference. */
export function findChangedAddresses(previous: Database, next: Database): RecordAddress[] {
  return TABLE_WRITE_ORDER.filter((table) => previous[table] !== next[table]).flatMap(
    (table): RecordAddress[] =>
      isCollectionName(table)
        ? findChangedIds(previous[table], next[table]).map((id) => ({ table, id }))
        : [{ table }],
  );
}

function findChangedIds(previous: Collection<unknown>, next: Collection<unknown>): string[] {
  const upsertedIds = Object.keys(next).filter((id) => next[id] !== previous[id]);
  const deletedIds = Object.keys(previous).filter((id) => !Object.hasOwn(next, id));
  return [...upsertedIds, ...deletedIds];
}
