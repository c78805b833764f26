import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '*/test/**'];

// Node and Chromium have these, so no test or preview would fail on them.
const PROPERTIES_MISSING_ON_PHONE = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
].map((restriction) => ({ ...restriction, message: 'It does not exist on the phone.' }));

const NATIVE_MODULE_PATTERN = {
  group: [
    'expo-*',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-status-bar',
    '!expo-font',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    'react-native-pdf',
    'react-native-blob-util',
    '**/device/*',
  ],
  message: 'Native modules reach the app through its `device` parameter.',
};

function restrictImports(workspaces, ...otherPatterns) {
  const workspacePattern = {
    regex: `^(@lindero/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: 'Imports point one way: dev -> mobile and server -> domain.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [workspacePattern, ...otherPatterns] }] };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // Of the resolvers that eslint-config-expo installs, only this one reads `exports` maps.
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.mjs', 'server/**', 'dev/**', 'mobile/*.js', 'mobile/plugins/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['domain/**', 'mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_PHONE],
      'no-restricted-globals': ['error', 'crypto', 'Iterator', 'Buffer', 'window', 'document'],
    },
  },
  {
    files: ['mobile/**', 'dev/preview/**'],
    plugins: { 'react-native': reactNative },
    rules: { 'react-native/no-inline-styles': 'error', 'react-native/no-color-literals': 'error' },
  },
  {
    files: ['mobile/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A phone cannot render a string outside a text component.',
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['dev', 'preview', 'mobile', 'server'], {
      group: ['node:*'],
      message: 'The domain workspace does no I/O.',
    }),
  },
  {
    files: ['server/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['dev', 'preview', 'mobile']),
  },
  {
    files: ['mobile/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['dev', 'preview', 'server']),
  },
  {
    files: ['mobile/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/device/**'],
    rules: restrictImports(['dev', 'preview', 'server'], NATIVE_MODULE_PATTERN),
  },
]);
