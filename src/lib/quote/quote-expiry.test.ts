import { buildJob } from '../../../tests/support/builders';

import { isQuoteExpired } from './quote-expiry';

const TODAY = '2027-01-10';

function buildSentJob(validityDates, overrides) {
  const quoteRevisions = validityDates.map((validUntil) => ({ quote: { validUntil } }));
  return buildJob({ status: 'sent', quoteRevisions, ...overrides });
}

test('a quote is valid on its last day', () => {
  expect(isQuoteExpired(buildSentJob([TODAY]), TODAY)).toBe(false);
});

test('a quote expires after its last day', () => {
  expect(isQuoteExpired(buildSentJob(['2027-01-09']), TODAY)).toBe(true);
});

test('a later revision renews an expired quote', () => {
  expect(isQuoteExpired(buildSentJob(['2027-01-01', '2027-02-01']), TODAY)).toBe(false);
});

test.each([
  { status: 'draft' },
  { status: 'accepted' },
  { declinedAt: '2027-01-05T09:00:00.000Z' },
])('a quote with %j does not expire', (overrides) => {
  expect(isQuoteExpired(buildSentJob(['2027-01-01'], overrides), TODAY)).toBe(false);
});
