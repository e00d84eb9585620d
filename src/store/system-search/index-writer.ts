import { splitIntoBatches } from '@/lib/batches';
import type { Database } from '@/lib/database/database';
import type { Job } from '@/lib/jobs/job';
import {
  areRecordsEqual,
  buildJobHref,
  buildSearchRecord,
  type SearchRecord,
} from '@/lib/system-search/search-record';
import type { Services } from '@/services/services';

const BATCH_SIZE = 100;

interface IndexEntry {
  job: Job;
  clientName: string | undefined;
  record: SearchRecord;
}

/**
 * Returns a function that brings the system's index up to date with a database. Its first call
 * rebuilds the index, which the system may have purged; later calls write only the differences.
 * After a rejection, the next call resumes at the batch that failed. Calls must not overlap.
 */
export function createIndexWriter(
  { systemSearch, clock }: Services,
  signal: AbortSignal,
): (database: Database) => Promise<void> {
  /** What the index holds, by job id. */
  const entries = new Map<string, IndexEntry>();
  let isCleared = false;

  async function runInBatches<T>(items: T[], write: (batch: T[]) => Promise<void>): Promise<void> {
    for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
      await clock.yieldToEventLoop();
      if (signal.aborted) return;
      await write(batch);
    }
  }

  async function deleteJobs(jobIds: string[]): Promise<void> {
    await systemSearch.deleteRecords(jobIds.map(buildJobHref));
    for (const jobId of jobIds) entries.delete(jobId);
  }

  async function upsertJobs(jobs: Job[], clients: Database['clients']): Promise<void> {
    const nextEntries = jobs.map((job): IndexEntry => {
      const clientName = clients[job.clientId]?.name;
      return { job, clientName, record: buildSearchRecord(job, clientName) };
    });
    const changedRecords = nextEntries
      .filter(({ job, record }) => !areRecordsEqual(record, entries.get(job.id)?.record))
      .map(({ record }) => record);

    if (changedRecords.length > 0) await systemSearch.upsertRecords(changedRecords);
    for (const entry of nextEntries) entries.set(entry.job.id, entry);
  }

  return async ({ jobs, clients }) => {
    if (!systemSearch.getCapabilities().systemSearch) return;
    if (!isCleared) {
      await systemSearch.deleteAllRecords();
      isCleared = true;
    }

    const deletedJobIds = [...entries.keys()].filter((jobId) => !Object.hasOwn(jobs, jobId));
    await runInBatches(deletedJobIds, deleteJobs);

    const changedJobs = Object.values(jobs).filter((job) => {
      const entry = entries.get(job.id);
      return entry?.job !== job || entry.clientName !== clients[job.clientId]?.name;
    });
    await runInBatches(changedJobs, (batch) => upsertJobs(batch, clients));
  };
}
