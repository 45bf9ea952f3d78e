import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const PRESENTATION = ['Models', 'Assets', 'Theme', 'Localization', 'Services/Views.ts'];

/** What each directory of App/ may import from App/, besides itself. */
const ALLOWED_IMPORTS = {
  Models: [],
  Theme: [],
  Localization: ['Models'],
  Reports: ['Models', 'Localization'],
  Services: ['Models', 'Config'],
  Database: ['Models', 'Services'],
  Sync: ['Models', 'Database', 'Services'],
  Stores: ['Models'],
  Sagas: ['Models', 'Localization', 'Reports', 'Database', 'Sync', 'Services', 'Stores'],
  Components: PRESENTATION,
  Containers: [...PRESENTATION, 'Components', 'Stores'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `App/${directory}`,
    from: 'App',
    except: [directory, ...allowed],
  })),
  {target: 'App', from: ['dev', 'test']},
  {
    target: ['App/App.tsx', 'App/!(Services)/**', 'App/Services/*.ts'],
    from: 'App/Services/Native',
    message: 'Only entry points import native adapters.',
  },
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', '.artifacts', 'App/Services/ApiSchema.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: {'import-x': importX, 'react-hooks': reactHooks},
    languageOptions: {globals: globals.node},
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: {order: 'asc', caseInsensitive: true},
          'newlines-between': 'always',
        },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['App/**'],
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {zones: importZones}],
      'no-console': 'error',
    },
  },
  {
    files: ['App/{Models,Containers,Components,Reports}/**'],
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': ['error', {object: 'Date', property: 'now'}],
    },
  },
  {files: ['*.js'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['test/**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {'jest/expect-expect': ['error', {assertFunctionNames: ['expect*', 'fc.assert']}]},
  },
);
