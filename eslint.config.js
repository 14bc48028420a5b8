/** Source is linted with its types; tests carry none, and are linted without. */
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['test/**', '**/__tests__/**'];
const SHIPPED = ['{mobile,server,shared}/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results']),
  js.configs.recommended,
  ts.configs.recommended,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{mobile,server,shared,dev,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-deprecated': 'error',
    },
  },
  {
    files: SHIPPED,
    ignores: [...TESTS, 'server/settings/**', 'mobile/app.config.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only the settings read the environment.' },
      ],
    },
  },
  {
    files: ['{mobile,dev/mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'crypto',
        'Buffer',
        'structuredClone',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|groupBy|RelativeTimeFormat|ListFormat|DisplayNames|Segmenter)$/]',
          message: 'Hermes lacks this.',
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.tsx'],
    ignores: [...TESTS, 'mobile/src/components/ui/Text.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Alert'],
          message: 'Use the one in components/ui.',
        },
      ],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
);
