// Jest has no layout engine and no keyboard. Everything else in the UI is the real library.

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// FlashList sees a viewport of 900 dp and rows of 100 dp. Its own `jestSetup` file is not usable,
// because it replaces `FlashList` with an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// expo-router's testing library replaces Reanimated with this module, on which the bottom sheet
// does not run.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The test renderer assigns no native view tags, and the bottom sheet warns without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
