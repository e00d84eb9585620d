import { QUICK_ACTIONS } from './quick-actions';
import { resolveRequestHref } from './system-request';

test.each([...QUICK_ACTIONS.map(({ href }) => href), '/jobs/0b7e-41c2'])(
  'opens the published href %s',
  (href) => {
    expect(resolveRequestHref({ type: 'openHref', href })).toBe(href);
  },
);

test.each([
  '',
  '/settings',
  '/jobs/',
  '/jobs/..',
  '/jobs/job-1/edit',
  '/jobs/new?clientId=client-1',
  '//example.com/jobs/job-1',
  'https://example.com/jobs/job-1',
])('ignores the unpublished href "%s"', (href) => {
  expect(resolveRequestHref({ type: 'openHref', href })).toBeNull();
});

test.each([null, undefined, {}, { type: 'deleteJob' }, { type: 'findJobs', query: 7 }])(
  'ignores the malformed request %j',
  (request) => {
    expect(resolveRequestHref(request)).toBeNull();
  },
);

test('encodes a job query', () => {
  expect(resolveRequestHref({ type: 'findJobs', query: ' 1/2" pipe #4 ' })).toBe(
    '/search?q=1%2F2%22%20pipe%20%234',
  );
});

test('encodes a client name', () => {
  expect(resolveRequestHref({ type: 'findClientJobs', clientName: 'Müller & Co' })).toBe(
    '/clients?q=M%C3%BCller%20%26%20Co',
  );
});

test('passes an oversized query on uncut', () => {
  const query = 'a'.repeat(50_000);

  expect(resolveRequestHref({ type: 'findJobs', query })).toBe(`/search?q=${query}`);
});

test('writes the cost and margin with a decimal point', () => {
  expect(resolveRequestHref({ type: 'calculatePrice', cost: 1250.5, marginPct: 27.5 })).toBe(
    '/price?cost=1250.5&margin=27.5',
  );
});

test('writes very large and very small numbers without an exponent', () => {
  expect(resolveRequestHref({ type: 'calculatePrice', cost: 1e21, marginPct: 1e-7 })).toBe(
    '/price?cost=1000000000000000000000&margin=0.0000001',
  );
});

test('passes out-of-range numbers on for the screen to refuse', () => {
  expect(resolveRequestHref({ type: 'calculatePrice', cost: Infinity, marginPct: -5 })).toBe(
    '/price?cost=Infinity&margin=-5',
  );
});
