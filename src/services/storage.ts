export type StorageEntry = [key: string, value: string];

/** The subset of AsyncStorage that the app uses. A call with several keys is not atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  multiSet(entries: StorageEntry[]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}
