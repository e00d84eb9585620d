import type { KeyValueStorage } from '@/services/storage';

/** Confines every read and write to the keys of `storage` that start with `prefix`. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);

  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
    async multiGet(keys) {
      const entries = await storage.multiGet(keys.map(addPrefix));
      return entries.map(([key, value]) => [removePrefix(key), value]);
    },
    multiSet: (entries) => storage.multiSet(entries.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: (keys) => storage.multiRemove(keys.map(addPrefix)),
  };
}
