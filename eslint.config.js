const { defineConfig, globalIgnores } = require('eslint/config');
const nativeConfig = require('eslint-config-universe/flat/native');
const nodeConfig = require('eslint-config-universe/flat/node');

const toSourcePath = (directory) => `./mobile/src/${directory}`;

/** Forbids every directory in `targets` to import from any directory in `sources`. */
const forbidImports = (targets, sources) => ({
  target: targets.map(toSourcePath),
  from: sources.map(toSourcePath),
  message: 'Imports run screens > views > components > atoms, and hooks > store > services.',
});

const UI_LAYERS = ['screens', 'views', 'components', 'atoms'];

module.exports = defineConfig([
  // The server has its own ESLint version and configuration.
  globalIgnores([
    'server/',
    'trainer/',
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    'mobile/android/',
    'mobile/ios/',
    'mobile/dev/public/',
    'mobile/src/store/api/generated/',
    'test-results/',
    'playwright-report/',
  ]),
  { files: ['mobile/**/*.{ts,tsx}'], extends: [nativeConfig] },
  { files: ['**/*.js', '{e2e,scripts}/**/*.ts'], extends: [nodeConfig] },
  // `npm run lint` runs Prettier itself, on more file types than ESLint reads.
  { rules: { 'prettier/prettier': 'off', 'no-void': ['error', { allowAsStatement: true }] } },
  {
    files: ['mobile/**/*.{ts,tsx}', '{e2e,scripts}/**/*.ts'],
    settings: {
      'import/internal-regex': '^~/',
      // Despite `ignoreExternal`, import/no-cycle would parse every package that a file imports.
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: require.resolve('./mobile/tsconfig.json') } },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // TypeScript checks imported names, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['mobile/index.ts', 'mobile/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['./mobile/index.ts', './mobile/src'],
              from: ['./mobile/dev', './mobile/test'],
              message: 'The release must build without dev/ and test/.',
            },
            forbidImports(['views'], ['screens']),
            forbidImports(['components'], ['screens', 'views']),
            forbidImports(['atoms'], ['screens', 'views', 'components']),
            forbidImports(['hooks'], ['screens', 'views']),
            forbidImports(['store', 'viewer'], [...UI_LAYERS, 'hooks']),
            forbidImports(['services'], [...UI_LAYERS, 'hooks']),
            {
              target: UI_LAYERS.map(toSourcePath),
              from: toSourcePath('services/api'),
              message: 'Call the API through a hook.',
            },
          ],
        },
      ],
    },
  },
]);
