import { buildJob } from '../../../tests/support/builders';

import { buildSearchRecord } from './search-record';

test('holds the title, client, reference and scope, and nothing else', () => {
  expect(buildSearchRecord(buildJob({ notes: 'Key safe 4821' }), 'Harbour Bakery')).toEqual({
    href: '/jobs/job-1',
    title: 'Refit staff washroom · Harbour Bakery · Q-0001',
    description: 'Strip out the existing WC and basin.',
  });
});

test('omits the separator when the client is missing', () => {
  expect(buildSearchRecord(buildJob(), undefined).title).toBe('Refit staff washroom · Q-0001');
});
