import { buildClient } from '../../../tests/support/builders';
import { buildEstimateForm, parseEditorForm } from '../../../tests/support/estimate-builders';
import { UK_LOCALE } from '../../../tests/support/locales';
import { buildBathroomCostLines } from '../../../tests/support/pricing-builders';

import { createJob } from './apply-estimate';
import { createFormFromJob } from './create-estimate-form';
import { parsePriceForm } from './price-form';

const ALL_IN_95 = { source: 'clientTotal', text: '95' };

function getPricing(overrides) {
  return parsePriceForm(buildEstimateForm(overrides), '.').pricing;
}

test('prices the bathroom refit', () => {
  expect(getPricing({ costLines: buildBathroomCostLines() })).toMatchObject({
    chosenPrice: 6064.92,
    tax: 1212.98,
    clientTotal: 7277.9,
    isPriceFixed: false,
  });
});

test('"95 all in" at 20 % is 79.17 plus 15.83', () => {
  expect(getPricing({ priceEntry: ALL_IN_95 })).toMatchObject({
    chosenPrice: 79.17,
    tax: 15.83,
    isPriceFixed: true,
    isTotalAdjusted: false,
  });
});

test('reports that an unreachable total became the nearest lower one', () => {
  expect(getPricing({ priceEntry: { source: 'clientTotal', text: '99.99' } })).toMatchObject({
    clientTotal: 99.98,
    isTotalAdjusted: true,
  });
});

test('a typed total holds when the tax rate changes', () => {
  expect(getPricing({ priceEntry: ALL_IN_95, taxRateText: '5' })).toMatchObject({
    chosenPrice: 90.48,
    clientTotal: 95,
  });
});

test('a typed price holds when the tax rate changes', () => {
  expect(
    getPricing({ priceEntry: { source: 'price', text: '100' }, taxRateText: '5' }),
  ).toMatchObject({ chosenPrice: 100, clientTotal: 105 });
});

test('a job saved from a typed total reopens with that total, whatever its costs become', () => {
  const { values } = parseEditorForm(buildEstimateForm({ priceEntry: ALL_IN_95 }));
  const job = createJob(values, {}, '2027-01-10T12:00:00.000Z');

  const form = createFormFromJob(job, buildClient(), UK_LOCALE);

  expect(getPricing({ ...form, costLines: [] }).clientTotal).toBe(95);
});

test.each(['price', 'clientTotal'])('an emptied %s field follows the suggested price', (source) => {
  expect(getPricing({ priceEntry: { source, text: ' ' } })).toMatchObject({
    chosenPrice: 1333.33,
    isPriceFixed: false,
  });
});

test('a typed price of 0 is a price', () => {
  expect(getPricing({ priceEntry: { source: 'price', text: '0' } })).toMatchObject({
    chosenPrice: 0,
    marginPct: null,
    isPriceFixed: true,
  });
});

test('refuses a price finer than the minor unit', () => {
  const form = buildEstimateForm({ currency: 'JPY', priceEntry: { source: 'price', text: '9.5' } });

  expect(parsePriceForm(form, '.')).toEqual({
    pricing: null,
    errors: { price: 'Price must be a whole number' },
  });
});
