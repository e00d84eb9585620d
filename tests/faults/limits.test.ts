import {
  createBusinessForm,
  getInitialBusinessValues,
  parseBusinessForm,
} from '@/lib/business/business-form';
import { parseClientForm } from '@/lib/clients/client-form';
import { DESCRIPTION_RULE, LONG_TEXT_RULE, parseTextField } from '@/lib/forms/text-fields';
import { parseCostLineForm } from '@/lib/jobs/cost-line-form';
import { getUserMessage } from '@/lib/operation-error';
import { parseSavedCostForm } from '@/lib/saved-costs/saved-cost-form';
import { saveBusiness } from '@/store/business/business-thunks';
import { updateClient } from '@/store/clients/client-thunks';
import { saveEstimate } from '@/store/estimate/estimate-thunks';
import { saveActualLine } from '@/store/jobs/actuals-thunks';
import { updateJobDetails } from '@/store/jobs/job-thunks';
import { changeJobStatus } from '@/store/jobs/status-thunks';
import { setReminder } from '@/store/reminders/reminder-thunks';
import { updateSavedCost } from '@/store/saved-costs/saved-cost-thunks';

import { buildCostLine, buildJob, buildSavedCost, buildSentJob } from '../support/builders';
import { createTestStore, launchStore } from '../support/create-test-store';
import { buildEstimateForm, parseEditorForm, saveNewJob } from '../support/estimate-builders';
import { UK_LOCALE } from '../support/locales';

const MAX_AMOUNT = '999999999999';
const ABOVE_MAX_AMOUNT = '999999999999.01';

/** Sending stores the quote, which has a schema of its own for most of these values. */
async function saveAndSend(store, values) {
  await store.dispatch(saveEstimate(values));
  await store.dispatch(changeJobStatus(values.id, 'sent'));
}

/** For each form, the function that parses changed fields and the one that stores the result. */
const FORMS = {
  estimate: {
    parseFields: (fields) => parseEditorForm(buildEstimateForm(fields)),
    saveValues: saveAndSend,
  },
  costLine: {
    parseFields: (fields) =>
      parseCostLineForm(
        {
          kind: 'material',
          description: 'Tile',
          quantity: '1',
          unit: '',
          unitCost: '1',
          ...fields,
        },
        '.',
      ),
    saveValues: (store, values) => {
      const priceEntry = { source: 'price', text: '100' };
      const form = buildEstimateForm({ costLines: [buildCostLine(values)], priceEntry });
      return saveAndSend(store, parseEditorForm(form).values);
    },
  },
  business: {
    parseFields: (fields) => {
      const form = createBusinessForm(getInitialBusinessValues(UK_LOCALE), '.');
      return parseBusinessForm({ ...form, name: 'Northside', ...fields }, '.', 1);
    },
    saveValues: async (store, values) => {
      await store.dispatch(saveBusiness(values));
      const form = buildEstimateForm({ taxLabel: values.taxLabel, terms: values.defaultTerms });
      await saveAndSend(store, parseEditorForm(form).values);
    },
  },
  client: {
    parseFields: (fields) => parseClientForm({ name: 'Harbour Bakery', contact: '', ...fields }),
    saveValues: (store, values) => store.dispatch(updateClient('client-1', values)),
  },
  savedCost: {
    parseFields: (fields) =>
      parseSavedCostForm({ description: 'Tile', unit: '', unitCost: '1', ...fields }, '.'),
    saveValues: (store, values) => store.dispatch(updateSavedCost(buildSavedCost(values))),
  },
};

function buildLimit(
  form,
  field,
  accepted,
  refused,
  error,
  toFields = (text) => ({ [field]: text }),
) {
  return {
    form,
    field,
    acceptedFields: toFields(accepted),
    refusedFields: toFields(refused),
    error,
  };
}

function buildTextLimit(form, field, maxLength, toFields) {
  const error = `Use ${maxLength.toLocaleString('en')} characters or fewer`;
  return buildLimit(
    form,
    field,
    '漢'.repeat(maxLength),
    '漢'.repeat(maxLength + 1),
    error,
    toFields,
  );
}

