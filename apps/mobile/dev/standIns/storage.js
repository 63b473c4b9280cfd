import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { parseRecordKeys } from '../../src/storage/keys';

const FAULT_BY_METHOD = {
  getAllKeys: 'reads',
  getItem: 'reads',
  multiGet: 'reads',
  multiRemove: 'writes',
  multiSet: 'writes',
  removeItem: 'writes',
  setItem: 'writes',
};

/** Returns AsyncStorage, failing while the dev value `storageFault` is 'reads' or 'writes'. */
export function createFallibleStorage(devState) {
  async function callMethod(method, args) {
    const fault = devState.getValue('storageFault');
    if (fault === FAULT_BY_METHOD[method]) {
      throw new Error(`${method} failed because storageFault is '${fault}'`);
    }
    const result = await AsyncStorage[method](...args);
    // A phone answers in a later task, whereas localStorage is synchronous.
    if (Platform.OS === 'web') await new Promise(resolve => setTimeout(resolve, 0));
    return result;
  }

  return Object.fromEntries(
    Object.keys(FAULT_BY_METHOD).map(method => [method, (...args) => callMethod(method, args)])
  );
}

/** Truncates the oldest month of events, or the profile if there are no events. */
export async function corruptRecordKey() {
  const [entry] = parseRecordKeys([...(await AsyncStorage.getAllKeys())].sort());
  if (!entry) return;
  const text = await AsyncStorage.getItem(entry.key);
  await AsyncStorage.setItem(entry.key, text.slice(0, Math.floor(text.length / 2)));
}
