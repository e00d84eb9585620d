import type { Client } from '../clients/client';
import type { Job } from '../jobs/job';
import { parseQuoteNumber } from '../quote/quote-ref';

import { applyChanges } from './apply-changes';
import { findRecord, type Database } from './database';

/** Older than any edit, so that a restored backup replaces the record. */
const PLACEHOLDER_TIMESTAMP = new Date(0).toISOString();

/** Restores the constraints that a lost client record or a lost quote counter would break. */
export function repairDatabase(database: Database): Database {
  const placeholderClients: Client[] = [];
  let { nextQuoteNumber } = database;
  for (const job of Object.values(database.jobs)) {
    nextQuoteNumber = Math.max(nextQuoteNumber, parseQuoteNumber(job.quoteRef) + 1);
    if (!findRecord(database.clients, job.clientId)) {
      placeholderClients.push(buildPlaceholderClient(job));
    }
  }
  return applyChanges(database, { nextQuoteNumber, upserts: { clients: placeholderClients } });
}

function buildPlaceholderClient(job: Job): Client {
  const sentQuote = job.quoteRevisions.at(-1)?.quote;
  return {
    id: job.clientId,
    name: sentQuote?.clientName || 'Unknown client',
    contact: sentQuote?.clientContact ?? '',
    createdAt: job.createdAt,
    updatedAt: PLACEHOLDER_TIMESTAMP,
  };
}
