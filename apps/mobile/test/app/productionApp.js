import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLastNotificationResponse } from 'expo-notifications';
import { DeviceEventEmitter, Platform } from 'react-native';

import { storeSample } from '../../dev/samples/storeSample';
import '../../src/index';
import { createClock } from '../../src/services/clock';
import { loadStore } from '../support/store';

// The real adapters run; only the native modules beneath them are mocks.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-notifications', () => {
  // jest-expo has no mocks of the Android-only modules.
  Object.assign(globalThis.expo.modules, {
    ExpoNotificationChannelManager: { getNotificationChannelAsync: async () => null },
    ExpoNotificationChannelGroupManager: {},
  });
  return {
    ...jest.requireActual('expo-notifications'),
    __esModule: true,
    getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
    getLastNotificationResponse: jest.fn(() => null),
  };
});
jest.mock('@react-native-community/datetimepicker', () => {
  Object.assign(require('react-native').NativeModules, {
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  });
  return jest.requireActual('@react-native-community/datetimepicker');
});
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [{ status: 'granted', granted: true }, jest.fn(), jest.fn()],
}));

// Longer than a sheet's animation and a button's double-tap interval.
const SETTLE_DURATION_MS = 450;

const [[Root]] = registerRootComponent.mock.calls;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-06T12:00:00Z') });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await AsyncStorage.clear();
});

afterEach(() => {
  const [loggedArguments] = [...console.error.mock.calls, ...console.warn.mock.calls];
  if (loggedArguments) throw new Error(`Unexpected console output: ${format(...loggedArguments)}`);
});

/** The test renderer, like a browser, accepts a string in any view. A phone does not. */
function assertStringsAreInText(node, parentType) {
  if (typeof node === 'string' && parentType !== 'Text') {
    throw new Error(`The string '${node}' is a child of ${parentType}, not of Text.`);
  }
  node.children?.forEach(child => assertStringsAreInText(child, node.type));
}

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  assertStringsAreInText(screen.toJSON());
}

/** Mounts the production root. `sample`, if given, is the options of `createSampleRecords`. */
export async function launchApp(sample) {
  if (sample) await storeSample({ storage: AsyncStorage, clock: createClock() }, sample);
  render(<Root />);
  await advanceTime();
}

/** Caches an active subscription, which stays in force because the billing module is absent. */
export async function storeSubscription() {
  const store = await loadStore(AsyncStorage);
  await store.setDeviceValue('subscription', { state: 'active' });
}

export function failNextStorageRead() {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Simulated read error'));
}

export function openTab(name) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function pressControl(name, role = 'button') {
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
  await advanceTime();
}

/** Emits an event of a core native module, such as 'hardwareBackPress' or 'keyboardDidShow'. */
export async function emitNativeEvent(eventName, payload) {
  await act(async () => DeviceEventEmitter.emit(eventName, payload));
  await advanceTime();
}

/** Makes the next launch the result of a tap on a notification that links to `url`. */
export function setLaunchNotification(url) {
  const notification = { request: { content: { data: { url } } } };
  getLastNotificationResponse.mockReturnValueOnce({ notification });
}
