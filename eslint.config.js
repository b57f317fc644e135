const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Each layer imports only from itself and from the layers after it. */
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'services',
  'theme',
  'i18n',
  'domain',
];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'benchmarks', 'scripts'];
const RELEASE_PATHS = [...APP_LAYERS, 'functions', 'webviews', 'index.tsx', 'AppRoot.tsx'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1),
  })),
  { target: ['functions', 'webviews'], from: APP_LAYERS.filter((layer) => layer !== 'domain') },
  { target: [...APP_LAYERS, 'index.tsx', 'AppRoot.tsx'], from: 'functions' },
  { target: RELEASE_PATHS, from: TOOLING_DIRECTORIES },
];

/** The types declare these, and the preview and Jest have them, but a phone does not. */
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'DOMParser',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'window',
];
const MISSING_STATIC_PROPERTIES = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const MISSING_METHODS = ['formatRange', 'throwIfAborted', 'toBase64', 'toHex', 'toSorted'];
const MISSING_API_MESSAGE = 'Hermes and React Native do not guarantee it.';

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '**/lib',
    '**/expo-env.d.ts',
    '.local',
    'android',
    'ios',
    'screenshots',
  ]),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript reports the same errors, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: RELEASE_PATHS.map((path) => (path.endsWith('.tsx') ? path : `${path}/**`)),
    ignores: ['services/firebase/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'sonner-native',
              importNames: ['toast'],
              message: 'Import it from services/toast, which also announces the message.',
            },
          ],
          patterns: [
            {
              regex: '^@?firebase(/|$)',
              message: 'Only services/firebase imports the Firebase client SDK.',
            },
          ],
        },
      ],
    },
  },
  {
    files: APP_LAYERS.map((layer) => `${layer}/**`),
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_API_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(MISSING_STATIC_PROPERTIES).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: MISSING_API_MESSAGE })),
        ),
        ...MISSING_METHODS.map((property) => ({ property, message: MISSING_API_MESSAGE })),
      ],
    },
  },
  {
    // The storefront's JSX is Hono's, which uses HTML attribute names and needs no keys.
    files: ['functions/**', 'dev/fakes/**'],
    rules: { 'react/no-unknown-property': 'off', 'react/jsx-key': 'off' },
  },
  {
    // Jest's matchers and Firestore's raw document data are untyped.
    files: ['tests/**/*.ts', 'tests/**/*.tsx'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
]);
