import type { Database } from '@/lib/database/database';
import { findRelevantJobs } from '@/lib/system-search/relevant-jobs';
import { buildSearchRecord } from '@/lib/system-search/search-record';
import type { SystemSearch } from '@/services/system-search';

/** Current Android versions accept 15 shortcuts, and the quick actions take three. */
const MAX_JOB_SHORTCUT_COUNT = 12;

/** Returns a function that publishes a database's shortcuts unless they are already published. */
export function createShortcutWriter(
  systemSearch: SystemSearch,
): (database: Database) => Promise<void> {
  let publishedJson: string | null = null;

  return async ({ jobs, clients }) => {
    const relevantJobs = systemSearch.getCapabilities().jobShortcuts
      ? findRelevantJobs(Object.values(jobs), MAX_JOB_SHORTCUT_COUNT)
      : [];
    const records = relevantJobs.map((job) => buildSearchRecord(job, clients[job.clientId]?.name));

    const json = JSON.stringify(records.map(({ href, title }) => [href, title]));
    if (json === publishedJson) return;
    await systemSearch.replaceShortcuts(records);
    publishedJson = json;
  };
}
