import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { isBackupOverdue } from '@/lib/backup/backup-age';

import { selectJobsNewestFirst } from '../jobs/job-selectors';
import { selectPrefs } from '../prefs/prefs-selectors';
import { selectNow } from '../session/session-slice';
import type { RootState } from '../store-types';

export function selectLastBackupAt(state: RootState): string | null {
  return selectPrefs(state).lastBackupAt;
}

export const selectIsBackupOverdue = createSelector(
  [selectJobsNewestFirst, selectLastBackupAt, selectNow],
  isBackupOverdue,
  // The default cache would keep an entry for every minute.
  { memoize: lruMemoize },
);
