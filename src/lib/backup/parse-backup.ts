import { splitIntoBatches } from '../batches';
import { findRecord } from '../database/database';
import { createDatabaseBuilder } from '../database/database-builder';
import { migrateRecord, SCHEMA_VERSION } from '../database/migrations';
import { RECORD_SCHEMAS } from '../database/record-schemas';
import { repairDatabase } from '../database/repair-database';

import {
  BACKUP_FORMAT,
  backupEntrySchema,
  backupHeaderSchema,
  type Backup,
  type BackupEntry,
  type BackupHeader,
} from './backup-format';

const PARSE_BATCH_SIZE = 50;

export type BackupRefusal = 'notBackup' | 'newerVersion' | 'truncated' | 'damaged' | 'tooLarge';

export type BackupResult = { backup: Backup } | { refusal: BackupRefusal };

/** Returns undefined for text that is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseHeader(line: string): BackupHeader | BackupRefusal {
  const header = parseJson(line);
  // A later version may change the rest of the header, so these two fields are read first.
  const identity = backupHeaderSchema.pick({ format: true, schemaVersion: true }).safeParse(header);
  if (!identity.success) {
    return line.startsWith(`{"format":"${BACKUP_FORMAT}"`) ? 'truncated' : 'notBackup';
  }
  if (identity.data.schemaVersion > SCHEMA_VERSION) return 'newerVersion';
  return backupHeaderSchema.safeParse(header).data ?? 'damaged';
}

function parseEntry(line: string, schemaVersion: number): BackupEntry | null {
  const entry = backupEntrySchema.safeParse(parseJson(line)).data;
  if (!entry) return null;
  const migratedRecord = migrateRecord(entry.table, entry.record, schemaVersion);
  const result = RECORD_SCHEMAS[entry.table].safeParse(migratedRecord);
  return result.success ? { table: entry.table, record: result.data } : null;
}

/** Awaits `onProgress` after each batch of records. No text makes it reject. */
export async function parseBackup(
  text: string,
  onProgress: (fraction: number) => Promise<void>,
): Promise<BackupResult> {
  // `trim` also removes a byte order mark.
  const [headerLine = '', ...entryLines] = text
    .replaceAll('\r', '\n')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');

  const header = parseHeader(headerLine);
  if (typeof header === 'string') return { refusal: header };
  const isLastLineCut = parseJson(entryLines.at(-1) ?? headerLine) === undefined;
  if (entryLines.length < header.recordCount || isLastLineCut) return { refusal: 'truncated' };
  if (entryLines.length > header.recordCount) return { refusal: 'damaged' };

  const builder = createDatabaseBuilder();
  const batches = splitIntoBatches(entryLines, PARSE_BATCH_SIZE);
  for (const [batchIndex, lines] of batches.entries()) {
    for (const line of lines) {
      const entry = parseEntry(line, header.schemaVersion);
      if (entry === null) return { refusal: 'damaged' };
      builder.addRecord(entry.table, entry.record);
    }
    await onProgress((batchIndex + 1) / batches.length);
  }

  const database = builder.getDatabase();
  const hasEveryClient = Object.values(database.jobs).every((job) =>
    findRecord(database.clients, job.clientId),
  );
  if (!hasEveryClient) return { refusal: 'damaged' };
  return { backup: { ...repairDatabase(database), createdAt: header.createdAt } };
}
