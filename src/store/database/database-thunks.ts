import { applyChanges, type DatabaseChanges } from '@/lib/database/apply-changes';
import type { Timestamp } from '@/lib/field-schemas';
import { OperationError } from '@/lib/operation-error';

import type { AppThunk, RootState } from '../store-types';

import { setLoadResult } from './database-slice';

/**
 * The only way to change stored data. `buildChanges` runs after all earlier commits, so it sees
 * their results, and it may throw to refuse the change. Resolves once the write has succeeded.
 */
export function commitChanges(
  buildChanges: (state: RootState, now: Timestamp) => DatabaseChanges,
): AppThunk<Promise<void>> {
  return (_dispatch, getState, { enqueueCommit, clock }) =>
    enqueueCommit((database) =>
      applyChanges(database, buildChanges(getState(), clock.getCurrentTime().toISOString())),
    );
}

/** Quarantines the corrupt values and continues with the readable records. */
export function continueWithReadableRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { engine }) => {
    try {
      await engine.quarantineCorruptValues();
    } catch (cause) {
      throw new OperationError('storageWriteFailed', 'quarantine of corrupt values', { cause });
    }
    dispatch(setLoadResult(await engine.loadDatabase()));
  };
}
