import * as fc from 'fast-check';

import { parsePriceParams, parseQueryParam } from './link-params';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300 }),
  fc.string({ unit: fc.constantFrom(..."0123456789.,-+e%£ '") }),
);
const paramArbitrary = fc.oneof(textArbitrary, fc.array(textArbitrary), fc.constant(undefined));

test('reads a dot in a link as the decimal separator', () => {
  expect(parsePriceParams({ cost: '2.375', margin: '25', tax: '9.975' }).values).toEqual({
    cost: 2.375,
    margin: 25,
    tax: 9.975,
  });
});

test('every price parameter is optional', () => {
  expect(parsePriceParams({ cost: '' })).toEqual({ values: {}, errors: {} });
});

test.each([
  [{ cost: '1e3' }, { cost: 'Enter a number, such as 12.5' }],
  [{ margin: '100' }, { margin: 'Margin must be between 0 and 95 %' }],
  [{ tax: ['5', '20'] }, { tax: 'Tax rate is given more than once' }],
])('refuses the price parameters %j', (params, errors) => {
  expect(parsePriceParams(params)).toEqual({ values: null, errors });
});

test('joins a repeated query', () => {
  expect(parseQueryParam(['harbour', 'bakery'])).toEqual({ value: 'harbour bakery' });
});

test('accepts a query of 200 characters', () => {
  expect(parseQueryParam('a'.repeat(200))).toHaveProperty('value');
});

test('refuses a query of 201 characters', () => {
  expect(parseQueryParam('a'.repeat(201))).toEqual({
    error: 'A search can be up to 200 characters',
  });
});

test('no text makes a link parser throw', () => {
  fc.assert(
    fc.property(paramArbitrary, (param) => {
      parseQueryParam(param);
      parsePriceParams({ cost: param, margin: param, tax: param });
    }),
    { numRuns: 1000 },
  );
});
