import { useIsFocused } from '@react-navigation/native';

import { DeferredContent } from '../components/DeferredContent';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { BackgroundStoreProvider } from '../context/StoreContext';
import { BackgroundThemeProvider } from '../context/ThemeContext';

/**
 * Renders a hidden tab at low priority, so it delays no tap and is ready when it is selected.
 * `freezeOnBlur` is not used: with react-native-screens 4.26 it can leave the wrong tab shown.
 */
export function TabLayout({ children }) {
  const isFocused = useIsFocused();

  return (
    <BackgroundStoreProvider isInBackground={!isFocused}>
      <BackgroundThemeProvider isInBackground={!isFocused}>
        {/* An error in a hidden tab must not replace the visible one. */}
        <ErrorBoundary>
          <DeferredContent isUrgent={isFocused}>{children}</DeferredContent>
        </ErrorBoundary>
      </BackgroundThemeProvider>
    </BackgroundStoreProvider>
  );
}
