import type { BusinessProfile } from '../business/business-profile';
import type { Logo } from '../business/logo';
import type { Client } from '../clients/client';
import { FREE_ENTITLEMENT, type Entitlement } from '../entitlement/entitlement';
import type { UnsavedEstimate } from '../estimate/estimate-form';
import type { Job } from '../jobs/job';
import { DEFAULT_APP_PREFS, type AppPrefs } from '../prefs/app-prefs';
import type { SavedCost } from '../saved-costs/saved-cost';

export type Collection<T> = Readonly<Record<string, T>>;

/** All stored data. It is immutable: a change replaces the record and its collection. */
export interface Database {
  nextQuoteNumber: number;
  business: BusinessProfile | null;
  prefs: AppPrefs;
  entitlement: Entitlement;
  logos: Collection<Logo>;
  clients: Collection<Client>;
  jobs: Collection<Job>;
  savedCosts: Collection<SavedCost>;
  unsavedEstimates: Collection<UnsavedEstimate>;
}

const COLLECTION_NAMES = ['logos', 'clients', 'jobs', 'savedCosts', 'unsavedEstimates'] as const;

export type TableName = keyof Database;
export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type SingletonName = Exclude<TableName, CollectionName>;

export const EMPTY_DATABASE: Database = {
  nextQuoteNumber: 1,
  business: null,
  prefs: DEFAULT_APP_PREFS,
  entitlement: FREE_ENTITLEMENT,
  logos: {},
  clients: {},
  jobs: {},
  savedCosts: {},
  unsavedEstimates: {},
};

export function isCollectionName(table: string): table is CollectionName {
  return COLLECTION_NAMES.some((name) => name === table);
}

/** Ignores inherited properties, because an `id` such as "constructor" can come from a link. */
export function findRecord<T>(collection: Collection<T>, id: string): T | undefined {
  return Object.hasOwn(collection, id) ? collection[id] : undefined;
}
