/* eslint-disable @typescript-eslint/no-require-imports -- A jest.mock factory cannot use imports. */
// Replaces libraries that need native code or layout. The app's own modules are never mocked.
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

import './setupNode';

configure({ asyncUtilTimeout: 15_000 });

// Runs before the library's own cleanup, which first yields to the event loop. Effects that the
// test's last `findBy` left pending would then update state outside act().
afterEach(cleanupAsync);

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// React reads this clock for every fiber, and the preset's mock function records each call.
performance.now = Date.now;

jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  // The mock omits the first, and its animated ref cannot be called as the real one can.
  useComposedEventHandler: () => () => undefined,
  useAnimatedRef: jest.requireActual('react-native-reanimated').useAnimatedRef,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// FlashList renders every row unless it can measure its viewport and its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2400 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 56 }),
  };
});

// With Node's global Buffer present, this library assumes that Expo's UTF-8-only TextDecoder is
// Node's. Loading it without Buffer selects the JavaScript decoders that a phone uses.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;
