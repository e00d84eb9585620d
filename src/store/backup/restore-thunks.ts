import { trackEvent } from '../analytics/track-event';
import { selectDatabase } from '../database/database-selectors';
import { commitChanges } from '../database/database-thunks';
import type { ProgressListener } from '../export/write-export-file';
import { selectJobCount } from '../jobs/job-selectors';
import type { AppThunk } from '../store-types';

import type { Backup } from '@/lib/backup/backup-format';
import { filterNewerRecords, mergePrefs } from '@/lib/backup/merge-backup';
import { parseBackup, type BackupResult } from '@/lib/backup/parse-backup';
import { splitIntoBatches } from '@/lib/batches';
import type { DatabaseChanges } from '@/lib/database/apply-changes';
import type { Database } from '@/lib/database/database';
import { MAX_BACKUP_BYTES } from '@/lib/limits';
import { OperationError } from '@/lib/operation-error';

const RESTORE_BATCH_SIZE = 100;

/** A job follows its client and its logo, so an interrupted restore leaves each job whole. */
const RESTORE_ORDER = ['logos', 'clients', 'jobs', 'savedCosts'] as const;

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

function listCollectionSteps<Name extends (typeof RESTORE_ORDER)[number]>(
  backup: Backup,
  name: Name,
): RestoreStep[] {
  const records: { id: string; updatedAt: string }[] = Object.values(backup[name]);
  return splitIntoBatches(records, RESTORE_BATCH_SIZE).map((batch) => (database) => ({
    upserts: { [name]: filterNewerRecords(batch, database[name]) },
  }));
}

/** Merges by id and never deletes, so it can be repeated. It ignores the free limit and locks. */
export function restoreBackup(
  backup: Backup,
  { usesBackupBusiness }: { usesBackupBusiness: boolean },
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const hasNoOtherJobs = selectJobCount(getState()) === 0;
    const steps: RestoreStep[] = [
      ({ nextQuoteNumber }) => ({
        nextQuoteNumber: Math.max(nextQuoteNumber, backup.nextQuoteNumber),
      }),
      ...RESTORE_ORDER.flatMap((name) => listCollectionSteps(backup, name)),
      ({ business, prefs }) => ({
        business: usesBackupBusiness
          ? (backup.business ?? business)
          : (business ?? backup.business),
        prefs: {
          ...mergePrefs(backup.prefs, prefs),
          lastBackupAt: hasNoOtherJobs ? backup.createdAt : prefs.lastBackupAt,
        },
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
