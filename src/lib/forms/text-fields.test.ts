import { parseTextField } from './text-fields';

test('trims text and normalises its line ends', () => {
  expect(parseTextField(' a\r\nb\rc\n', { maxLength: 10 })).toEqual({ value: 'a\nb\nc' });
});

test('accepts empty text in an optional field', () => {
  expect(parseTextField(' ', { maxLength: 10 })).toEqual({ value: '' });
});

test('refuses blank text in a required field', () => {
  expect(parseTextField(' ', { maxLength: 10, requiredMessage: 'Enter a title' })).toEqual({
    error: 'Enter a title',
  });
});

test('accepts text at the limit', () => {
  expect(parseTextField('abc', { maxLength: 3 })).toEqual({ value: 'abc' });
});

test('names the limit for text above it', () => {
  expect(parseTextField('a'.repeat(20_001), { maxLength: 20_000 })).toEqual({
    error: 'Use 20,000 characters or fewer',
  });
});
