import type { Client } from '../clients/client';
import { getClientSearchText } from '../clients/client-search';
import type { Collection } from '../database/database';
import { memoizeByObject } from '../memoize';
import { normalizeSearchText } from '../search/search-text';

import type { Job } from './job';

export interface JobSearchEntry {
  job: Job;
  /** The normalised title, reference, scope and client name. */
  text: string;
}

const getJobSearchText = memoizeByObject((job: Job) =>
  normalizeSearchText(`${job.title}\n${job.quoteRef}\n${job.scope}`),
);

export function buildJobSearchEntries(
  jobs: readonly Job[],
  clients: Collection<Client>,
): JobSearchEntry[] {
  return jobs.map((job) => {
    const client = clients[job.clientId];
    return { job, text: `${getJobSearchText(job)}\n${client ? getClientSearchText(client) : ''}` };
  });
}

/** Returns the jobs whose text contains each of the normalised `words`. */
export function searchJobs(entries: JobSearchEntry[], words: string[]): Job[] {
  let matches = entries;
  for (const word of words) matches = matches.filter(({ text }) => text.includes(word));
  return matches.map(({ job }) => job);
}
