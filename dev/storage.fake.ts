import type { KeyValueStorage, StorageEntry } from '@/services/storage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Every key passed to `multiSet` or `multiRemove`, in order. */
  writtenKeys: string[];
  failsReads: boolean;
  failsWrites: boolean;
}

export function createFakeStorage(entries: StorageEntry[] = []): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(entries),
    writtenKeys: [],
    failsReads: false,
    failsWrites: false,
    getAllKeys: async () => [...storage.values.keys()],
    multiGet: async (keys) => {
      if (storage.failsReads) throw new Error('Simulated read failure');
      return keys.map((key) => [key, storage.values.get(key) ?? null]);
    },
    multiSet: async (newEntries) => {
      recordWrite(newEntries.map(([key]) => key));
      for (const [key, value] of newEntries) storage.values.set(key, value);
    },
    multiRemove: async (keys) => {
      recordWrite(keys);
      for (const key of keys) storage.values.delete(key);
    },
  };

  function recordWrite(keys: string[]): void {
    if (storage.failsWrites) throw new Error('Simulated write failure');
    storage.writtenKeys.push(...keys);
  }

  return storage;
}
