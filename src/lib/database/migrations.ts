import type { TableName } from './database';

type Migration = (table: TableName, record: unknown) => unknown;

/** The migration at index N converts a record from schema version N + 1 to N + 2. */
const MIGRATIONS: Migration[] = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Converts a stored or backed-up `record` from `schemaVersion` to the current version. */
export function migrateRecord(
  table: TableName,
  record: unknown,
  schemaVersion: number,
  migrations: Migration[] = MIGRATIONS,
): unknown {
  return migrations
    .slice(schemaVersion - 1)
    .reduce((migratedRecord, migrate) => migrate(table, migratedRecord), record);
}
