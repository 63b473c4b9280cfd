import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useStore } from '../../src/context/StoreContext';
import { TestProviders } from './TestProviders';

const SETTLE_DURATION_MS = 10;
// The store loads, then a query resolves, then the effect's own request does.
const RENDER_PASS_COUNT = 3;

/** Calls `callback`, then runs the promises, timers and renders that follow. Needs fake timers. */
export async function actAndSettle(callback = () => {}) {
  await act(async () => callback());
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
  }
}

/**
 * Mounts the component `Effect` as a launch of the app does, over `services.storage`.
 * Resolves with `{ store, unmount, emitAppState }`.
 */
export async function renderEffect(Effect, services) {
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  function Providers({ children }) {
    return (
      <TestProviders services={services}>
        <Effect />
        {children}
      </TestProviders>
    );
  }

  const { result, unmount } = renderHook(useStore, { wrapper: Providers });
  await actAndSettle();
  return {
    store: result.current,
    unmount,
    emitAppState: state =>
      actAndSettle(() => appStateListeners.forEach(listener => listener(state))),
  };
}
