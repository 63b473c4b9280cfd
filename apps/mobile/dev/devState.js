import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'dev:state';

/** Loads the named JSON values that control the stand-ins. They survive a reload. */
export async function loadDevState() {
  let values = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? {};
  const listeners = new Set();

  return {
    getValue: name => values[name],
    setValue(name, value) {
      values = { ...values, [name]: value };
      listeners.forEach(listener => listener(name));
      return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(values));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns `[value, setValue]` for one dev value. */
export function useDevValue(devState, name, defaultValue) {
  const value = useSyncExternalStore(devState.subscribe, () => devState.getValue(name));
  return [value ?? defaultValue, nextValue => devState.setValue(name, nextValue)];
}
