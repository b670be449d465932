// Libraries with native code, replaced by the mocks that they ship where they have one.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Jest takes its prebuilt copy, whose callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => (props) => props.children);

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('./bottom-sheet'),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

// Nothing has a size here, and FlashList draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(60),
  };
});

// The theme is compiled by Metro, so here every colour is the same.
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (names) => names.map(() => '#808080'),
}));

// The library's own clean-up waits a turn first, in which a screen's timers fire outside `act`.
afterEach(require('@testing-library/react-native/pure').cleanupAsync);
