import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/tests/**', '**/*.test.ts', 'e2e/**'];

/** Imports point one way: screens → stores → api → core, and routes → services → database. */
const mayNotImport = (files, group, message) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ group, message, allowTypeImports: true }] },
    ],
  },
});
const views = ['@/screens/**', '@/components/**', '@/navigation/**', '@/hooks/**'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/test-results',
    'backend/src/generated',
    'data*',
    'mobile/{.expo,android,ios}',
  ]),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: [...tests, '**/*.js'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['mobile/src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/screens/admin/**', 'mobile/src/api/csv.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.name=t] > Literal[value=/^(admin|announce|csv|editors|inbox|printing)\\./]',
          message: "These texts are loaded with the admin's screens.",
        },
      ],
    },
  },
  mayNotImport(
    ['packages/core/src/**'],
    ['node:*', 'react*', 'expo*'],
    'The core has no platform in it.',
  ),
  mayNotImport(
    ['backend/src/routes/**'],
    ['**/database/*', '**/generated/**'],
    'A route calls a service.',
  ),
  mayNotImport(
    ['backend/src/services/**'],
    ['**/routes/*', '**/plugins/*', 'fastify'],
    'Services know no HTTP.',
  ),
  mayNotImport(
    ['mobile/src/{api,platform}/**'],
    [...views, '@/stores/**'],
    'Stores and screens call this layer.',
  ),
  mayNotImport(['mobile/src/stores/**'], views, 'Screens call stores.'),
  mayNotImport(['mobile/src/{components,hooks}/**'], ['@/screens/**'], 'Screens use these.'),
);
