import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**'];
const HERMES_FILES = ['apps/patient/{src,phone}/**', 'packages/*/src/**'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/*.generated.*', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.strict,
  tseslint.configs.stylistic,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  {
    name: 'type-checked source',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked, tseslint.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    name: 'react',
    files: ['apps/{patient,patient-web,console}/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    name: 'hermes',
    files: HERMES_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Intl"]:not([property.name=/^(DateTimeFormat|NumberFormat|Collator)$/])',
          message: 'Hermes implements only Intl.DateTimeFormat, NumberFormat and Collator.',
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'An entry point chooses implementations.' },
        ...['window', 'document', 'navigator', 'crypto', 'localStorage', 'sessionStorage'].map(
          (name) => ({ name, message: 'Phones do not have this global. Use a port.' }),
        ),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: Metro bundles the whole index.',
        },
      ],
    },
  },
  {
    name: 'tests',
    files: TEST_FILES,
    // Vitest and Playwright require a fixture's first parameter to be an object pattern.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
