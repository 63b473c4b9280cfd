import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { createEmptyRecords, createStore } from '../storage';
import { useServices } from './ServicesContext';

const DEFAULT_SETTINGS = createEmptyRecords().settings;

const StoreContext = createContext(null);

export function StoreProvider({ children }) {
  const { storage } = useServices();
  const [store] = useState(() => createStore(storage));

  useEffect(() => {
    store.load();
  }, [store]);

  return <StoreContext value={store}>{children}</StoreContext>;
}

export function useStore() {
  return useContext(StoreContext);
}

/** Re-renders when the result of `selector` changes, so it must not create a new object. */
export function useStoreState(selector) {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}

/** Returns one field of the records, such as 'plan' or 'drinkLogs'. */
export function useRecords(fieldName) {
  return useStoreState(state => state.records[fieldName]);
}

/** Returns the stored settings, or the defaults while the store is loading or has failed. */
export function useSettings() {
  return useStoreState(state => state.records?.settings ?? DEFAULT_SETTINGS);
}

/** Returns a value stored with `store.setDeviceValue(name, value)`, or null. */
export function useDeviceValue(name) {
  return useStoreState(state => state.deviceValues[name] ?? null);
}
