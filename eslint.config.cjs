const reactNative = require('@react-native/eslint-config/flat');
const typescript = require('typescript-eslint');

const SOURCE = ['App.tsx', '{core,src,web,server,dev}/**/*.{ts,tsx}'];

const WORDS = '/[A-Za-z]{2}/';
const COPY =
  '/^(aria-label|caption|eyebrow|hint|label|placeholder|subtitle|text|title)$|^emptyHint$|[a-z](Label|Text|Title)$/';
const SHOWN = `:matches(JSXElement, JSXFragment, JSXAttribute[name.name=${COPY}]) > JSXExpressionContainer`;
const LITERAL_COPY = [
  `JSXText[value=${WORDS}]`,
  `JSXAttribute[name.name=${COPY}] > Literal[value=${WORDS}]`,
  `JSXAttribute Property[key.name=${COPY}] > Literal.value[value=${WORDS}]`,
  `${SHOWN} > Literal[value=${WORDS}]`,
  `${SHOWN} > :matches(ConditionalExpression, LogicalExpression) > Literal[raw=/^["'].*[A-Za-z]{2}/]`,
  `${SHOWN} > TemplateLiteral > TemplateElement[value.cooked=${WORDS}]`,
];

module.exports = [
  { ignores: ['android/', 'ios/', 'dist/', '.cache/', 'test-results/'] },
  ...reactNative,

  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescript.parser },
    plugins: { '@typescript-eslint': typescript.plugin },
    rules: {
      ...Object.assign(
        {},
        ...typescript.configs.recommended.map(config => config.rules),
      ),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'always' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-void': 'off',
      // Rows and cells are render functions that get called, never mounted.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react/react-in-jsx-scope': 'off',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'The barrel adds 2 MB. Import lucide-react-native/icons/<name>.',
            },
            {
              name: 'react-i18next',
              message: 'Its hook is slow. Use shared/application/translation.',
            },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Alert does nothing in a browser. Use useDialogs.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{src,web}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...LITERAL_COPY.map(selector => ({
          selector,
          message: 'Put words that users read in core/locales.',
        })),
      ],
    },
  },
  {
    files: SOURCE,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
];
