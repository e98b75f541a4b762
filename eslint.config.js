import js from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

/** A server feature imports only from those listed before it. */
const SERVER_FEATURES = [
  ['platform'],
  ['calendar', 'ledger', 'auth', 'staff', 'live', 'notification'],
  ['payment', 'account', 'market', 'market-import', 'catalogue'],
  ['cash', 'holding', 'order', 'settlement', 'postponement'],
  ['deposit', 'plan', 'backtest', 'portfolio', 'private-fund', 'alert'],
  ['watchlist', 'news', 'community', 'support'],
  ['feed', 'onboarding', 'cash-need', 'reconciliation', 'day-run'],
  ['insight', 'statement', 'overview'],
].flat();

const TESTS = ['**/*.spec.{ts,tsx}', 'test/**'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'packages/api-client/src/generated*/', 'test-results/']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '/(dev|test)/', message: 'Entry points hand stand-ins in.' }] },
      ],
    },
  },
  {
    files: ['test/simulation/model/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(?!\\./)', message: 'The model shares no code with the product.' }],
        },
      ],
    },
  },
  {
    files: ['apps/server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    plugins: { boundaries },
    settings: {
      'import/resolver': { typescript: true },
      'boundaries/elements': SERVER_FEATURES.map((type) => ({
        type,
        pattern: `apps/server/src/${type}`,
      })),
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: SERVER_FEATURES.map((type, index) => ({
            from: { element: { type } },
            allow: { to: { element: { type: SERVER_FEATURES.slice(0, index + 1) } } },
          })),
        },
      ],
    },
  },
  {
    files: ['apps/{mobile,backoffice}/**/*.{ts,tsx}', 'dev/{mobile,office}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro, Babel and Jest load their configuration as CommonJS.
    files: ['{apps,dev}/mobile/*.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
