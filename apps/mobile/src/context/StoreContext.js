import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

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

/** Withholds the store's notifications from `children` while `isPaused`, and notifies on resuming. */
export function PausableStoreProvider({ isPaused, children }) {
  const store = useStore();
  const [listeners] = useState(() => new Set());

  const pausableStore = useMemo(() => {
    function subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
    return { ...store, subscribe };
  }, [store, listeners]);

  // A layout effect, so that no frame shows the outdated state.
  useLayoutEffect(() => {
    if (isPaused) return undefined;
    const notifyListeners = () => listeners.forEach(listener => listener());
    notifyListeners();
    return store.subscribe(notifyListeners);
  }, [isPaused, store, listeners]);

  return <StoreContext value={pausableStore}>{children}</StoreContext>;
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
