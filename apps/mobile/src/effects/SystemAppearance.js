import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '../context/ThemeContext';

/** Matches the status bar and the native root view to the theme. */
export function SystemAppearance() {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    setBackgroundColorAsync(colors.backdrop[1]);
  }, [colors]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
