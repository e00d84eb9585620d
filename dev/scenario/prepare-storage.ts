import type { Database } from '@/lib/database/database';
import { SCHEMA_VERSION } from '@/lib/database/migrations';
import type { KeyValueStorage } from '@/services/storage';
import { parseStorageKey } from '@/store/persistence/storage-keys';

import { SAMPLE_DATA_SETS } from '../sample-data/sample-data-sets';
import { serializeDatabase } from '../serialize-database';

import { getSubscriptionStatus } from './scenario-fakes';
import type { ScenarioStore } from './scenario-store';

const WRITE_BATCH_SIZE = 250;

/**
 * Applies the scenario's one-time requests before the app reads `storage`. Each request is
 * cleared first, so that one that fails does not fail every later launch.
 */
export async function prepareStorage(
  storage: KeyValueStorage,
  store: ScenarioStore,
  now: Date,
): Promise<void> {
  const { sampleData, storageFault, plan } = store.getScenario();

  if (sampleData !== null) {
    await store.updateScenario({ sampleData: null });
    const database = SAMPLE_DATA_SETS[sampleData](now);
    const entitlement = { ...getSubscriptionStatus(plan, now), lastCheckedAt: now.toISOString() };
    await replaceDatabase(storage, plan === 'free' ? database : { ...database, entitlement });
  }

  if (storageFault === 'corruptRecord' || storageFault === 'newerVersionRecord') {
    await store.updateScenario({ storageFault: 'none' });
    await overwriteJob(storage, storageFault === 'corruptRecord' ? truncateValue : raiseVersion);
  }
}

async function replaceDatabase(storage: KeyValueStorage, database: Database): Promise<void> {
  const staleKeys = await storage.getAllKeys();
  if (staleKeys.length > 0) await storage.multiRemove([...staleKeys]);

  const entries = serializeDatabase(database);
  for (let start = 0; start < entries.length; start += WRITE_BATCH_SIZE) {
    await storage.multiSet(entries.slice(start, start + WRITE_BATCH_SIZE));
  }
}

/** Rewrites the first stored job. It does nothing when no job is stored. */
async function overwriteJob(
  storage: KeyValueStorage,
  transformValue: (value: string) => string,
): Promise<void> {
  const key = (await storage.getAllKeys()).find((key) => parseStorageKey(key)?.table === 'jobs');
  if (key === undefined) return;
  const value = (await storage.multiGet([key]))[0]?.[1];
  if (value) await storage.multiSet([[key, transformValue(value)]]);
}

function truncateValue(value: string): string {
  return value.slice(0, value.trimEnd().length / 2);
}

function raiseVersion(value: string): string {
  return JSON.stringify({ ...JSON.parse(value), schemaVersion: SCHEMA_VERSION + 1 });
}
