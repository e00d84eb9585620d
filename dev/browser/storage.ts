import type { KeyValueStorage } from '@/services/storage';

const DATABASE_NAME = 'quotewright-preview';
const STORE_NAME = 'entries';

/** AsyncStorage uses localStorage in a browser, whose 5 MB quota holds under 1,000 jobs. */
export async function openIndexedDbStorage(): Promise<KeyValueStorage> {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(openRequest);

  function openStore(mode: IDBTransactionMode): IDBObjectStore {
    return database.transaction(STORE_NAME, mode).objectStore(STORE_NAME);
  }

  return {
    async getAllKeys() {
      return (await waitForResult(openStore('readonly').getAllKeys())).map(String);
    },
    async multiGet(keys) {
      const store = openStore('readonly');
      const values = await Promise.all(keys.map((key) => waitForResult(store.get(key))));
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet(entries) {
      const store = openStore('readwrite');
      for (const [key, value] of entries) store.put(value, key);
      return waitForCommit(store.transaction);
    },
    multiRemove(keys) {
      const store = openStore('readwrite');
      for (const key of keys) store.delete(key);
      return waitForCommit(store.transaction);
    },
  };
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function waitForCommit(transaction: IDBTransaction): Promise<void> {
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error);
  });
}
