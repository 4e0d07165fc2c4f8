const reactNative = require('@react-native/eslint-config/flat');
const typescript = require('typescript-eslint');

const SOURCE = ['App.tsx', '{core,src,web,server,dev}/**/*.{ts,tsx}'];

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
    files: SOURCE,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
];
