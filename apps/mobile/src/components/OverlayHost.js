import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetClosingContext, useSheetStack } from '../context/SheetContext';
import { useCurrentToast } from '../context/ToastContext';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { durationsMs } from '../styles';
import { Toast } from './Toast';

function SheetLayer({ sheet, isOnTop }) {
  const { element, isClosing } = sheet;
  const [isOpening, setIsOpening] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpening(false), durationsMs.slow);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden={!isOnTop} collapsable={false}>
      <SheetClosingContext value={isClosing}>{element}</SheetClosingContext>
      {/* Absorbs the second tap of a double tap on the button that opened or closed the sheet. */}
      {(isOpening || isClosing) && <View style={StyleSheet.absoluteFill} collapsable={false} />}
    </View>
  );
}

/**
 * Draws the sheets and the toast above `children`. They are ordinary views, not native modals:
 * iOS presents one modal at a time, and would draw it over the toast.
 */
export function OverlayHost({ children }) {
  const sheets = useSheetStack();
  const toast = useCurrentToast();
  const isKeyboardVisible = useIsKeyboardVisible();
  const topSheet = sheets.findLast(sheet => !sheet.isClosing);

  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={Boolean(topSheet)} collapsable={false}>
        {children}
      </View>
      {sheets.map(sheet => (
        <SheetLayer key={sheet.id} sheet={sheet} isOnTop={sheet === topSheet} />
      ))}
      {toast && <Toast toast={toast} isAtTop={Boolean(topSheet) || isKeyboardVisible} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
