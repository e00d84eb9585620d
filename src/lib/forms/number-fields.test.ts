import {
  createPriceRule,
  DEPOSIT_RULE,
  LABOUR_QUANTITY_RULE,
  LABOUR_RATE_RULE,
  MARGIN_RULE,
  parseNumberField,
  QUANTITY_RULE,
  QUOTE_NUMBER_RULE,
  TAX_RATE_RULE,
  UNIT_COST_RULE,
  VALIDITY_DAYS_RULE,
} from './number-fields';

const UPPER_LIMITS = [
  [95, MARGIN_RULE, 'Margin must be between 0 and 95 %'],
  [100, TAX_RATE_RULE, 'Tax rate must be between 0 and 100 %'],
  [100, DEPOSIT_RULE, 'Deposit must be between 0 and 100 %'],
  [1_000_000, QUANTITY_RULE, 'Quantity must be between 0 and 1,000,000'],
  [10_000, LABOUR_QUANTITY_RULE, 'Hours or days must be between 0 and 10,000'],
  [3650, VALIDITY_DAYS_RULE, 'Validity must be between 1 and 3,650 days'],
  [999_999_999, QUOTE_NUMBER_RULE, 'Quote number must be between 1 and 999,999,999'],
  [999_999_999_999, UNIT_COST_RULE, 'Cost must be between 0 and 999,999,999,999'],
  [999_999_999_999, createPriceRule('GBP'), 'Price must be between 0 and 999,999,999,999'],
].map(([max, rule, error]) => ({ max, rule, error }));

test.each(UPPER_LIMITS)('$rule.label accepts $max', ({ max, rule }) => {
  expect(parseNumberField(String(max), rule, '.')).toEqual({ value: max });
});

test.each(UPPER_LIMITS)('$rule.label names its range above $max', ({ max, rule, error }) => {
  expect(parseNumberField(`${max}.01`, rule, '.')).toEqual({ error });
});

test.each(UPPER_LIMITS)('$rule.label names its range for a negative number', ({ rule, error }) => {
  expect(parseNumberField('-1', rule, '.')).toEqual({ error });
});

test('does not group a limit with commas on a decimal-comma phone', () => {
  expect(parseNumberField('10001', LABOUR_QUANTITY_RULE, ',').error).toContain('10\u00A0000');
});

test.each([TAX_RATE_RULE, DEPOSIT_RULE, LABOUR_RATE_RULE])('$label is 0 when empty', (rule) => {
  expect(parseNumberField('', rule, '.')).toEqual({ value: 0 });
});

test('asks for a required number', () => {
  expect(parseNumberField(' ', QUANTITY_RULE, '.')).toEqual({ error: 'Enter a quantity' });
});

test.each([
  ['0.00001', UNIT_COST_RULE],
  ['0.0001', QUANTITY_RULE],
  ['9.9751', TAX_RATE_RULE],
  ['1.255', createPriceRule('KWD')],
  ['12.500', createPriceRule('GBP')],
])('accepts the decimals of %s', (text, rule) => {
  expect(parseNumberField(text, rule, '.')).toEqual({ value: Number(text) });
});

test.each([
  ['0.000001', UNIT_COST_RULE, 'Cost can have up to 5 decimal places'],
  ['0.00001', QUANTITY_RULE, 'Quantity can have up to 4 decimal places'],
  ['9.97501', TAX_RATE_RULE, 'Tax rate can have up to 4 decimal places'],
  ['1.005', createPriceRule('GBP'), 'Price can have up to 2 decimal places'],
  ['4.5', createPriceRule('JPY'), 'Price must be a whole number'],
])('refuses to round %s', (text, rule, error) => {
  expect(parseNumberField(text, rule, '.')).toEqual({ error });
});

test('offers both readings of an ambiguous number', () => {
  expect(parseNumberField('2.375 €', UNIT_COST_RULE, ',')).toEqual({
    error: 'Do you mean 2375 or 2,375?',
  });
});

test('shows an example in the notation of the phone for invalid text', () => {
  expect(parseNumberField('12abc', UNIT_COST_RULE, ',')).toEqual({
    error: 'Enter a number, such as 12,5',
  });
});
