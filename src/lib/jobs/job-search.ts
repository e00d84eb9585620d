import type { Client } from '../clients/client';
import { getClientSearchText } from '../clients/client-search';
import type { Collection } from '../database/database';
import { normalizeSearchText } from '../search/search-text';

import type { Job } from './job';

interface JobSearchEntry {
  job: Job;
  client: Client | undefined;
  /** The normalised title, reference, scope and client name. */
  text: string;
}

const entriesByJob = new WeakMap<Job, JobSearchEntry>();

/** Normalises the text again only after a change to `job` or `client`. */
function getSearchEntry(job: Job, client: Client | undefined): JobSearchEntry {
  const cachedEntry = entriesByJob.get(job);
  if (cachedEntry && cachedEntry.client === client) return cachedEntry;

  const jobText = normalizeSearchText(`${job.title}\n${job.quoteRef}\n${job.scope}`);
  const entry = { job, client, text: `${jobText}\n${client ? getClientSearchText(client) : ''}` };
  entriesByJob.set(job, entry);
  return entry;
}

export function buildJobSearchEntries(
  jobs: readonly Job[],
  clients: Collection<Client>,
): JobSearchEntry[] {
  return jobs.map((job) => getSearchEntry(job, clients[job.clientId]));
}

/** Returns the jobs whose text contains each of the normalised `words`. */
export function searchJobs(entries: JobSearchEntry[], words: string[]): Job[] {
  let matches = entries;
  for (const word of words) matches = matches.filter(({ text }) => text.includes(word));
  return matches.map(({ job }) => job);
}
