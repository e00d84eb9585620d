import { buildEstimateForm, parseEditorForm } from '../../../tests/support/estimate-builders';

test.each([
  ['a title', { title: ' ' }, { title: 'Give the job a title' }],
  [
    'a client',
    { client: { id: null, name: '', contact: 'Leeds' } },
    { client: 'Enter the client’s name' },
  ],
  ['a margin', { marginText: '' }, { margin: 'Enter a margin' }],
])('a job needs %s', (_, overrides, errors) => {
  expect(parseEditorForm(buildEstimateForm(overrides))).toEqual({ values: null, errors });
});

test('a job needs no cost, scope, terms or tax rate', () => {
  const form = buildEstimateForm({ costLines: [], scope: '', terms: '', taxRateText: '' });

  expect(parseEditorForm(form).values).toMatchObject({ chosenPrice: 0, taxRatePct: 0 });
});

test.each(['', '0'])('a deposit of "%s" is no deposit', (depositText) => {
  expect(parseEditorForm(buildEstimateForm({ depositText })).values.depositPct).toBeNull();
});
