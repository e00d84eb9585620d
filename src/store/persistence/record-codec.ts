import { ZodArray, ZodEnum, ZodNumber, type ZodObject, ZodString, type ZodTypeAny } from 'zod/v3';

import { countUtf8Bytes } from '@/lib/count-utf8-bytes';
import type { TableName } from '@/lib/database/database';
import { migrateRecord, SCHEMA_VERSION } from '@/lib/database/migrations';
import { RECORD_SCHEMAS, validateRecord } from '@/lib/database/record-schemas';
import { OperationError } from '@/lib/operation-error';

import type { RecordAddress } from './storage-keys';

/** Android writes a row of more than about 2 MB but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
/**
 * iOS keeps a value of up to 1,024 characters in a manifest and a longer one in a file. A value
 * that shrinks across that boundary is lost on a kill, so every value is padded beyond it.
 */
const MIN_VALUE_LENGTH = 1_025;

type DecodedRecord =
  | { status: 'valid'; table: TableName; record: unknown }
  | { status: 'corrupt'; cause: unknown }
  | { status: 'newerVersion' };

/** Throws when `record` violates the schema of `table` or could not be read back. */
export function encodeRecord(
  table: TableName,
  record: unknown,
  storedRecord: unknown = null,
): string {
  validateRecord(table, record, storedRecord);
  const value = JSON.stringify({ schemaVersion: SCHEMA_VERSION, record });
  const byteCount = countUtf8Bytes(value);
  if (byteCount > MAX_VALUE_BYTES) {
    throw new OperationError(
      'recordTooLarge',
      `${table} record of ${byteCount} bytes exceeds ${MAX_VALUE_BYTES}`,
    );
  }
  return value.padEnd(MIN_VALUE_LENGTH);
}

/** `address` is null for a key that this schema version does not know. */
export function decodeRecord(address: RecordAddress | null, value: string): DecodedRecord {
  try {
    const envelope: { schemaVersion: number; record: unknown } = JSON.parse(value);
    const { schemaVersion } = envelope;
    if (!Number.isInteger(schemaVersion) || schemaVersion < 1) {
      return { status: 'corrupt', cause: `schemaVersion ${schemaVersion} is invalid` };
    }
    if (schemaVersion > SCHEMA_VERSION) return { status: 'newerVersion' };
    if (address === null) return { status: 'corrupt', cause: 'key names no table' };
    const record = migrateRecord(address.table, envelope.record, schemaVersion);
    return isWellFormed(address, record)
      ? { status: 'valid', table: address.table, record }
      : { status: 'corrupt', cause: `record violates the ${address.table} schema` };
  } catch (cause) {
    return { status: 'corrupt', cause };
  }
}

/**
 * Checks the top-level fields of a collection record only. `encodeRecord` validated the rest, and
 * validating every cost line again would take several times as long as the whole launch.
 */
function isWellFormed(address: RecordAddress, record: unknown): boolean {
  if (!('id' in address)) return RECORD_SCHEMAS[address.table].safeParse(record).success;
  const fields = record as Record<string, unknown>;
  return (
    fields.id === address.id &&
    FIELD_CHECKS[address.table].every(({ name, isValid }) => isValid(fields[name]))
  );
}

interface FieldCheck {
  name: string;
  isValid: (value: unknown) => boolean;
}

function createTypeCheck(schema: ZodTypeAny): FieldCheck['isValid'] {
  if (schema instanceof ZodArray) return Array.isArray;
  if (schema instanceof ZodString) return (value) => typeof value === 'string';
  if (schema instanceof ZodNumber) return (value) => typeof value === 'number';
  if (schema instanceof ZodEnum) {
    const options: unknown[] = schema.options;
    return (value) => options.includes(value);
  }
  return (value) => value !== undefined;
}

function createFieldChecks(schema: ZodObject<Record<string, ZodTypeAny>>): FieldCheck[] {
  return Object.entries(schema.shape).map(([name, fieldSchema]) => ({
    name,
    isValid: createTypeCheck(fieldSchema),
  }));
}

const FIELD_CHECKS = {
  logos: createFieldChecks(RECORD_SCHEMAS.logos),
  clients: createFieldChecks(RECORD_SCHEMAS.clients),
  jobs: createFieldChecks(RECORD_SCHEMAS.jobs),
  savedCosts: createFieldChecks(RECORD_SCHEMAS.savedCosts),
  unsavedEstimates: createFieldChecks(RECORD_SCHEMAS.unsavedEstimates),
};
