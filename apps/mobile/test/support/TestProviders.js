import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { createHapticsStandIn, createScreenReaderStandIn } from '../../dev/standIns/device';
import { ServicesContext } from '../../src/context/ServicesContext';
import { SheetProvider } from '../../src/context/SheetContext';
import { StoreProvider, useStoreState } from '../../src/context/StoreContext';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { ToastProvider } from '../../src/context/ToastContext';
import { TodayProvider } from '../../src/context/TodayContext';
import { createClock } from '../../src/services/clock';
import { UK_LOCALE } from './locale';
import { createMemoryStorage } from './memoryStorage';

function createDefaultServices() {
  return {
    clock: createClock(),
    haptics: createHapticsStandIn(),
    locale: UK_LOCALE,
    screenReader: createScreenReaderStandIn(),
    storage: createMemoryStorage(),
  };
}

function StoreGate({ children }) {
  return useStoreState(state => state.status === 'ready') ? children : null;
}

/** Renders `children` once the store has loaded. `services` override the default stand-ins. */
export function TestProviders({ services, navigationState, children }) {
  const [allServices] = useState(() => ({ ...createDefaultServices(), ...services }));
  const [queryClient] = useState(() => new QueryClient());

  return (
    <ServicesContext value={allServices}>
      <QueryClientProvider client={queryClient}>
        <StoreProvider>
          <TodayProvider>
            <ThemeProvider>
              <StoreGate>
                <NavigationContainer initialState={navigationState}>
                  <ToastProvider>
                    <SheetProvider>{children}</SheetProvider>
                  </ToastProvider>
                </NavigationContainer>
              </StoreGate>
            </ThemeProvider>
          </TodayProvider>
        </StoreProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
