import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

const NODE = ['node:*'];
const REACT = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*'];
const BACKEND = ['**/backend/**'];
const FRONTEND = ['**/frontend/**'];
const CLIENT = ['@convoy/client/*'];
const SIMULATOR = ['@convoy/simulator/*'];

const forbid = (message, ...groups) => ({
  'no-restricted-imports': ['error', { patterns: [{ group: groups.flat(), message }] }],
});

// These pass every test on Node, and then throw on a phone.
const NOT_ON_HERMES = {
  selector: 'MemberExpression[property.name=/^(toSorted|groupBy|withResolvers)$/]',
  message: 'Hermes, which runs this on a phone, does not have this method.',
};

export default defineConfig([
  globalIgnores(['data', 'frontend/{dist,android,ios,.expo,public/vendor}']),
  js.configs.recommended,
  { files: ['frontend/**'], extends: [expo] },
  { ignores: ['frontend/**'], plugins: { import: importPlugin } },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', { max: 400, skipBlankLines: true, skipComments: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['core/src/**', 'client/src/**', 'frontend/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**', 'bench/support/screens/**', 'simulator/src/page/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['frontend/test/**'], languageOptions: { globals: globals.jest } },
  { files: ['{core,client,frontend}/src/**'], rules: { 'no-restricted-syntax': ['error', NOT_ON_HERMES] } },
  {
    files: ['core/src/**'],
    rules: {
      ...forbid('core holds pure rules only.', NODE, REACT, BACKEND, FRONTEND, CLIENT, SIMULATOR),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in.' },
        { object: 'Math', property: 'random', message: 'Pass the randomness in.' },
      ],
    },
  },
  {
    files: ['client/src/**'],
    languageOptions: { globals: { AbortController: 'readonly', URL: 'readonly' } },
    rules: forbid('client gets its device passed in.', NODE, REACT, BACKEND, FRONTEND, SIMULATOR),
  },
  {
    files: ['frontend/src/**'],
    rules: forbid('frontend builds on client and core only.', NODE, BACKEND, SIMULATOR),
  },
  {
    files: ['backend/**'],
    ignores: ['backend/test/**'],
    rules: forbid('backend builds on core only.', REACT, FRONTEND, CLIENT, SIMULATOR),
  },
  {
    files: ['simulator/src/**'],
    rules: forbid('Simulated cars build on client and core only.', REACT, FRONTEND, BACKEND),
  },
]);
