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

// The server's folders, from the ground up. Each may call those before it.
const SERVER_LAYERS = [
  'core',
  'reader',
  'members',
  'plans',
  'filing',
  'files',
  'documents',
  'categories',
  'expenses',
  'companies',
  'links',
  'messages',
  'reminders',
  'notifications',
  'whatsapp',
  'scans',
  'papers',
  'calendar',
  'dashboard',
  'reports',
  'workspaces',
  'team',
  'auth',
  'history',
  'exports',
  'imports',
  'sweep',
];

const forbidAllBut = (names, folders) =>
  folders.map(folder => `${folder}(?!/(${names})\\.js$)`);

const serverBorders = [
  ...SERVER_LAYERS.map((folder, level) =>
    forbidImports(
      [`server/${folder}/**`],
      [
        'src',
        'dev',
        ...forbidAllBut(
          folder === 'core' ? 'tables' : 'tables|writes',
          SERVER_LAYERS.slice(level + 1),
        ),
      ],
    ),
  ),
  // The reader has folders of its own that are named like subjects.
  forbidImports(['server/reader/**'], ['src', 'dev', 'core']),
  // Any subject may import these two, so they call no subject's logic.
  forbidImports(
    ['server/*/{tables,writes}.js'],
    ['src', 'dev', ...forbidAllBut('tables|writes', SERVER_LAYERS.slice(1))],
  ),
];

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
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXExpressionContainer > Literal[value=" "]',
          message: 'A phone cannot show a bare space outside Text.',
        },
      ],
    },
  },
  forbidImports(['server/**'], ['src', 'dev']),
  ...serverBorders,
  {
    files: ['server/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression:matches([callee.property.name=/^(insert|update|delete)$/], [callee.name=/^(insert|update|delete)(Record|All)$/]) > Identifier[name=/^(documents|expenses|companies|branches|categories|members)$/]',
          message: 'Use the subject’s writes, which keep the change log.',
        },
      ],
    },
  },
  forbidImports(['domain/**'], ['src', 'server', 'dev']),
];
