import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createBilling } from '../../src/services/billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

export { AsyncStorage };

/** Returns the production billing service on `platform`, with `nativeModule` as its relay. */
export function createBillingWith(platform, nativeModule) {
  jest.replaceProperty(Platform, 'OS', platform);
  requireOptionalNativeModule.mockReturnValue(nativeModule);
  return createBilling();
}

/** Returns an error as Expo delivers a native exception. */
export function createNativeError(code) {
  return Object.assign(new Error(`Native call failed with ${code}`), { code });
}
