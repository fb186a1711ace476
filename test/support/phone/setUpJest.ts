import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

// Every list is four and a half rows tall.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 450 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 450 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

configure({ asyncUtilTimeout: 10_000 });

// The query cache's five-minute timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (action, delay) => setTimeout(action, delay).unref(),
  setInterval: (action, delay) => setInterval(action, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
