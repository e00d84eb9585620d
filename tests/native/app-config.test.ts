import buildConfig from '../../app.config';
import appJson from '../../app.json';

function buildVariant(variant) {
  jest.replaceProperty(process, 'env', { APP_VARIANT: variant });
  return buildConfig({ config: appJson.expo });
}

afterEach(() => jest.restoreAllMocks());

test('builds the production variant when APP_VARIANT is unset', () => {
  expect(buildVariant(undefined)).toMatchObject({
    name: 'Quotewright',
    scheme: 'quotewright',
    ios: { bundleIdentifier: 'app.quotewright.mobile' },
    android: { package: 'app.quotewright.mobile' },
  });
});

test('gives the development variant its own name, scheme and identifiers', () => {
  expect(buildVariant('development')).toMatchObject({
    name: 'Quotewright Dev',
    scheme: 'quotewright-dev',
    ios: { bundleIdentifier: 'app.quotewright.mobile.dev' },
    android: { package: 'app.quotewright.mobile.dev' },
  });
});

test('disables the generated sitemap route, which renders outside the root layout', () => {
  expect(buildVariant('production').plugins).toContainEqual(['expo-router', { sitemap: false }]);
});

test('rejects an unknown APP_VARIANT', () => {
  expect(() => buildVariant('staging')).toThrow('received "staging"');
});
