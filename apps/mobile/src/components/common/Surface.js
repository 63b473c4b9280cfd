import { createContext, useContext } from 'react';

import { createStylesHook } from '../../context/ThemeContext';

/** True inside a card or a sheet, where a card-coloured control would be invisible. */
export const IsOnCardContext = createContext(false);

/** Returns the background style that sets a control apart from what is behind it. */
export function useSurfaceStyle() {
  const styles = useStyles();
  return useContext(IsOnCardContext) ? styles.inset : styles.raised;
}

const useStyles = createStylesHook(colors => ({
  raised: { backgroundColor: colors.card, boxShadow: `0 2px 8px ${colors.shadow}` },
  inset: { backgroundColor: colors.inset },
}));
