import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Keeps imports running one way: `files` may not import anything that matches `group`. */
const forbid = (files, group, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const NOT_ON_PHONES = ['Intl', 'window', 'document', 'localStorage', 'sessionStorage', 'crypto', 'Buffer'];
const LOCALE_METHODS = ['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'];

const SERVER = ['@pg-booking/api/*', '@pg-booking/fake-api', '@pg-booking/fake-api/*'];
const inApp = (folders, above) =>
  forbid(
    folders.map((folder) => `apps/mobile/src/${folder}/**`),
    [...SERVER, ...above.flatMap((folder) => [`@/${folder}`, `@/${folder}/*`, `../**/${folder}/*`])],
    'In the app, imports run screens → components and hooks → store → services.',
  );

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.demo', 'screenshots']),
  {
    files: ['apps/{mobile,console}/**'],
    extends: [expo],
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  // Metro, Babel and Jest load their configuration, assets and mocks through `require`.
  { files: ['apps/mobile/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['apps/mobile/test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[property.name='toBeNull'] Identifier[name=/^queryBy/]",
          message:
            'Use .not.toBeOnTheScreen(): a failing toBeNull prints all of React’s tree, and stalls a wait.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/{shared,client}/src/**'],
    ignores: ['**/*.web.*', '**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NOT_ON_PHONES.map((name) => ({ name, message: 'Missing or unreliable on a phone.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...LOCALE_METHODS.map((property) => ({ property, message: 'Use the shared formatters.' })),
      ],
    },
  },

  forbid(
    ['packages/shared/src/**'],
    ['@pg-booking/*', 'react*', 'fastify', 'kysely', 'node:*'],
    'Shared code knows nothing of React, Fastify, SQL or Node.',
  ),
  forbid(
    ['packages/client/src/**', 'apps/{mobile,console}/src/**'],
    SERVER,
    'Clients reach the API over HTTP only.',
  ),
  forbid(
    ['apps/api/src/**'],
    ['@pg-booking/client', '@pg-booking/fake-api*', 'react*'],
    'The API imports only shared code.',
  ),
  forbid(
    ['apps/api/src/features/**'],
    ['**/routes', '**/app', '**/cli/*', '@pg-booking/client'],
    'In the API, imports run routes → service → queries.',
  ),
  inApp(['components', 'hooks'], ['screens']),
  inApp(['store'], ['screens', 'components', 'hooks', 'navigation']),
  inApp(['services'], ['screens', 'components', 'hooks', 'navigation', 'store']),
);
