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

export interface RestorePreview {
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

export function previewRestore(backup: Backup, database: Database): RestorePreview {
  return {
    jobs: countMerge(backup.jobs, database.jobs),
    clients: countMerge(backup.clients, database.clients),
    savedCosts: countMerge(backup.savedCosts, database.savedCosts),
    collidingRefs: findCollidingRefs(backup.jobs, database.jobs),
    hasBusinessConflict:
      backup.business !== null &&
      database.business !== null &&
      !isSameBusiness(backup.business, database.business),
  };
}

/** The later edit wins, except that a restore never turns analytics back on. */
export function mergePrefs(backupPrefs: AppPrefs, prefs: AppPrefs): AppPrefs {
  return {
    ...(backupPrefs.updatedAt > prefs.updatedAt ? backupPrefs : prefs),
    analyticsEnabled: backupPrefs.analyticsEnabled && prefs.analyticsEnabled,
    onboarded: true,
  };
}
