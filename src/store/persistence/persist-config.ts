import type { PersistConfig } from 'redux-persist';

import { createLoadedState, type DatabaseState } from '../database/database-slice';

import type { StorageEngine } from './storage-engine';

export type WriteResult = { isWritten: true } | { isWritten: false; error: unknown };

/**
 * Connects redux-persist to `engine`. With its defaults, a failed or slow read overwrites all
 * stored data with the initial state, and `flush` hides a failed write.
 */
export function createPersistConfig(engine: StorageEngine): PersistConfig<DatabaseState> {
  async function writeStagedDatabase({ staged }: DatabaseState): Promise<WriteResult> {
    try {
      if (staged !== null) await engine.writeDatabase(staged);
      return { isWritten: true };
    } catch (error) {
      return { isWritten: false, error };
    }
  }

  return {
    key: 'database',
    whitelist: ['staged'],
    timeout: 0,
    serialize: false,
    getStoredState: async () => ({
      ...createLoadedState(await engine.loadDatabase()),
      _persist: { version: -1, rehydrated: true },
    }),
    storage: {
      // `flush` resolves to the value that `setItem` resolves to.
      setItem: (_key, state: DatabaseState) => writeStagedDatabase(state),
      getItem: rejectCall,
      removeItem: rejectCall,
    },
  };
}

function rejectCall(key: string): Promise<never> {
  return Promise.reject(new Error(`The storage engine has no single value for key "${key}"`));
}
