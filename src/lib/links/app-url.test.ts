import { convertAppUrlToPath } from './app-url';

test.each([
  'quotewright://search?q=A%26B',
  'quotewright:///search?q=A%26B',
  'quotewright-dev://search?q=A%26B',
])('converts %s to a path whose query is still encoded', (url) => {
  expect(convertAppUrlToPath(url)).toBe('/search?q=A%26B');
});

test('ignores a URL of another scheme', () => {
  expect(convertAppUrlToPath('exp://127.0.0.1:8081/--/price')).toBeNull();
});

test('ignores the launch URL of a development build', () => {
  expect(convertAppUrlToPath('quotewright-dev://expo-development-client/?url=x')).toBeNull();
});
