import { buildBusinessProfile, buildClient, buildSentJob } from '../../../tests/support/builders';
import { parseEditorForm } from '../../../tests/support/estimate-builders';
import { UK_LOCALE } from '../../../tests/support/locales';

import { createBlankForm, createDuplicateForm } from './create-estimate-form';

let idCount = 0;
const CONTEXT = { locale: UK_LOCALE, createId: () => `id-${(idCount += 1)}` };

function duplicateJob(job) {
  return parseEditorForm(createDuplicateForm(job, buildClient(), CONTEXT)).values;
}

test('a new job starts from the defaults of the business', () => {
  const business = buildBusinessProfile({ currency: 'EUR', taxLabel: 'MwSt.', defaultTaxRate: 19 });

  expect(createBlankForm(business, {}, CONTEXT)).toMatchObject({
    currency: 'EUR',
    taxLabel: 'MwSt.',
    taxRateText: '19',
    marginText: '25',
    terms: business.defaultTerms,
    costLines: [],
  });
});

test('the figures of the calculator replace the defaults, a 0 included', () => {
  const prefill = { cost: 101, marginPct: 30, taxRatePct: 0 };

  expect(createBlankForm(buildBusinessProfile(), prefill, CONTEXT)).toMatchObject({
    costLines: [{ quantity: 1, unitCost: 101 }],
    marginText: '30',
    taxRateText: '0',
  });
});

test('a duplicate has the same estimate, scope and terms, with new line ids', () => {
  const job = buildSentJob({ depositPct: 30 });

  expect(duplicateJob(job)).toMatchObject({
    scope: job.scope,
    terms: job.terms,
    chosenPrice: job.chosenPrice,
    depositPct: 30,
    costLines: job.costLines.map((line) => ({ ...line, id: expect.stringMatching(/^id-/) })),
  });
});

test('a duplicate keeps a price that differs from the suggested one', () => {
  expect(duplicateJob(buildSentJob({ chosenPrice: 1400 }))).toMatchObject({
    chosenPrice: 1400,
    isPriceFixed: true,
  });
});

test('a duplicate of a job sent at the suggested price follows its costs', () => {
  expect(duplicateJob(buildSentJob()).isPriceFixed).toBe(false);
});
