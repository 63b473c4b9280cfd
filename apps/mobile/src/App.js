import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayHost } from './components/OverlayHost';
import { SplashGate } from './components/SplashGate';
import { DoubleTapProvider } from './context/DoubleTapContext';
import { ServicesContext } from './context/ServicesContext';
import { SheetProvider } from './context/SheetContext';
import { StoreProvider, useStoreState } from './context/StoreContext';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { TodayProvider } from './context/TodayContext';
import { AppEffects } from './effects/AppEffects';
import { SystemAppearance } from './effects/SystemAppearance';
import { NavigationRoot } from './navigation/NavigationRoot';
import { StackNavigator } from './navigation/StackNavigator';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';

// Retries would multiply a request's timeout, and connectivity comes from the network service.
const REQUEST_OPTIONS = { retry: false, networkMode: 'always' };

function createQueryClient() {
  return new QueryClient({
    defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS },
  });
}

function AppContent() {
  const isReady = useStoreState(state => state.status === 'ready');
  return (
    <NavigationRoot>
      <ToastProvider>
        <SheetProvider>
          <DoubleTapProvider>
            <OverlayHost>{isReady ? <StackNavigator /> : <RecoveryScreen />}</OverlayHost>
          </DoubleTapProvider>
          {isReady && <AppEffects />}
        </SheetProvider>
      </ToastProvider>
    </NavigationRoot>
  );
}

/** `services` is everything outside the app; `createServices` lists them. */
export function App({ services }) {
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <StoreProvider>
          <TodayProvider>
            <ThemeProvider>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <SplashGate>
                  <SystemAppearance />
                  <ErrorBoundary>
                    <AppContent />
                  </ErrorBoundary>
                </SplashGate>
              </SafeAreaProvider>
            </ThemeProvider>
          </TodayProvider>
        </StoreProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
