import { findRecord, type Collection } from '../database/database';
import type { ClientEntry } from '../estimate/estimate-form';
import type { Timestamp } from '../field-schemas';
import { normalizeSearchText } from '../search/search-text';

import type { Client } from './client';
import type { ClientDetails } from './client-form';
import { getClientSearchText } from './client-search';

interface ResolveContext {
  /** The client of the job before this save. Undefined for a new job. */
  currentClientId?: string;
  newId: string;
  now: Timestamp;
}

/** The clients with the typed name, except those whose different contact shows another person. */
function listMatchingClients({ name, contact }: ClientEntry, clients: Client[]): Client[] {
  const normalizedName = normalizeSearchText(name);
  return clients.filter(
    (client) =>
      getClientSearchText(client) === normalizedName &&
      (contact === '' || client.contact === '' || client.contact === contact),
  );
}

function applyDetails(client: Client, { name, contact }: ClientDetails, now: Timestamp): Client {
  const isUnchanged = client.name === name && client.contact === contact;
  return isUnchanged ? client : { ...client, name, contact, updatedAt: now };
}

/** Returns the client that `entry` means, which is the stored object when nothing changes. */
export function resolveClient(
  entry: ClientEntry,
  clients: Collection<Client>,
  { currentClientId, newId, now }: ResolveContext,
): Client {
  const { name, contact } = entry;
  const chosenClient = entry.id === null ? undefined : findRecord(clients, entry.id);
  if (chosenClient) return applyDetails(chosenClient, { name: chosenClient.name, contact }, now);

  const matches = listMatchingClients(entry, Object.values(clients));
  // Retyping the name of the job's own client corrects its case or accents.
  const currentClient = matches.find(({ id }) => id === currentClientId);
  if (currentClient) {
    return applyDetails(currentClient, { name, contact: contact || currentClient.contact }, now);
  }

  // A guess between several matches could print one person's address on another's quote.
  const match =
    matches.length === 1 ? matches[0] : matches.find((client) => client.contact === contact);
  return match
    ? applyDetails(match, { name: match.name, contact: contact || match.contact }, now)
    : { id: newId, name, contact, createdAt: now, updatedAt: now };
}

/** True when saving `entry` on a job of `client` would change who or what its quote addresses. */
export function isClientChanged(entry: ClientEntry, client: Client): boolean {
  if (entry.id !== null) return entry.id !== client.id || entry.contact !== client.contact;
  return entry.name !== client.name || (entry.contact !== '' && entry.contact !== client.contact);
}
