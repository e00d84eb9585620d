import type { Database } from '@/lib/database/database';

import type { RootState } from '../store-types';

import type { LoadFailure } from './database-slice';

export function selectIsDatabaseLoaded(state: RootState): boolean {
  return state.database.committed !== null;
}

export function selectLoadFailure(state: RootState): LoadFailure | null {
  return state.database.loadFailure;
}

/** Throws unless `selectIsDatabaseLoaded`; no route renders before that. */
export function selectDatabase(state: RootState): Database {
  if (state.database.committed === null) throw new Error('The database has not been loaded');
  return state.database.committed;
}
