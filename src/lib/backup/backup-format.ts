import { z } from 'zod/v3';

import { isCollectionName, type Database } from '../database/database';
import { SCHEMA_VERSION } from '../database/migrations';
import { timestampSchema, type CalendarDate, type Timestamp } from '../field-schemas';

// A backup is JSON Lines: a header, then one record a line. Unlike one JSON document, it can be
// written and parsed in batches that do not block the interface.

export const BACKUP_FORMAT = 'quotewright-backup';

/** Omits the entitlement and unsaved estimates, which belong to one device. */
export const BACKUP_TABLES = [
  'nextQuoteNumber',
  'business',
  'prefs',
  'logos',
  'clients',
  'jobs',
  'savedCosts',
] as const;

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.number().int().positive(),
  createdAt: timestampSchema,
  /** Reveals a file that was cut at the end of a line. */
  recordCount: z.number().int().nonnegative(),
});

export const backupEntrySchema = z.object({ table: z.enum(BACKUP_TABLES), record: z.unknown() });

export type BackupHeader = z.infer<typeof backupHeaderSchema>;
export type BackupEntry = z.infer<typeof backupEntrySchema>;

export interface Backup extends Pick<Database, (typeof BACKUP_TABLES)[number]> {
  createdAt: Timestamp;
}

export function listBackupEntries(database: Database): BackupEntry[] {
  return BACKUP_TABLES.flatMap((table) => {
    const records = isCollectionName(table) ? Object.values(database[table]) : [database[table]];
    return records.filter((record) => record !== null).map((record) => ({ table, record }));
  });
}

export function formatBackupHeader(recordCount: number, createdAt: Timestamp): string {
  const header: BackupHeader = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    recordCount,
  };
  return `${JSON.stringify(header)}\n`;
}

export function formatBackupEntries(entries: BackupEntry[]): string {
  return entries.map((entry) => `${JSON.stringify(entry)}\n`).join('');
}

export function buildBackupFileName(today: CalendarDate): string {
  return `Quotewright backup ${today}.jsonl`;
}
