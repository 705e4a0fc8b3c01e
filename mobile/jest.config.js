const preset = require('jest-expo/jest-preset');

/** Packages, beyond those that the preset lists, that publish ES modules. */
const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'reanimated-color-picker',
  'three',
  'unicode-segmenter',
];

const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  // The first render of a test file includes transforming the modules that it loads lazily.
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};
