require('react-native-gesture-handler/jestSetup');
const { factoryReset } = require('./device');
const { kill, NOW } = require('./phone');

jest.mock('@react-native-async-storage/async-storage', () => require('./standIns/asyncStorage'));
jest.mock('@react-native-community/netinfo', () => require('./standIns/netInfo'));
jest.mock('expo-av', () => require('./standIns/av'));
jest.mock('expo-haptics', () => require('./standIns/haptics'));
jest.mock('expo-location', () => require('./standIns/location'));
jest.mock('expo-notifications', () => require('./standIns/notifications'));
jest.mock('expo-task-manager', () => require('./standIns/taskManager'));
jest.mock('react-native-maps', () => require('./standIns/maps'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo', () => ({
  registerRootComponent: (App) => Object.assign(globalThis.device.process, { App }),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasAndroidMapsKey: globalThis.device.hasMapsKey } },
}));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
// gesture-handler's test helpers load this mid-test, when it is too late for it to add hooks.
jest.mock('@testing-library/react-native', () => require('@testing-library/react-native/pure'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(1600),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(72),
  };
});

beforeEach(() => {
  factoryReset();
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'error');
});

afterEach(async () => {
  await kill();
  const errors = console.error.mock.calls;
  console.error.mockRestore();
  expect(errors).toEqual([]);
});
