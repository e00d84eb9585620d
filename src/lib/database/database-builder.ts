import { EMPTY_DATABASE, isCollectionName, type Database, type TableName } from './database';

interface DatabaseBuilder {
  /** The caller has checked that `record` belongs in `table`. */
  addRecord(table: TableName, record: unknown): void;
  getDatabase(): Database;
}

/** Collects records that were read one at a time, without copying a collection for each. */
export function createDatabaseBuilder(): DatabaseBuilder {
  const tables: Partial<Record<TableName, unknown>> = {};
  return {
    addRecord: (table, record) => {
      if (isCollectionName(table)) {
        const collection = (tables[table] ??= {}) as Record<string, unknown>;
        collection[(record as { id: string }).id] = record;
      } else {
        tables[table] = record;
      }
    },
    getDatabase: () => ({ ...EMPTY_DATABASE, ...tables }) as Database,
  };
}
