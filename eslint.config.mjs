import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

import { IMPORT_ZONES } from './eslint/importZones.mjs';
import {
  BARREL_IMPORTS,
  DEVICE_API_IMPORTS,
  FULL_TIME_ZONE_DATA_IMPORT,
  NATIVE_PACKAGE_IMPORTS,
  PHYSICAL_DIRECTION_SYNTAX,
  THEME_VALUE_SYNTAX,
  UNAVAILABLE_GLOBALS,
  UNAVAILABLE_PROPERTIES,
  WEB_BRANCH_SYNTAX,
} from './eslint/restrictions.mjs';

const TEST_FILES = '**/*.test.{ts,tsx}';

export default defineConfig(
  globalIgnores(['android', 'coverage', 'dist', 'ios', 'screenshots', 'test-results', 'vendor']),
  {
    name: 'all code',
    extends: [js.configs.recommended, typescript.configs.recommended],
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: {
      import: importPlugin,
      'react-hooks': reactHooks,
      'simple-import-sort': simpleImportSort,
    },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      curly: 'error',
      eqeqeq: 'error',
      'import/no-duplicates': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    name: 'import directions',
    ignores: [TEST_FILES],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    name: 'type-checked source',
    files: [
      '{benchmarks,dev,e2e/*,scripts,src,test/builders,test/fakes,test/support}/**/*.{ts,tsx,mts}',
    ],
    ignores: [TEST_FILES],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Aliases of one type, such as LocalDate and LocalTime, are distinct to the reader.
      '@typescript-eslint/no-duplicate-type-constituents': 'off',
      // `async` without `await` turns a throw into the rejection that an interface promises.
      '@typescript-eslint/require-await': 'off',
      // Services are closures that never use `this`, so their methods can be passed as callbacks.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    name: 'phone app',
    files: ['src/**/*.{ts,tsx}'],
    ignores: [TEST_FILES],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
      'no-restricted-properties': ['error', ...UNAVAILABLE_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        ...WEB_BRANCH_SYNTAX,
        ...PHYSICAL_DIRECTION_SYNTAX,
        ...THEME_VALUE_SYNTAX,
      ],
    },
  },
  {
    name: 'phone app outside the native adapters',
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/native/**'],
    rules: {
      'import/no-default-export': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [...BARREL_IMPORTS, ...DEVICE_API_IMPORTS, FULL_TIME_ZONE_DATA_IMPORT],
          patterns: [NATIVE_PACKAGE_IMPORTS],
        },
      ],
    },
  },
  {
    name: 'theme',
    files: ['src/shared/theme/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': ['error', ...WEB_BRANCH_SYNTAX, ...PHYSICAL_DIRECTION_SYNTAX],
    },
  },
  { name: 'logger', files: ['src/native/logger.ts'], rules: { 'no-console': 'off' } },
  {
    name: 'Jest tests',
    files: [TEST_FILES],
    ignores: ['e2e/**'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
  {
    name: 'CommonJS configuration',
    files: ['*.config.js', '.prettierrc.js', 'test/setup/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
