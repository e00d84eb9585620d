import { buildBusinessProfile, buildClient, buildJob } from '../../../tests/support/builders';

import { buildQuoteDocument } from './build-quote-document';
import { QUOTE_LAYOUTS, quoteDocumentSchema } from './quote-document';

function buildQuote(jobOverrides) {
  return buildQuoteDocument({
    job: buildJob(jobOverrides),
    client: buildClient(),
    business: buildBusinessProfile(),
    issuedOn: '2027-01-04',
    revision: 1,
  });
}

test('carries the subtotal, tax and total of the job', () => {
  expect(buildQuote()).toMatchObject({ subtotal: 1333.33, tax: 266.67, total: 1600 });
});

test('is valid for the number of days that the business sets', () => {
  expect(buildQuote().validUntil).toBe('2027-02-03');
});

test('keeps the currency and tax label of the job when the business differs', () => {
  expect(buildQuote({ currency: 'EUR', taxLabel: 'MwSt.' })).toMatchObject({
    currency: 'EUR',
    taxLabel: 'MwSt.',
  });
});

test('takes the deposit from the total with tax', () => {
  expect(buildQuote({ depositPct: 30 }).deposit).toEqual({
    depositPct: 30,
    amount: 480,
    balance: 1120,
  });
});

test.each([null, 0])('has no deposit when depositPct is %s', (depositPct) => {
  expect(buildQuote({ depositPct }).deposit).toBeNull();
});

test.each(QUOTE_LAYOUTS)('holds only the fields of the schema in %s', (quoteLayout) => {
  const quote = buildQuote({ quoteLayout, depositPct: 30 });
  expect(quoteDocumentSchema.parse(quote)).toEqual(quote);
});
