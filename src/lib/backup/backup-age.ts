import type { Timestamp } from '../field-schemas';
import type { Job } from '../jobs/job';

const BACKUP_OVERDUE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** True when a job was created or changed after `lastBackupAt` and over 30 days ago. */
export function isBackupOverdue(
  jobs: readonly Job[],
  lastBackupAt: Timestamp | null,
  now: Timestamp,
): boolean {
  const periodStart = lastBackupAt ?? '';
  const periodEnd = new Date(Date.parse(now) - BACKUP_OVERDUE_AGE_MS).toISOString();
  return jobs.some(
    ({ createdAt, updatedAt }) =>
      (createdAt > periodStart && createdAt < periodEnd) ||
      (updatedAt > periodStart && updatedAt < periodEnd),
  );
}
