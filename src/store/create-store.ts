import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { Services } from '@/services/services';

import { selectDatabase } from './database/database-selectors';
import { databaseSlice } from './database/database-slice';
import { createCommitQueue } from './persistence/commit-queue';
import { createPersistConfig, type WriteResult } from './persistence/persist-config';
import { createStorageEngine } from './persistence/storage-engine';
import { createSessionState, sessionSlice } from './session/session-slice';
import type { AppStore, ThunkDependencies } from './store-types';

/** Creates the store and starts loading the database. */
export function createStore(services: Services): AppStore {
  const engine = createStorageEngine(services);
  const enqueueCommit = createCommitQueue({
    dispatch: (action) => store.dispatch(action),
    getDatabase: () => selectDatabase(store.getState()),
    flush: async () => {
      const [result]: [WriteResult] = await persistor.flush();
      return result;
    },
    engine,
    logger: services.logger,
  });
  const extraArgument: ThunkDependencies = { ...services, engine, enqueueCommit };

  const store: AppStore = configureStore({
    reducer: combineReducers({
      database: persistReducer(createPersistConfig(engine), databaseSlice.reducer),
      session: sessionSlice.reducer,
    }),
    preloadedState: { session: createSessionState(services.clock.getCurrentTime()) },
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse every record on every action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(store);
  return store;
}
