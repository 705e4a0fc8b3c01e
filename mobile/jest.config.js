const preset = require('jest-expo/jest-preset');
const { availableParallelism } = require('node:os');

/** Packages, beyond those that the preset lists, that publish ES modules. */
const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@shopify',
  'immer',
  'react-redux',
  'reanimated-color-picker',
  'three',
];

const babelTransform = [
  'babel-jest',
  {
    configFile: require.resolve('./test/babel.config.js'),
    // Babel would search for these configuration files again for every module.
    babelrc: false,
    browserslistConfigFile: false,
    // `engine` selects the phone's syntax transforms, which are fewer than the default ones.
    caller: { name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes' },
  },
];

const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  // The first render of a test file includes transforming the modules that it loads lazily.
  testTimeout: 120_000,
  // The default leaves one core idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
    // The renderer is a large bundle that is already CommonJS.
    '/node_modules/react-native/Libraries/Renderer/implementations/',
  ],
};
