const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');
const hermesLintRules = require('./dev/hermesLintRules');

const NATIVE_ONLY_MODULES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-calendar-events',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-modal-datetime-picker',
  'react-native-notify-kit',
  'react-native-pdf',
  'react-native-print',
  'react-native-share',
];

const nativeModulePattern = {
  group: NATIVE_ONLY_MODULES,
  message: 'Only createNativeServices imports native-only modules.',
};
const devPattern = {
  group: ['**/dev/**', '**/e2e/**'],
  message: 'Production code must not import development code.',
};
const axiosPattern = {
  group: ['axios'],
  message: 'Screens and components call hooks, which call src/api.',
};
const dateFnsPath = {
  name: 'date-fns',
  message: 'Metro does not tree-shake. Import from date-fns/<function>.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {paths: [dateFnsPath], patterns}],
});

module.exports = [
  {
    ignores: [
      '**/build/',
      'android/',
      'coverage/',
      'ios/',
      'src/api/schema.d.ts',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    languageOptions: {globals: {TextEncoder: 'readonly'}},
    rules: {
      'no-console': 'error',
      'no-empty': 'error',
      'no-undef': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      ...restrictImports(nativeModulePattern, devPattern),
      ...hermesLintRules,
    },
  },
  {
    files: ['src/screens/**/*.js', 'src/components/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: restrictImports(nativeModulePattern, devPattern, axiosPattern),
  },
  {
    files: ['src/services/createNativeServices.js'],
    rules: restrictImports(devPattern),
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', '**/*.test.js'],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {
    files: ['dev/scripts/**', 'dev/testing/jestSetup.js'],
    rules: {'no-console': 'off'},
  },
];
