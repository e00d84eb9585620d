import { findRecord, type Collection } from '../database/database';
import type { ClientEntry } from '../estimate/estimate-form';
import type { Timestamp } from '../field-schemas';
import { normalizeSearchText } from '../search/search-text';

import type { Client } from './client';
import { getClientSearchText } from './client-search';

/**
 * Returns the client that `entry` means, which is the stored object when nothing changes. A typed
 * name reuses an existing client, unless a different contact shows that it is another person.
 */
export function resolveClient(
  entry: ClientEntry,
  clients: Collection<Client>,
  { newId, now }: { newId: string; now: Timestamp },
): Client {
  const { name, contact } = entry;
  const chosenClient = entry.id === null ? undefined : findRecord(clients, entry.id);
  if (chosenClient) {
    return chosenClient.contact === contact
      ? chosenClient
      : { ...chosenClient, contact, updatedAt: now };
  }

  const normalizedName = normalizeSearchText(name);
  const matchingClient = Object.values(clients).find(
    (client) =>
      getClientSearchText(client) === normalizedName &&
      (contact === '' || contact === client.contact),
  );
  return matchingClient ?? { id: newId, name, contact, createdAt: now, updatedAt: now };
}
