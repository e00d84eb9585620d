import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import type { DatabaseState } from './database/database-slice';
import type { EnqueueCommit } from './persistence/commit-queue';
import type { StorageEngine } from './persistence/storage-engine';
import type { SessionState } from './session/session-slice';

export interface RootState {
  database: DatabaseState;
  session: SessionState;
}

export interface ThunkDependencies extends Services {
  engine: StorageEngine;
  enqueueCommit: EnqueueCommit;
}

export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
