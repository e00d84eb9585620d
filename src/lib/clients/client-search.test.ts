import { buildClient } from '../../../tests/support/builders';

import { compareClientsByName, searchClients } from './client-search';

const CLIENTS = ['Zoe Hart', 'émile Roux', 'Adam Hart'].map((name) => buildClient({ name }));

test('finds a client by words in any order, ignoring case and accents', () => {
  expect(searchClients(CLIENTS, 'ROUX emile')).toEqual([CLIENTS[1]]);
});

test('lists every client for a blank query', () => {
  expect(searchClients(CLIENTS, ' ')).toEqual(CLIENTS);
});

test('orders clients by name, ignoring case and accents', () => {
  const names = [...CLIENTS].sort(compareClientsByName).map(({ name }) => name);

  expect(names).toEqual(['Adam Hart', 'émile Roux', 'Zoe Hart']);
});
