import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import unusedImports from 'eslint-plugin-unused-imports';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

// These look right in a browser, and are dropped, doubled or left unflipped on a phone.
const PHYSICAL_CLASS = String.raw`/(^|\s)-?(text-(start|end|left|right)\b|space-x-|tabular-nums|rtl:|ltr:|border-[selr]\b|[mp][lr]-|(left|right)-[\d[]|rounded-[tb]?[lr]\b)/`;
const SHOWN_PROPS = '/^(title|subtitle|label|caption|hint|message|placeholder|confirm|aria-label|accessibilityHint)$/';

const PHONE_RULES = [
  ...[`Literal[value=${PHYSICAL_CLASS}]`, `TemplateElement[value.raw=${PHYSICAL_CLASS}]`].map(selector => ({
    selector,
    message:
      'This class does not follow the direction on a phone. Use ms-, me-, ps-, pe-, start-, end-, or the align of Text.',
  })),
  ...[
    String.raw`JSXText[value=/\S/]`,
    `JSXAttribute[name.name=${SHOWN_PROPS}] > Literal[value=/[^0-9]/]`,
    String.raw`JSXElement > JSXExpressionContainer > Literal[value=/\S/]`,
  ].map(selector => ({
    selector,
    message: "Text that people see belongs in the feature's words.ts, in all three languages.",
  })),
];

export default typescript.config(
  {ignores: ['**/.cache', 'server/dist', 'android', 'ios', 'vendor']},
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs['recommended-latest'],
  {
    plugins: {'import-sort': importSort, 'unused-imports': unusedImports},
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': 'error',
      'unused-imports/no-unused-imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_'}],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['App.tsx', '{src,platform,core/src}/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...PHONE_RULES],
      // Hermes lacks these. The `lib` in tsconfig.json keeps out newer array methods such as toSorted.
      'no-restricted-globals': [
        'error',
        'crypto',
        'structuredClone',
        'TextDecoder',
        'EventSource',
        'URL',
        'Buffer',
        'process',
      ],
      'no-restricted-properties': [
        'error',
        {object: 'AbortSignal', property: 'timeout'},
        {object: 'Intl', property: 'RelativeTimeFormat'},
        {object: 'Intl', property: 'Locale'},
        {object: 'Intl', property: 'ListFormat'},
        {object: 'I18nManager', property: 'isRTL', message: 'It is fixed at launch. Use useDirection.'},
        {property: 'toLocaleString', message: "It gives the phone's own digits. Use figuresIn."},
      ],
    },
  },
);
