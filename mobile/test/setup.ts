import { setUpTests } from 'react-native-reanimated';

import { DEFAULT_PREVIEW_CONTROLS, setPreviewControls } from '../dev/previewControls';

// React and Reanimated capture a stack trace for each element and worklet. Jest's limit is 100.
Error.stackTraceLimit = 10;

setUpTests();

beforeEach(() => setPreviewControls(DEFAULT_PREVIEW_CONTROLS));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// FlashList renders no rows until it has measured itself, and Jest has no layout engine. This is
// the mock of the package's own jestSetup.js, which cannot be used: it needs a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mockBottomSheet').mockBottomSheet);

// The preset's mock returns no UUID and an all-zero digest.
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digest: async (algorithm: string, data: Uint8Array) =>
      createHash(algorithm).update(data).digest(),
  };
});
