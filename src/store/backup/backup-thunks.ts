import {
  buildBackupFileName,
  formatBackupEntries,
  formatBackupHeader,
  listBackupEntries,
  type BackupEntry,
} from '@/lib/backup/backup-format';
import { countUtf8Bytes } from '@/lib/count-utf8-bytes';
import type { Database } from '@/lib/database/database';
import type { Timestamp } from '@/lib/field-schemas';
import { MAX_BACKUP_BYTES } from '@/lib/limits';
import { OperationError } from '@/lib/operation-error';

import { trackEvent } from '../analytics/track-event';
import { selectDatabase } from '../database/database-selectors';
import { commitChanges } from '../database/database-thunks';
import { writeExportFile, type ProgressListener } from '../export/write-export-file';
import { selectJobCount } from '../jobs/job-selectors';
import { selectPrefs } from '../prefs/prefs-selectors';
import { selectToday } from '../session/session-slice';
import type { AppThunk } from '../store-types';

/** Writes `database` to a backup file and opens the share sheet. It changes no stored data. */
export function shareBackup(
  database: Database,
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    const entries = listBackupEntries(database);
    const header = formatBackupHeader(
      entries.length,
      services.clock.getCurrentTime().toISOString(),
    );
    let byteCount = header.length;

    function formatWithinLimit(batch: BackupEntry[]): string {
      const text = formatBackupEntries(batch);
      byteCount += countUtf8Bytes(text);
      if (byteCount > MAX_BACKUP_BYTES) {
        throw new OperationError('backupTooLarge', `${byteCount} bytes exceed ${MAX_BACKUP_BYTES}`);
      }
      return text;
    }

    const fileName = buildBackupFileName(selectToday(getState()));
    const content = { fileName, header, items: entries, formatItems: formatWithinLimit };
    const uri = await writeExportFile(services, content, onProgress);
    await services.files.shareFile(uri, 'backup');
  };
}

/** Covers every job, locked or not. Resolves to the time of the backup's content. */
export function createBackup(onProgress: ProgressListener): AppThunk<Promise<Timestamp>> {
  return async (dispatch, getState, { clock }) => {
    const createdAt = clock.getCurrentTime().toISOString();
    await dispatch(shareBackup(selectDatabase(getState()), onProgress));
    return createdAt;
  };
}

/** Separate from `createBackup`, because the share sheet does not report a cancellation. */
export function recordSavedBackup(lastBackupAt: Timestamp): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(commitChanges((state) => ({ prefs: { ...selectPrefs(state), lastBackupAt } })));
    dispatch(trackEvent('backupCreated', { jobsCount: selectJobCount(getState()) }));
  };
}
