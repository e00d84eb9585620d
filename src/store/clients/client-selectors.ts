import { createSelector } from '@reduxjs/toolkit';

import type { Client } from '@/lib/clients/client';
import { compareClientsByName } from '@/lib/clients/client-search';
import { findRecord, type Collection } from '@/lib/database/database';
import type { Job } from '@/lib/jobs/job';

import { selectDatabase } from '../database/database-selectors';
import { selectJobsNewestFirst } from '../jobs/job-selectors';
import type { RootState } from '../store-types';

const NO_JOBS: Job[] = [];

export function selectClientsById(state: RootState): Collection<Client> {
  return selectDatabase(state).clients;
}

export function selectClient(state: RootState, clientId: string): Client | undefined {
  return findRecord(selectClientsById(state), clientId);
}

/** Storage guarantees that every stored job has its client. */
export function selectJobClient(state: RootState, job: Job): Client {
  const client = selectClient(state, job.clientId);
  if (!client) throw new Error(`Job ${job.id} references missing client ${job.clientId}`);
  return client;
}

export const selectClientsByName = createSelector([selectClientsById], (clients) =>
  Object.values(clients).sort(compareClientsByName),
);

/** The entries are in the order of each client's most recent job. */
const selectJobsByClientId = createSelector([selectJobsNewestFirst], (jobs) => {
  const jobsByClientId = new Map<string, Job[]>();
  for (const job of jobs) {
    const clientJobs = jobsByClientId.get(job.clientId);
    if (clientJobs) clientJobs.push(job);
    else jobsByClientId.set(job.clientId, [job]);
  }
  return jobsByClientId;
});

export function selectClientJobs(state: RootState, clientId: string): Job[] {
  return selectJobsByClientId(state).get(clientId) ?? NO_JOBS;
}

/** Clients with the most recent jobs come first. */
export const selectClientsByRecency = createSelector(
  [selectJobsByClientId, selectClientsById],
  (jobsByClientId, clients) => {
    const clientIds = new Set([...jobsByClientId.keys(), ...Object.keys(clients)]);
    return [...clientIds].flatMap((clientId) => clients[clientId] ?? []);
  },
);
