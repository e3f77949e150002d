import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const PROPERTIES_MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'fromBase64', 'toBase64'].map((property) => ({
    property,
    message: HERMES_MESSAGE,
  })),
  ...['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
  ),
  { object: 'crypto', property: 'getRandomValues', message: HERMES_MESSAGE },
];

export default defineConfig(
  globalIgnores(['**/build/', 'apps/mobile/{android,ios}/', 'screenshots/', '**/test-results/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
);
