import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const UI_LAYERS = ['src/screens', 'src/navigation', 'src/components'];
const DATA_LAYERS = ['src/services', 'src/sync', 'src/storage', 'src/platform'];

// A file in `target` must not import a file in `from`.
const IMPORT_BOUNDARIES = [
  {
    target: [
      'index.js',
      'App.tsx',
      'src',
      'packages',
      'functions',
      'backoffice',
    ],
    from: ['dev', 'tests'],
    message: 'Production code must not import dev/ or tests/.',
  },
  {
    target: ['App.tsx', 'src/!(platform)/**', 'src/platform/*.{ts,tsx}'],
    from: 'src/platform/native',
    message: 'Only an entry point imports the native adapters.',
  },
  {
    target: ['src/services', 'src/sync'],
    from: 'src/storage/device',
    message: 'Steps and photos must have no import path to the network.',
  },
  {
    target: DATA_LAYERS,
    from: [...UI_LAYERS, 'src/hooks', 'src/context'],
    message: 'The data layers must not import the user interface.',
  },
  {
    target: ['src/components', 'src/hooks'],
    from: 'src/screens',
    message: 'Components and hooks must not import screens.',
  },
  {
    target: ['packages', 'functions'],
    from: ['src', 'backoffice'],
    message: 'Code shared with a client belongs in packages/domain.',
  },
  {
    target: ['App.tsx', 'src', 'packages', 'backoffice'],
    from: 'functions',
    message: 'Code shared with the server belongs in packages/domain.',
  },
];

export default defineConfig(
  globalIgnores(['**/build/', '.cache/', 'android/', 'ios/', 'vendor/']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
    },
  },
  {
    files: ['packages/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|firebase)',
              message: 'packages/domain is pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'import-x/no-restricted-paths': 'off',
    },
  },
);
