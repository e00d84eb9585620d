import { createStore } from '@/store/create-store';
import {
  selectDatabase,
  selectIsDatabaseLoaded,
  selectLoadFailure,
} from '@/store/database/database-selectors';

import { createTestServices } from './create-test-services';

/** Starts a store on `services`, as a launch does, and resolves when its load has ended. */
export async function launchStore(services) {
  const store = createStore(services);
  await new Promise((resolve) => {
    store.subscribe(() => {
      const state = store.getState();
      if (selectIsDatabaseLoaded(state) || selectLoadFailure(state)) resolve();
    });
  });
  return { store, services, getDatabase: () => selectDatabase(store.getState()) };
}

/** Takes the options of `createTestServices`. */
export function createTestStore(options) {
  return launchStore(createTestServices(options));
}
