import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../styles';

export const DOUBLE_TAP_INTERVAL_MS = 400;

const DoubleTapContext = createContext(() => {});

/**
 * Covers the row of the last tap with an overlay for `DOUBLE_TAP_INTERVAL_MS`. The second tap of a
 * double tap would otherwise reach the control that the first one put there, such as the next
 * screen's button or a toast's Undo.
 */
export function DoubleTapProvider({ children }) {
  const [tapY, setTapY] = useState();

  useEffect(() => {
    if (tapY === undefined) return undefined;
    const timeoutId = setTimeout(() => setTapY(undefined), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [tapY]);

  return (
    <DoubleTapContext value={setTapY}>
      {children}
      {tapY !== undefined && <View style={[styles.overlay, { top: tapY }]} collapsable={false} />}
    </DoubleTapContext>
  );
}

/** Returns `blockSecondTap(pageY)`. A screen reader's press has no `pageY`, and blocks nothing. */
export function useDoubleTapGuard() {
  return useContext(DoubleTapContext);
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.touchTarget,
    marginTop: -sizes.touchTarget / 2,
  },
});
