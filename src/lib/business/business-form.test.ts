import { UK_LOCALE } from '../../../tests/support/locales';

import { createBusinessForm, getInitialBusinessValues, parseBusinessForm } from './business-form';

function parseForm(changes, minQuoteNumber = 1) {
  const form = createBusinessForm(getInitialBusinessValues(UK_LOCALE), '.');
  return parseBusinessForm({ ...form, name: 'Northside', ...changes }, '.', minQuoteNumber);
}

test('setup needs only a name', () => {
  expect(parseForm({}).values).toMatchObject({ quoteValidityDays: 30, nextQuoteNumber: 1 });
});

test('the name is required', () => {
  expect(parseForm({ name: ' ' }).errors).toEqual({ name: 'Enter your business name' });
});

test('splits the contact details into lines without blank ones', () => {
  const { values } = parseForm({ contactLines: '14 Canal Street \r\n\r\n Leeds' });

  expect(values.contactLines).toEqual(['14 Canal Street', 'Leeds']);
});

test.each(['15422', 'Q-15422', '15,422'])('reads "%s" as quote number 15422', (nextQuoteNumber) => {
  expect(parseForm({ nextQuoteNumber }, 15422).values.nextQuoteNumber).toBe(15422);
});

test('refuses a quote number that has been used', () => {
  expect(parseForm({ nextQuoteNumber: '7' }, 8).errors).toEqual({
    nextQuoteNumber: 'Use 8 or higher, so that no number is used twice',
  });
});

test('accepts a counter that saved jobs have taken past the limit', () => {
  expect(parseForm({ nextQuoteNumber: '1000000000' }, 1_000_000_000).errors).toEqual({});
});
