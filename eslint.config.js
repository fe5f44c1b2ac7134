const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const hooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const ts = require('typescript-eslint');

const message = 'Hermes lacks this, or runs it very slowly, though Node and browsers have it.';
const missingFromIntl = [
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
  'Segmenter',
  'DisplayNames',
  'PluralRules',
];
const missingMethods = ['toSorted', 'groupBy', 'formatRange', 'formatToParts', 'localeCompare'];

module.exports = defineConfig(
  { ignores: ['**/dist', '**/.expo', '.cache', 'dev/public', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    plugins: { 'react-hooks': hooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js', '**/*.test.*', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', '{src,dev,modules}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    extends: [ts.configs.strict],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message },
        { name: 'Temporal', message },
      ],
      'no-restricted-properties': [
        'error',
        ...missingFromIntl.map((property) => ({ object: 'Intl', property, message })),
        ...missingMethods.map((property) => ({ property, message })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/^(Text|Hint)$/])) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/][expression.raw!="null"])',
          message: 'A phone cannot draw text outside <Text>, though a browser can.',
        },
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message },
        {
          selector:
            'NewExpression[callee.name="TextDecoder"][arguments.length>0]:not([arguments.0.value="utf-8"])',
          message,
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'This bundles every icon. Import lucide-react-native/icons/NAME.',
        },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'Use confirm from ui/ask, which also works in a browser.',
        },
      ],
    },
  },
);
