// Each library's own Jest set-up, in place of its native half.
import {jest} from '@jest/globals';
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
  setUpTests,
} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Metro takes the source of these two, where Jest would take a compiled copy.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/src'),
);

setUpTests();
// It warns about the bottom sheet's own code, twenty times for each sheet.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
