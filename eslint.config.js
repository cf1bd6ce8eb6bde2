import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/__tests__/**', 'test/**'];

const forbid = (regex, message) => ({ regex, message });
const workspace = (names) => `^@picket/(${names})|^(\\.\\./)+(${names})/`;
const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const TOOLING = forbid(workspace('dev|test|bench'), 'Shipped code never imports development tooling.');
const BACKEND = forbid(workspace('backend'), 'Share a rule with the backend through core.');
const FRONTEND = forbid(workspace('frontend'), 'Share a rule with the app through core.');
const FIREBASE = forbid('^@?firebase', 'Only src/api talks to Firebase.');
const IMPURE = forbid('^(node:|react|expo|@?firebase)', 'core is pure: no React, Firebase or Node API.');
const NATIVE = forbid(
  '^(expo$|expo-(?!status-bar|font)|react-native-(maps|ble-plx)|@react-native-(async-storage|community))|/adapters/',
  'Native libraries sit behind an adapter, which the entry hands in.',
);

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'frontend/android/', 'frontend/ios/', 'test-results/']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { react: { version: '19.2' }, 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [
      '*.js',
      'backend/**',
      'bench/**',
      'dev/**',
      '.ci/**',
      'frontend/plugins/**',
      'frontend/*.config.js',
      ...TESTS,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      ...restrictImports(TOOLING, BACKEND, FRONTEND, IMPURE),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take randomness as an argument.' },
      ],
    },
  },
  { files: ['backend/**'], ignores: TESTS, rules: restrictImports(TOOLING, FRONTEND) },
  { files: ['frontend/**'], ignores: TESTS, rules: restrictImports(TOOLING, BACKEND) },
  {
    files: ['frontend/App.js', 'frontend/src/**'],
    ignores: TESTS,
    rules: restrictImports(TOOLING, BACKEND, FIREBASE, NATIVE),
  },
  { files: ['frontend/src/api/**'], ignores: TESTS, rules: restrictImports(TOOLING, BACKEND, NATIVE) },
  { files: ['frontend/src/adapters/**'], ignores: TESTS, rules: restrictImports(TOOLING, BACKEND, FIREBASE) },
]);
