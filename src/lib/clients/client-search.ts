import { memoizeByObject } from '../memoize';
import { matchesSearchWords, normalizeSearchText, splitSearchQuery } from '../search/search-text';

import type { Client } from './client';

export const getClientSearchText = memoizeByObject((client: Client) =>
  normalizeSearchText(client.name),
);

export function searchClients(clients: Client[], query: string): Client[] {
  const words = splitSearchQuery(query);
  if (words.length === 0) return clients;
  return clients.filter((client) => matchesSearchWords(getClientSearchText(client), words));
}

/** Orders by name, ignoring case and accents. */
export function compareClientsByName(left: Client, right: Client): number {
  const leftName = getClientSearchText(left);
  const rightName = getClientSearchText(right);
  if (leftName === rightName) return 0;
  return leftName < rightName ? -1 : 1;
}
