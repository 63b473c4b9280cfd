import { createContext, useContext, useDeferredValue, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useEntitlements } from '../hooks/useEntitlements';
import { THEMES } from '../styles';
import { useSettings } from './StoreContext';

const ThemeContext = createContext(null);

/** Provides the theme from Settings. `themeId` and `appearance` override it for a subtree. */
export function ThemeProvider({ themeId, appearance, children }) {
  const settings = useSettings();
  const entitlements = useEntitlements();
  const systemAppearance = useColorScheme();

  const activeThemeId = themeId ?? entitlements.themeId;
  const chosenAppearance = appearance ?? settings.appearance;
  const isDark = (chosenAppearance === 'system' ? systemAppearance : chosenAppearance) === 'dark';

  const theme = useMemo(() => {
    const colors = THEMES[activeThemeId][isDark ? 'dark' : 'light'];
    return { themeId: activeThemeId, isDark, colors };
  }, [activeThemeId, isDark]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{ themeId, isDark, colors }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** While `isInBackground`, a change of theme reaches `children` in a background render. */
export function BackgroundThemeProvider({ isInBackground, children }) {
  const theme = useTheme();
  const deferredTheme = useDeferredValue(theme);
  return <ThemeContext value={isInBackground ? deferredTheme : theme}>{children}</ThemeContext>;
}

/** Returns a hook for the style sheet that `defineStyles(colors)` defines, cached per palette. */
export function createStylesHook(defineStyles) {
  const stylesByPalette = new Map();

  function getStyles(colors) {
    if (!stylesByPalette.has(colors)) {
      stylesByPalette.set(colors, StyleSheet.create(defineStyles(colors)));
    }
    return stylesByPalette.get(colors);
  }

  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
