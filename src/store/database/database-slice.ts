import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Database } from '@/lib/database/database';

import type { LoadResult } from '../persistence/storage-engine';

export type LoadFailure = Exclude<LoadResult, { status: 'ready' }>;

/** Both databases are null until a load succeeds, so a failed read never looks like no data. */
export interface DatabaseState {
  /** What redux-persist is writing. Null until the first commit, so a launch writes nothing. */
  staged: Database | null;
  /** What has been written. Screens read only this. */
  committed: Database | null;
  loadFailure: LoadFailure | null;
}

const initialState: DatabaseState = { staged: null, committed: null, loadFailure: null };

export function createLoadedState(result: LoadResult): DatabaseState {
  return result.status === 'ready'
    ? { ...initialState, committed: result.database }
    : { ...initialState, loadFailure: result };
}

export const databaseSlice = createSlice({
  name: 'database',
  initialState,
  reducers: {
    setLoadResult: (_state, action: PayloadAction<LoadResult>) => createLoadedState(action.payload),
    stageDatabase: (state, action: PayloadAction<Database>) => {
      state.staged = action.payload;
    },
    commitDatabase: (state, action: PayloadAction<Database>) => {
      state.committed = action.payload;
    },
  },
});

export const { setLoadResult, stageDatabase, commitDatabase } = databaseSlice.actions;
