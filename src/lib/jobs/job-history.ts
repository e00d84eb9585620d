import type { Timestamp } from '../field-schemas';

import type { Job, JobStatus } from './job';
import { JOB_STAGE_LABELS } from './job-status';

interface HistoryEntry {
  key: string;
  label: string;
  at: Timestamp;
  /** The stored quote that the entry opens. */
  revision?: number;
}

/** Newest first. */
export function listJobHistory(job: Job): HistoryEntry[] {
  const entries: HistoryEntry[] = [
    { key: 'created', label: 'Created', at: job.createdAt },
    ...job.statusEvents.map(({ id, from, to, at }) => ({
      key: id,
      label: `${JOB_STAGE_LABELS[from]} to ${JOB_STAGE_LABELS[to].toLowerCase()}`,
      at,
    })),
    ...job.quoteRevisions.map(({ createdAt, quote: { revision } }) => ({
      key: `revision-${revision}`,
      label: revision === 1 ? 'Original quote' : `Quote revision ${revision}`,
      at: createdAt,
      revision,
    })),
    ...(job.declinedAt ? [{ key: 'declined', label: 'Declined', at: job.declinedAt }] : []),
  ];
  return entries.sort((left, right) => Date.parse(left.at) - Date.parse(right.at)).reverse();
}

/** Returns when `job` last entered `status`. */
export function getStatusTime(job: Job, status: JobStatus): Timestamp | undefined {
  if (status === 'draft') return job.createdAt;
  return job.statusEvents.findLast((event) => event.to === status)?.at;
}
