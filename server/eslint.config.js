import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  { ignores: ['dist/', '.data/', '.cache/'] },
  js.configs.recommended,
  typescriptEslint.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-restricted-properties': [
        'error',
        { property: 'transaction', allowObjects: ['connection'], message: 'Use runTransaction.' },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './benchmarks'] },
            { target: './src/reconstruction', from: './src', except: ['./reconstruction'] },
            { target: './src/shared', from: './src', except: ['./shared'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.ts', 'dev/**/*.ts', 'benchmarks/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['public/scripts/*.js'],
    languageOptions: { globals: { document: 'readonly', window: 'readonly' } },
  }
);