const LIMITS = [
  buildTextLimit('estimate', 'title', 200),
  buildTextLimit('estimate', 'scope', 20_000),
  buildTextLimit('estimate', 'terms', 20_000),
  buildTextLimit('estimate', 'client name', 200, (name) => ({
    client: { id: null, name, contact: '' },
  })),
  buildTextLimit('estimate', 'client contact', 500, (contact) => ({
    client: { id: null, name: 'Jo', contact },
  })),
  buildLimit('estimate', 'marginText', '95', '95.0001', 'Margin must be between 0 and 95 %'),
  buildLimit('estimate', 'marginText', '0', '-0.0001', 'Margin must be between 0 and 95 %'),
  buildLimit('estimate', 'taxRateText', '100', '100.0001', 'Tax rate must be between 0 and 100 %'),
  buildLimit('estimate', 'taxRateText', '0', '-0.0001', 'Tax rate must be between 0 and 100 %'),
  buildLimit(
    'estimate',
    'taxRateText',
    '0.0001',
    '0.00001',
    'Tax rate can have up to 4 decimal places',
  ),
  buildLimit('estimate', 'depositText', '100', '100.0001', 'Deposit must be between 0 and 100 %'),
  buildLimit(
    'estimate',
    'typed total',
    MAX_AMOUNT,
    ABOVE_MAX_AMOUNT,
    'Client total must be between 0 and 999,999,999,999',
    (text) => ({ priceEntry: { source: 'clientTotal', text } }),
  ),
  buildLimit(
    'estimate',
    'total from a typed price',
    '833333333332.50',
    '833333333332.51',
    'Client total must be 999,999,999,999 or less',
    (text) => ({ priceEntry: { source: 'price', text } }),
  ),
  buildLimit(
    'estimate',
    'total from the costs',
    624_999_999_999,
    625_000_000_000,
    'Client total must be 999,999,999,999 or less',
    (unitCost) => ({ costLines: [buildCostLine({ unitCost })] }),
  ),

  buildTextLimit('costLine', 'description', 500),
  buildTextLimit('costLine', 'unit', 20),
  buildLimit(
    'costLine',
    'quantity',
    '1000000',
    '1000000.0001',
    'Quantity must be between 0 and 1,000,000',
  ),
  buildLimit('costLine', 'quantity', '0', '-0.0001', 'Quantity must be between 0 and 1,000,000'),
  buildLimit(
    'costLine',
    'quantity',
    '0.0001',
    '0.00001',
    'Quantity can have up to 4 decimal places',
  ),
  ...['hour', 'day'].map((unit) =>
    buildLimit(
      'costLine',
      `${unit}s`,
      '10000',
      '10000.0001',
      'Hours or days must be between 0 and 10,000',
      (quantity) => ({ kind: 'labour', unit, quantity }),
    ),
  ),
  buildLimit(
    'costLine',
    'unitCost',
    MAX_AMOUNT,
    ABOVE_MAX_AMOUNT,
    'Cost must be between 0 and 999,999,999,999',
  ),
  buildLimit('costLine', 'unitCost', '0', '-0.00001', 'Cost must be between 0 and 999,999,999,999'),
  buildLimit('costLine', 'unitCost', '0.00001', '0.000001', 'Cost can have up to 5 decimal places'),

  buildTextLimit('business', 'name', 200),
  buildTextLimit('business', 'contactLines', 500),
  buildTextLimit('business', 'taxLabel', 200),
  buildTextLimit('business', 'defaultTerms', 20_000),
  buildLimit(
    'business',
    'defaultTaxRate',
    '100',
    '100.0001',
    'Tax rate must be between 0 and 100 %',
  ),
  buildLimit('business', 'defaultMarginPct', '95', '95.0001', 'Margin must be between 0 and 95 %'),
  buildLimit(
    'business',
    'defaultLabourRate',
    MAX_AMOUNT,
    ABOVE_MAX_AMOUNT,
    'Rate must be between 0 and 999,999,999,999',
  ),
  buildLimit(
    'business',
    'quoteValidityDays',
    '1',
    '0',
    'Validity must be between 1 and 3,650 days',
  ),
  buildLimit(
    'business',
    'quoteValidityDays',
    '3650',
    '3651',
    'Validity must be between 1 and 3,650 days',
  ),
  buildLimit(
    'business',
    'nextQuoteNumber',
    '999999999',
    '1000000000',
    'Quote number must be between 1 and 999,999,999',
  ),

  buildTextLimit('client', 'name', 200),
  buildTextLimit('client', 'contact', 500),

  buildTextLimit('savedCost', 'description', 500),
  buildTextLimit('savedCost', 'unit', 20),
  buildLimit(
    'savedCost',
    'unitCost',
    MAX_AMOUNT,
    ABOVE_MAX_AMOUNT,
    'Cost must be between 0 and 999,999,999,999',
  ),
];

