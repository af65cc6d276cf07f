import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**'];
const HERMES_FILES = ['apps/patient/{src,phone}/**', 'packages/*/src/**'];

const HERMES_INTL_RESTRICTION = {
  selector:
    'MemberExpression[object.name="Intl"]:not([property.name=/^(DateTimeFormat|NumberFormat|Collator)$/])',
  message: 'Hermes implements only Intl.DateTimeFormat, NumberFormat and Collator.',
};

const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/^(aria-label|label|title|message|placeholder|hint|caption|alt)$|(Label|Title|Message)$|^accessibilityHint$/]';
const TEXT_EXPRESSION = `:matches(JSXElement, JSXFragment, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`;
const WORDS =
  ':matches(Literal[value=/[A-Za-z]{2}/], TemplateLiteral:has(> TemplateElement[value.cooked=/[A-Za-z]{2}/]))';
const LITERAL_TEXT_RESTRICTIONS = [
  'JSXText[value=/[A-Za-z]/]',
  `${TEXT_ATTRIBUTE} > ${WORDS}`,
  `${TEXT_EXPRESSION} > ${WORDS}`,
  `${TEXT_EXPRESSION} > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
].map((selector) => ({ selector, message: 'Move this text to the catalogs in src/locales.' }));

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
      'no-restricted-syntax': ['error', HERMES_INTL_RESTRICTION],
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
    name: 'translatable text',
    files: ['apps/patient/{src,phone}/**/*.tsx'],
    // A rule's options replace earlier ones, so the Hermes restriction is repeated.
    rules: {
      'no-restricted-syntax': ['error', HERMES_INTL_RESTRICTION, ...LITERAL_TEXT_RESTRICTIONS],
    },
  },
  {
    name: 'tests',
    files: TEST_FILES,
    // Vitest and Playwright require a fixture's first parameter to be an object pattern.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
