const js = require('@eslint/js');
const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const forbidImports = (files, folders) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [{regex: `^(\\.\\.?/)+(${folders.join('|')})(/|$)`}]},
    ],
  },
});

module.exports = [
  {ignores: ['android/', 'ios/', '.local/']},
  js.configs.recommended,
  ...reactNative,
  {
    files: ['server/**', 'dev/**', 'e2e/**', 'bench/**', '**/*.test.js'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['dev/preview/**', 'e2e/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['src/**', 'domain/**', 'index.js'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
    },
  },
  forbidImports(['index.js', 'src/device/**'], ['server', 'dev']),
  {
    ...forbidImports(['src/**'], ['server', 'dev', 'device']),
    ignores: ['src/device/**', '**/*.test.js'],
  },
  forbidImports(['server/**'], ['src', 'dev']),
  forbidImports(['domain/**'], ['src', 'server', 'dev']),
];
