import type { BusinessProfile } from '../business/business-profile';
import { findRecord, type Collection, type Database } from '../database/database';
import type { Timestamp } from '../field-schemas';
import { isSameValue } from '../is-same-value';
import type { Job } from '../jobs/job';
import type { AppPrefs } from '../prefs/app-prefs';

import type { Backup } from './backup-format';

interface MergeableRecord {
  id: string;
  updatedAt: Timestamp;
}

export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
}

interface RestorePreview {
  jobs: MergeCounts;
  clients: MergeCounts;
  savedCosts: MergeCounts;
  /** References that a job on the phone and a different job in the backup both carry. */
  collidingRefs: string[];
  hasBusinessConflict: boolean;
}

/** Returns the `records` that `collection` lacks or holds in an earlier version. */
export function filterNewerRecords<T extends MergeableRecord>(
  records: T[],
  collection: Collection<T>,
): T[] {
  return records.filter((record) => {
    const localRecord = findRecord(collection, record.id);
    return !localRecord || record.updatedAt > localRecord.updatedAt;
  });
}

function countMerge<T extends MergeableRecord>(
  backupCollection: Collection<T>,
  collection: Collection<T>,
): MergeCounts {
  const newerRecords = filterNewerRecords(Object.values(backupCollection), collection);
  const updatedCount = newerRecords.filter(({ id }) => findRecord(collection, id)).length;
  return { addedCount: newerRecords.length - updatedCount, updatedCount };
}

function findCollidingRefs(backupJobs: Collection<Job>, jobs: Collection<Job>): string[] {
  const localRefs = new Set(Object.values(jobs).map((job) => job.quoteRef));
  return Object.values(backupJobs)
    .filter((job) => localRefs.has(job.quoteRef) && !findRecord(jobs, job.id))
    .map((job) => job.quoteRef)
    .sort();
}

function isSameBusiness(left: BusinessProfile, right: BusinessProfile): boolean {
  const fields = Object.keys(left) as (keyof BusinessProfile)[];
  return fields.every(
    (field) => field === 'id' || field === 'updatedAt' || isSameValue(left[field], right[field]),
  );
}

function hasBusinessConflict({ business }: Backup, database: Database): boolean {
  return (
    business !== null && database.business !== null && !isSameBusiness(business, database.business)
  );
}

/** `usesBackupBusiness` decides only between two profiles that differ. */
export function mergeBusiness(
  backup: Backup,
  database: Database,
  usesBackupBusiness: boolean,
): BusinessProfile | null {
  if (usesBackupBusiness && hasBusinessConflict(backup, database)) return backup.business;
  return database.business ?? backup.business;
}

export function previewRestore(backup: Backup, database: Database): RestorePreview {
  return {
    jobs: countMerge(backup.jobs, database.jobs),
    clients: countMerge(backup.clients, database.clients),
    savedCosts: countMerge(backup.savedCosts, database.savedCosts),
    collidingRefs: findCollidingRefs(backup.jobs, database.jobs),
    hasBusinessConflict: hasBusinessConflict(backup, database),
  };
}

/** The date of `backup` counts as the last backup only when it holds every job as it is now. */
function mergeLastBackupAt(backup: Backup, { jobs, prefs }: Database): Timestamp | null {
  const coversEveryJob = filterNewerRecords(Object.values(jobs), backup.jobs).length === 0;
  const isLater = backup.createdAt > (prefs.lastBackupAt ?? '');
  return coversEveryJob && isLater ? backup.createdAt : prefs.lastBackupAt;
}

/** The later edit wins, except that a restore never turns analytics back on. */
export function mergePrefs(backup: Backup, database: Database): AppPrefs {
  const { prefs } = database;
  const mergedPrefs = {
    ...(backup.prefs.updatedAt > prefs.updatedAt ? backup.prefs : prefs),
    analyticsEnabled: backup.prefs.analyticsEnabled && prefs.analyticsEnabled,
    onboarded: true,
    lastBackupAt: mergeLastBackupAt(backup, database),
  };
  return isSameValue(mergedPrefs, prefs) ? prefs : mergedPrefs;
}
