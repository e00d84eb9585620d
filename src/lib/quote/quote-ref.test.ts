import { formatQuoteRef, parseQuoteNumber } from './quote-ref';

test('pads a quote number to four digits', () => {
  expect(formatQuoteRef(7)).toBe('Q-0007');
});

test('keeps every digit of a longer quote number', () => {
  expect(formatQuoteRef(15422)).toBe('Q-15422');
});

test('parses the number of a quote reference', () => {
  expect(parseQuoteNumber('Q-0042')).toBe(42);
});
