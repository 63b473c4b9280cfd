import { StyleSheet, View } from 'react-native';

import { SheetClosingContext, useSheetStack } from '../context/SheetContext';
import { useCurrentToast } from '../context/ToastContext';
import { Toast } from './Toast';

/**
 * Draws the sheets and the toast above `children`. They are ordinary views, not native modals:
 * iOS presents one modal at a time, and would draw it over the toast.
 */
export function OverlayHost({ children }) {
  const sheets = useSheetStack();
  const toast = useCurrentToast();
  const topSheet = sheets.findLast(sheet => !sheet.isClosing);

  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={Boolean(topSheet)} collapsable={false}>
        {children}
      </View>
      {sheets.map(({ id, Component, props, closeSheet, isClosing }) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          aria-hidden={id !== topSheet?.id}
          collapsable={false}
        >
          <SheetClosingContext value={isClosing}>
            <Component {...props} onClose={closeSheet} />
          </SheetClosingContext>
          {/* Absorbs the second tap of a double tap on the button that closed the sheet. */}
          {isClosing && <View style={StyleSheet.absoluteFill} collapsable={false} />}
        </View>
      ))}
      {toast && <Toast toast={toast} isAtTop={Boolean(topSheet)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
