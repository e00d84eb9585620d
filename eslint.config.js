const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.{test,spec}.{ts,tsx}'];

/** Packages that call the device or the network. Only `src/adapters` may import them. */
const DEVICE_PACKAGES = [
  'axios',
  'expo',
  'expo-*',
  '!expo-router',
  '!expo-font',
  '!expo-status-bar',
  'react-native-webview',
  '@react-native-async-storage/*',
  '@react-native-community/*',
];
const UI_PACKAGES = ['react-native', 'react-native-*', 'expo-router', '@gorhom/*', '@shopify/*'];
const STORE_PACKAGES = ['@reduxjs/*', 'react-redux', 'redux-persist'];

/** Package indexes that add hundreds of kilobytes to the bundle, because Metro does not tree-shake. */
const OVERSIZED_IMPORTS = [
  { name: 'zod', message: 'Import zod/v3.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<icon>.',
    allowTypeImports: true,
  },
  { name: '@expo-google-fonts/bricolage-grotesque', message: 'Import one weight.' },
];

const HERMES_UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  ...['supportedValuesOf', 'DisplayNames', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this API.' }));

const UNCACHED_FORMATTER_PROPERTIES = ['toLocaleString', 'toLocaleDateString', 'localeCompare'].map(
  (property) => ({ property, message: 'Constructs a formatter per call. Use a cached one.' }),
);

function restrictPackages(files, packagePatterns) {
  const patterns = packagePatterns.length > 0 ? [{ group: packagePatterns }] : [];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS, patterns }] },
  };
}

function allowLayers(layer, allowedLayers) {
  return { target: `src/${layer}`, from: 'src', except: [layer, ...allowedLayers] };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...HERMES_UNSUPPORTED_PROPERTIES,
        ...UNCACHED_FORMATTER_PROPERTIES,
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['index.ts', 'src', 'modules'], from: ['dev', 'tests', 'benchmarks'] },
            allowLayers('lib', []),
            allowLayers('services', ['lib']),
            allowLayers('adapters', ['services', 'lib']),
            allowLayers('store', ['services', 'lib']),
            allowLayers('components/ui', ['services', 'lib', 'theme.ts']),
            { target: ['src/components', 'src/app', 'src/app-root.tsx'], from: 'src/adapters' },
            { target: 'src/!(adapters)/**', from: 'modules' },
          ],
        },
      ],
    },
  },
  restrictPackages(['src/**'], DEVICE_PACKAGES),
  restrictPackages(['src/adapters/**'], []),
  restrictPackages(['src/components/ui/**'], [...DEVICE_PACKAGES, ...STORE_PACKAGES]),
  restrictPackages(['src/store/**'], [...DEVICE_PACKAGES, ...UI_PACKAGES]),
  restrictPackages(
    ['src/lib/**'],
    [...DEVICE_PACKAGES, ...UI_PACKAGES, ...STORE_PACKAGES, 'react'],
  ),
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/adapters/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the time from the Clock service or take it as a parameter.',
        },
      ],
    },
  },
]);
