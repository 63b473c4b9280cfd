import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import jest from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_SOURCE = 'apps/mobile/src/**/*.js';
const PACKAGE_SOURCE = 'packages/*/src/**/*.js';

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test)/',
  message: 'Production code must not import from dev/ or test/.',
};

const ADAPTER_IMPORTS = {
  group: [
    '**/services/*',
    '@dwindle/api-client',
    '@react-native-async-storage/async-storage',
    '@react-native-community/*',
    'axios',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-image-*',
    'expo-localization',
    'expo-notifications',
    'expo-sharing',
    'react-native-watch-connectivity',
  ],
  message: 'Only the entry points import adapters. Call useServices() instead.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo/|@react-|node:)',
  message: 'Packages must load in both Node and Hermes, without React or Expo.',
};

const NATIVE_MODAL_IMPORTS = {
  name: 'react-native',
  importNames: ['Alert', 'Modal'],
  message: 'Use useSheets() for sheets and dialogs.',
};

const BARREL_IMPORTS = ['@expo/vector-icons', '@expo-google-fonts/figtree', 'date-fns'].map(
  name => ({
    name,
    message: 'Import the submodule: Metro bundles everything that an index file exports.',
  })
);

// These run in Node and Chromium but throw on Hermes.
const UNSUPPORTED_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const UNSUPPORTED_PROPERTIES = [
  ...UNSUPPORTED_INTL_MEMBERS.map(property => ({ object: 'Intl', property })),
  ...['formatToParts', 'formatRange', 'toSorted'].map(property => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal' },
].map(entry => ({ ...entry, message: 'React Native does not implement this API.' }));

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'test-results/',
    'packages/schemas/generated/',
    'apps/mobile/{ios,android}/',
    'apps/mobile/dev/{ios,android}/',
  ]),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['services/api/src/**/*.js', APP_SOURCE],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: [APP_SOURCE, PACKAGE_SOURCE],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
    },
  },
  {
    files: [APP_SOURCE],
    ignores: ['apps/mobile/src/index.js', 'apps/mobile/src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [NATIVE_MODAL_IMPORTS, ...BARREL_IMPORTS],
          patterns: [DEVELOPMENT_IMPORTS, ADAPTER_IMPORTS],
        },
      ],
    },
  },
  {
    files: [PACKAGE_SOURCE],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, FRAMEWORK_IMPORTS] }],
    },
  },
  {
    files: [APP_SOURCE, PACKAGE_SOURCE],
    ignores: ['apps/mobile/src/services/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], " +
            "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time as a parameter or from the clock service.',
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'apps/mobile/test/**/*.js'],
    extends: [jest.configs['flat/recommended']],
  },
]);
