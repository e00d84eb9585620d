import type { Collection, CollectionName, Database, SingletonName } from './database';

export interface DatabaseChanges extends Partial<Pick<Database, SingletonName>> {
  /** Records to insert, or to replace by `id`. */
  upserts?: { [Name in CollectionName]?: Database[Name][string][] };
  deletedIds?: { [Name in CollectionName]?: string[] };
}

/** Untouched collections and records keep their identity, which is how changes are detected. */
export function applyChanges(database: Database, changes: DatabaseChanges): Database {
  const { upserts, deletedIds, ...singletons } = changes;
  // Immer deep-freezes all Redux state but stops at a frozen object, so this skips every record.
  return Object.freeze({
    ...database,
    ...singletons,
    logos: updateCollection(database.logos, upserts?.logos, deletedIds?.logos),
    clients: updateCollection(database.clients, upserts?.clients, deletedIds?.clients),
    jobs: updateCollection(database.jobs, upserts?.jobs, deletedIds?.jobs),
    savedCosts: updateCollection(database.savedCosts, upserts?.savedCosts, deletedIds?.savedCosts),
    unsavedEstimates: updateCollection(
      database.unsavedEstimates,
      upserts?.unsavedEstimates,
      deletedIds?.unsavedEstimates,
    ),
  });
}

function updateCollection<T extends { id: string }>(
  collection: Collection<T>,
  records: T[] = [],
  deletedIds: string[] = [],
): Collection<T> {
  if (records.length === 0 && deletedIds.length === 0) return collection;
  // In the benchmark, a spread of hundreds of keys takes five times as long as this loop.
  const updatedCollection: Record<string, T> = {};
  for (const id of Object.keys(collection)) updatedCollection[id] = collection[id] as T;
  for (const record of records) updatedCollection[record.id] = record;
  for (const id of deletedIds) delete updatedCollection[id];
  return updatedCollection;
}
