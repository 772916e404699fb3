const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

// A directory may import only from those before it.
const LAYERS = ['locales', 'lib', 'db', 'platform', 'components', 'features', 'app']
// prettier-ignore
const FEATURES = [
  'lock', 'pro', 'settings', 'books', 'categories', 'budgets', 'entries', 'dues', 'invoices',
  'export', 'import', 'reports', 'backup', 'onboarding', 'more', 'shell',
]

function forbidUpwardImports(parent, names) {
  return names.slice(0, -1).map((name, index) => ({
    target: `${parent}/${name}`,
    from: names.slice(index + 1).map((laterName) => `${parent}/${laterName}`),
  }))
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((member) => ({ ...member, message: 'Hermes does not implement this.' }))

const UNSAFE_EXPO_METHODS = [
  'withTransactionAsync',
  'withExclusiveTransactionAsync',
  'serializeAsync',
].map((property) => ({
  property,
  message: 'This bypasses the database queue or its encryption.',
}))

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])'

module.exports = defineConfig([
  { ignores: ['**/.expo', 'android', 'ios', 'build', 'dev/dist', 'screenshots', 'test-results'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(dev|test)?/',
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
        },
      ],
      'import/no-named-as-default-member': 'off',
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench', './scripts'] },
            {
              target: ['./src/app', './src/features', './src/components'],
              from: './src/platform/expo',
            },
            ...forbidUpwardImports('./src', LAYERS),
            ...forbidUpwardImports('./src/features', FEATURES),
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry point hands in what differs in development.' },
        ...['Intl', 'Temporal', 'Iterator'].map((name) => ({
          name,
          message: 'Hermes lacks all or part of this.',
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'Rokad makes no network calls.',
        })),
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES, ...UNSAFE_EXPO_METHODS],
      'no-restricted-syntax': [
        'error',
        {
          selector: ITERATOR_HELPER_SELECTOR,
          message: 'Hermes has no iterator helpers; spread into an array first.',
        },
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'The dev entry point hands in browser stand-ins.',
        },
      ],
    },
  },
  {
    files: ['src/features/**/*.ts'],
    ignores: ['**/use-*.ts', '**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo)($|[-/])', message: 'Logic modules must run in plain Node.' },
          ],
        },
      ],
    },
  },
])
