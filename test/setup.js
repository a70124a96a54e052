/* global jest */
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// expo-router/testing-library installs react-native-reanimated/mock, whose makeMutable() has no get().
// @gorhom/bottom-sheet requires get(), so the mock path returns the real library.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Jest resolves the CommonJS build, whose gesture callbacks are not worklets. Metro resolves this source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// The sheet's scroll view needs a native view handle, which the test renderer does not have.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: require('react-native').ScrollView,
}));
// The android preset has no RNCDatePicker native module, so the import throws.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
