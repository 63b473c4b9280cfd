import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '../../src/context/ServicesContext';
import { StoreProvider, useStore, useStoreState } from '../../src/context/StoreContext';
import { TodayProvider } from '../../src/context/TodayContext';
import { createClock } from '../../src/services/clock';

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
 * Resolves with `{ store, unmount, returnToApp }`.
 */
export async function renderEffect(Effect, services) {
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const allServices = { clock: createClock(), ...services };
  const queryClient = new QueryClient();

  function ReadyEffect() {
    return useStoreState(state => state.status === 'ready') && <Effect />;
  }

  function Providers({ children }) {
    return (
      <ServicesContext value={allServices}>
        <QueryClientProvider client={queryClient}>
          <StoreProvider>
            <TodayProvider>
              <ReadyEffect />
              {children}
            </TodayProvider>
          </StoreProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  const { result, unmount } = renderHook(useStore, { wrapper: Providers });
  await actAndSettle();
  return {
    store: result.current,
    unmount,
    returnToApp: () =>
      actAndSettle(() => appStateListeners.forEach(listener => listener('active'))),
  };
}
