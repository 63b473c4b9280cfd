import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../context/ThemeContext';

export function NavigationRoot({ children }) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.backdrop[1] },
    }),
    [colors, isDark]
  );

  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
