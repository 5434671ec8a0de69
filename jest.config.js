// Published as ES modules, Flow or TypeScript.
const NEED_BABEL = [
  '@gorhom/bottom-sheet',
  '@react-native',
  '@react-native-vector-icons',
  '@react-navigation',
  '@shopify/flash-list',
  'p-limit',
  'react-native',
  'react-native-calendars',
  'react-native-flash-message',
  'react-native-gesture-handler',
  'react-native-iphone-screen-helper',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-swipe-gestures',
  'react-native-worklets',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    // Reanimated's own worklets need no compiling here, and that is most of the work.
    'node_modules/react-native-(reanimated|worklets)/.+\\.(js|tsx?)$': [
      'babel-jest',
      {configFile: false, presets: ['module:@react-native/babel-preset']},
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
  },
  transformIgnorePatterns: [`node_modules/(?!(${NEED_BABEL.join('|')})/)`],
  globalSetup: '<rootDir>/dev/testing/app/startServer.cjs',
  globalTeardown: '<rootDir>/dev/testing/app/stopServer.cjs',
  // Tests mostly wait for the server, so two workers suit even two cores.
  maxWorkers: 2,
  testSequencer: '<rootDir>/dev/testing/app/sequencer.cjs',
  testTimeout: 60_000,
};
