import { z } from 'zod/v3';

import { businessProfileSchema } from '../business/business-profile';
import { logoSchema } from '../business/logo';
import { clientSchema } from '../clients/client';
import { entitlementSchema } from '../entitlement/entitlement';
import { unsavedEstimateSchema } from '../estimate/estimate-form';
import { jobSchema } from '../jobs/job';
import { appPrefsSchema } from '../prefs/app-prefs';
import { savedCostSchema } from '../saved-costs/saved-cost';

import type { TableName } from './database';

/** The highest number that `quoteRefSchema` accepts. */
const MAX_STORED_QUOTE_NUMBER = 9_999_999_999;

export const RECORD_SCHEMAS = {
  nextQuoteNumber: z.number().int().positive().max(MAX_STORED_QUOTE_NUMBER),
  business: businessProfileSchema,
  prefs: appPrefsSchema,
  entitlement: entitlementSchema,
  logos: logoSchema,
  clients: clientSchema,
  jobs: jobSchema,
  savedCosts: savedCostSchema,
  unsavedEstimates: unsavedEstimateSchema,
} satisfies Record<TableName, z.ZodTypeAny>;

export function isTableName(name: string): name is TableName {
  return Object.hasOwn(RECORD_SCHEMAS, name);
}

/** Validation is most of the cost of a restore, so a record that was parsed is not checked again. */
const parsedRecords = new WeakSet<object>();

/** Returns `value` without its unknown fields, or null when it violates the schema of `table`. */
export function parseRecord(table: TableName, value: unknown): object | number | null {
  const record = RECORD_SCHEMAS[table].safeParse(value).data ?? null;
  if (isObject(record)) parsedRecords.add(record);
  return record;
}

/**
 * Throws a `ZodError` when `record` violates the schema of `table`. A field that it shares with
 * `storedRecord`, its previous version, was checked when that version was written.
 */
export function validateRecord(table: TableName, record: unknown, storedRecord: unknown): void {
  const schema = RECORD_SCHEMAS[table];
  if (isObject(record) && parsedRecords.has(record)) return;
  if (!('shape' in schema && isObject(record) && isObject(storedRecord))) {
    schema.parse(record);
    return;
  }
  for (const [name, fieldSchema] of Object.entries(schema.shape)) {
    if (record[name] !== storedRecord[name]) fieldSchema.parse(record[name], { path: [name] });
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
