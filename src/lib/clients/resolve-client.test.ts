import { buildClient } from '../../../tests/support/builders';

import { resolveClient } from './resolve-client';

const NOW = '2027-01-10T12:00:00.000Z';
const LEEDS_CLIENT = buildClient({ id: 'leeds', name: 'Jo Müller', contact: 'Leeds' });
const YORK_CLIENT = buildClient({ id: 'york', name: 'Jo Müller', contact: 'York' });

function resolveEntry(entry, clients, currentClientId) {
  return resolveClient(
    { id: null, name: 'Jo Müller', contact: '', ...entry },
    Object.fromEntries(clients.map((client) => [client.id, client])),
    { currentClientId, newId: 'new', now: NOW },
  );
}

test('returns the stored object for a chosen client without changes', () => {
  expect(resolveEntry({ id: 'york', contact: 'York' }, [LEEDS_CLIENT, YORK_CLIENT])).toBe(
    YORK_CLIENT,
  );
});

test('updates the contact of a chosen client', () => {
  expect(resolveEntry({ id: 'leeds', contact: 'Hull' }, [LEEDS_CLIENT])).toEqual({
    ...LEEDS_CLIENT,
    contact: 'Hull',
    updatedAt: NOW,
  });
});

test('creates a chosen client again after a deletion', () => {
  expect(resolveEntry({ id: 'leeds', contact: 'Leeds' }, [])).toMatchObject({
    id: 'new',
    name: 'Jo Müller',
    contact: 'Leeds',
  });
});

test('a typed name reuses a client, ignoring case and accents', () => {
  expect(resolveEntry({ name: 'jo muller' }, [LEEDS_CLIENT])).toBe(LEEDS_CLIENT);
});

test('part of a name is a new client', () => {
  expect(resolveEntry({ name: 'Jo' }, [LEEDS_CLIENT]).id).toBe('new');
});

test('the same name with a different contact is a new client', () => {
  expect(resolveEntry({ contact: 'York' }, [LEEDS_CLIENT]).id).toBe('new');
});

test('a typed contact completes a client who has none', () => {
  expect(resolveEntry({ contact: 'Leeds' }, [{ ...LEEDS_CLIENT, contact: '' }])).toMatchObject({
    id: 'leeds',
    contact: 'Leeds',
  });
});

test('the contact chooses between clients of the same name', () => {
  expect(resolveEntry({ contact: 'York' }, [LEEDS_CLIENT, YORK_CLIENT])).toBe(YORK_CLIENT);
});

test('a name that several clients share takes the address of none of them', () => {
  expect(resolveEntry({}, [LEEDS_CLIENT, YORK_CLIENT])).toMatchObject({ id: 'new', contact: '' });
});

test('a name that several clients share means the current client of the job', () => {
  expect(resolveEntry({}, [LEEDS_CLIENT, YORK_CLIENT], 'york')).toBe(YORK_CLIENT);
});

test('retyping the current client corrects the spelling and keeps the contact', () => {
  expect(resolveEntry({ name: 'Jo Muller' }, [LEEDS_CLIENT], 'leeds')).toMatchObject({
    id: 'leeds',
    name: 'Jo Muller',
    contact: 'Leeds',
  });
});
