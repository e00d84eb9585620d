import { findRecord } from '../database/database';
import { createDatabaseBuilder } from '../database/database-builder';
import { migrateRecord, SCHEMA_VERSION } from '../database/migrations';
import { parseRecord } from '../database/record-schemas';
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
/** Skips blank lines and a byte order mark, and accepts every style of line end. */
const LINE_PATTERN = /\S[^\r\n]*/g;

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
    return line.startsWith(`{"format":"${BACKUP_FORMAT}"`) ? 'damaged' : 'notBackup';
  }
  if (identity.data.schemaVersion > SCHEMA_VERSION) return 'newerVersion';
  return backupHeaderSchema.safeParse(header).data ?? 'damaged';
}

function parseEntry(line: string, schemaVersion: number): BackupEntry | null {
  const entry = backupEntrySchema.safeParse(parseJson(line)).data;
  if (!entry) return null;
  const record = parseRecord(entry.table, migrateRecord(entry.table, entry.record, schemaVersion));
  return record === null ? null : { table: entry.table, record };
}

/** A file that was cut short ends in a line that is not JSON. */
function diagnoseInvalidLine(line: string, remainingLines: Iterator<unknown>): BackupRefusal {
  return parseJson(line) === undefined && remainingLines.next().done ? 'truncated' : 'damaged';
}

/** Awaits `onProgress` after each batch of records. No text makes it reject. */
export async function parseBackup(
  text: string,
  onProgress: (fraction: number) => Promise<void>,
): Promise<BackupResult> {
  // The lines are matched one at a time, because splitting 100 MB would block the interface.
  const lines = text.matchAll(LINE_PATTERN);
  const headerLine = lines.next().value?.[0] ?? '';
  const header = parseHeader(headerLine);
  if (header === 'damaged') return { refusal: diagnoseInvalidLine(headerLine, lines) };
  if (typeof header === 'string') return { refusal: header };

  const builder = createDatabaseBuilder();
  let recordCount = 0;
  for (const { 0: line, index } of lines) {
    recordCount += 1;
    if (recordCount > header.recordCount) return { refusal: 'damaged' };
    const entry = parseEntry(line, header.schemaVersion);
    if (entry === null) return { refusal: diagnoseInvalidLine(line, lines) };
    builder.addRecord(entry.table, entry.record);
    if (recordCount % PARSE_BATCH_SIZE === 0) await onProgress(index / text.length);
  }
  if (recordCount < header.recordCount) return { refusal: 'truncated' };

  const database = builder.getDatabase();
  const hasEveryClient = Object.values(database.jobs).every((job) =>
    findRecord(database.clients, job.clientId),
  );
  if (!hasEveryClient) return { refusal: 'damaged' };
  return { backup: { ...repairDatabase(database), createdAt: header.createdAt } };
}