function buildCostLines(lineCount, overrides) {
  return Array.from({ length: lineCount }, () => buildCostLine(overrides));
}

test.each(LIMITS)(
  '$form $field at its limit survives a restart ($error)',
  async ({ form, acceptedFields }) => {
    const { parseFields, saveValues } = FORMS[form];
    const { store, services, getDatabase } = await createTestStore({
      jobs: [buildJob()],
      prefs: { defaultQuoteLayout: 'eachItem' },
    });
    const { values, errors } = parseFields(acceptedFields);
    expect(errors).toEqual({});

    await saveValues(store, values);

    expect((await launchStore(services)).getDatabase()).toEqual(getDatabase());
  },
);

test.each(LIMITS)(
  '$form $field past its limit is refused with $error',
  ({ form, refusedFields, error }) => {
    const { values, errors } = FORMS[form].parseFields(refusedFields);

    expect(values).toBeNull();
    expect(Object.values(errors)).toEqual([error]);
  },
);

test('stores notes at their limit', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildJob()] });
  const { value: notes } = parseTextField('漢'.repeat(20_000), LONG_TEXT_RULE);

  await store.dispatch(updateJobDetails('job-1', { notes }));

  expect(getDatabase().jobs['job-1'].notes).toHaveLength(20_000);
});

test('stores a reminder message at its limit', async () => {
  const { store, getDatabase } = await createTestStore({ jobs: [buildJob()], isPro: true });
  const { value: message } = parseTextField('漢'.repeat(500), DESCRIPTION_RULE);

  await store.dispatch(setReminder('job-1', { fireAt: '2099-01-01T09:00:00.000Z', message }));

  expect(getDatabase().jobs['job-1'].reminders[0].message).toHaveLength(500);
});

test('stores and sends 500 cost lines with every value at its limit', async () => {
  const { store, getDatabase } = await createTestStore({
    prefs: { defaultQuoteLayout: 'eachItem' },
  });
  const line = { description: '漢'.repeat(500), quantity: 1_000_000, unitCost: Number(MAX_AMOUNT) };
  const form = buildEstimateForm({
    costLines: buildCostLines(500, line),
    priceEntry: { source: 'clientTotal', text: MAX_AMOUNT },
  });

  await saveAndSend(store, parseEditorForm(form).values);

  expect(getDatabase().jobs['new-job'].quoteRevisions[0].quote.lines).toHaveLength(500);
});

test('refuses 501 cost lines and names the limit', async () => {
  const { store } = await createTestStore();

  const message = await saveNewJob(store, { costLines: buildCostLines(501) }).catch(getUserMessage);

  expect(message).toBe('A job can have up to 500 costs. Remove one to add another.');
});

test('stores the 500th actual line', async () => {
  const job = buildSentJob({
    status: 'accepted',
    costLines: buildCostLines(499, { phase: 'actual' }),
  });
  const { store, getDatabase } = await createTestStore({ jobs: [job] });

  await store.dispatch(saveActualLine('job-1', buildCostLine()));

  expect(getDatabase().jobs['job-1'].costLines).toHaveLength(500);
});

test('refuses the 501st actual line', async () => {
  const job = buildSentJob({
    status: 'accepted',
    costLines: buildCostLines(500, { phase: 'actual' }),
  });
  const { store } = await createTestStore({ jobs: [job] });

  await expect(store.dispatch(saveActualLine('job-1', buildCostLine()))).rejects.toMatchObject({
    code: 'tooManyCostLines',
  });
});
