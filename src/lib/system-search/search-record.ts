import type { Job } from '../jobs/job';

/** What the operating system learns about a job: never an amount, a note or a contact detail. */
export interface SearchRecord {
  /** The route that the result opens. It also identifies the record. */
  href: string;
  title: string;
  description: string;
}

export function buildJobHref(jobId: string): string {
  return `/jobs/${jobId}`;
}

export function buildSearchRecord(job: Job, clientName: string | undefined): SearchRecord {
  return {
    href: buildJobHref(job.id),
    // Spotlight and launchers match reliably on the title only, so it holds all three identifiers.
    title: [job.title, clientName, job.quoteRef].filter(Boolean).join(' · '),
    description: job.scope,
  };
}

export function areRecordsEqual(first: SearchRecord, second: SearchRecord | undefined): boolean {
  return (
    first.href === second?.href &&
    first.title === second.title &&
    first.description === second.description
  );
}
