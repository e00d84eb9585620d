/** ES modules, and the sheet, whose worklets need the Babel plugin. */
const TRANSFORMED_PACKAGES = ['immer', 'react-redux', '@reduxjs', 'standard-navigation', '@gorhom'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/native/'],
    setupFiles: [
      '<rootDir>/tests/support/mock-native-modules.ts',
      '<rootDir>/tests/support/seed-property-tests.ts',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The entry that Metro uses. The CommonJS build's worklets capture all of react-native.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ),
  };
}

/** Checks the generated native projects and the Swift sources, which no preset affects. */
const NATIVE_PROJECT = {
  displayName: 'native',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/native/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

module.exports = {
  projects: [createProject('ios'), createProject('android'), NATIVE_PROJECT],
  // The first test of a run with a cold cache also pays for transforming React Native.
  testTimeout: 180_000,
  // A worker's heap grows with each suite, until it is too large to exit within Jest's deadline.
  workerIdleMemoryLimit: '1GB',
};
