import {
  createContext,
  startTransition,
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
const BackgroundRecordsContext = createContext(null);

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

/**
 * While `isInBackground`, a change of the records renders `children` in a transition, which a tap can
 * interrupt. A notification from the store would render them synchronously. A change of only a
 * device value, such as the catalog cache, can wait until they return to the foreground.
 */
export function BackgroundStoreProvider({ isInBackground, children }) {
  const store = useStore();
  const [listeners] = useState(() => new Set());
  const [backgroundRecords, setBackgroundRecords] = useState(null);

  const childStore = useMemo(() => {
    function subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
    return { ...store, subscribe };
  }, [store, listeners]);

  // A layout effect, so that no frame shows the outdated state.
  useLayoutEffect(() => {
    if (isInBackground) {
      return store.subscribe(() => {
        startTransition(() => setBackgroundRecords(store.getState().records));
      });
    }
    const notifyListeners = () => listeners.forEach(listener => listener());
    notifyListeners();
    return store.subscribe(notifyListeners);
  }, [isInBackground, store, listeners]);

  return (
    <StoreContext value={childStore}>
      <BackgroundRecordsContext value={backgroundRecords}>{children}</BackgroundRecordsContext>
    </StoreContext>
  );
}

/** Re-renders when the result of `selector` changes, so it must not create a new object. */
export function useStoreState(selector) {
  const store = useStore();
  // In the background this context triggers the render, in place of the subscription.
  useContext(BackgroundRecordsContext);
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
