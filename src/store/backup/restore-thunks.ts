import type { Backup } from '@/lib/backup/backup-format';
import { filterNewerRecords, mergeBusiness, mergePrefs } from '@/lib/backup/merge-backup';
import { parseBackup, type BackupResult } from '@/lib/backup/parse-backup';
import { splitIntoBatches } from '@/lib/batches';
import type { DatabaseChanges } from '@/lib/database/apply-changes';
import type { Database } from '@/lib/database/database';
import { MAX_BACKUP_BYTES } from '@/lib/limits';
import { OperationError } from '@/lib/operation-error';

import { trackEvent } from '../analytics/track-event';
import { selectDatabase } from '../database/database-selectors';
import { commitChanges } from '../database/database-thunks';
import type { ProgressListener } from '../export/write-export-file';
import { selectJobCount } from '../jobs/job-selectors';
import type { AppThunk } from '../store-types';

const RESTORE_BATCH_SIZE = 250;

type RestoreStep = (database: Database) => DatabaseChanges;

/** Resolves to null when the user cancels. It changes no stored data. */
export function pickBackup(onProgress: ProgressListener): AppThunk<Promise<BackupResult | null>> {
  return async (_dispatch, _getState, { files, clock }) => {
    const file = await files.pickFile('backup');
    if (file === null) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) return { refusal: 'tooLarge' };

    const text = await file.readText().catch((cause: unknown) => {
      throw new OperationError('fileUnreadable', 'reading as UTF-8 failed', { cause });
    });
    return parseBackup(text, (fraction) => {
      onProgress(fraction);
      return clock.yieldToEventLoop();
    });
  };
}

function listCollectionSteps(
  backup: Backup,
  name: 'logos' | 'clients' | 'savedCosts',
): RestoreStep[] {
  const records: { id: string; updatedAt: string }[] = Object.values(backup[name]);
  return splitIntoBatches(records, RESTORE_BATCH_SIZE).map((batch) => (database) => ({
    upserts: { [name]: filterNewerRecords(batch, database[name]) },
  }));
}

/** Each step brings the clients of its jobs, since the user can delete a client between steps. */
function listJobSteps(backup: Backup): RestoreStep[] {
  return splitIntoBatches(Object.values(backup.jobs), RESTORE_BATCH_SIZE).map(
    (batch) => (database) => {
      const jobs = filterNewerRecords(batch, database.jobs);
      const clients = jobs.flatMap(({ clientId }) => backup.clients[clientId] ?? []);
      return { upserts: { jobs, clients: filterNewerRecords(clients, database.clients) } };
    },
  );
}

/** Merges by id and never deletes, so it can be repeated. It ignores the free limit and locks. */
export function restoreBackup(
  backup: Backup,
  { usesBackupBusiness }: { usesBackupBusiness: boolean },
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const steps: RestoreStep[] = [
      ({ nextQuoteNumber }) => ({
        nextQuoteNumber: Math.max(nextQuoteNumber, backup.nextQuoteNumber),
      }),
      ...listCollectionSteps(backup, 'logos'),
      ...listJobSteps(backup),
      ...listCollectionSteps(backup, 'clients'),
      ...listCollectionSteps(backup, 'savedCosts'),
      // Last, because these end the first-run screen from which the restore may have started.
      (database) => ({
        business: mergeBusiness(backup, database, usesBackupBusiness),
        prefs: mergePrefs(backup, database),
      }),
    ];

    for (const [stepIndex, buildChanges] of steps.entries()) {
      await dispatch(commitChanges((state) => buildChanges(selectDatabase(state))));
      onProgress((stepIndex + 1) / steps.length);
      await clock.yieldToEventLoop();
    }
    dispatch(trackEvent('backupRestored', { jobsCount: selectJobCount(getState()) }));
  };
}
