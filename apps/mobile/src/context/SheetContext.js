import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { durationsMs } from '../styles';
import { createId } from '../utils/ids';

const SheetStackContext = createContext([]);
const SheetActionsContext = createContext(null);

/** True inside a sheet while its exit animation runs. */
export const SheetClosingContext = createContext(false);

export function SheetProvider({ children }) {
  const [sheets, setSheets] = useState([]);
  const closeCallbacks = useRef(new Set());

  const actions = useMemo(() => {
    function removeAfterAnimation(id) {
      setSheets(stack =>
        stack.map(sheet => (sheet.id === id ? { ...sheet, isClosing: true } : sheet))
      );
      setTimeout(
        () => setSheets(stack => stack.filter(sheet => sheet.id !== id)),
        durationsMs.medium
      );
    }

    function openSheet(Component, props) {
      return new Promise(resolve => {
        const id = createId();

        function closeSheet(result) {
          closeCallbacks.current.delete(closeSheet);
          Keyboard.dismiss();
          removeAfterAnimation(id);
          resolve(result);
        }

        closeCallbacks.current.add(closeSheet);
        Keyboard.dismiss();
        const element = <Component {...props} onClose={closeSheet} />;
        setSheets(stack => [...stack, { id, element, isClosing: false }]);
      });
    }

    function closeAllSheets() {
      closeCallbacks.current.forEach(closeSheet => closeSheet());
    }

    return { openSheet, closeAllSheets };
  }, []);

  return (
    <SheetActionsContext value={actions}>
      <SheetStackContext value={sheets}>{children}</SheetStackContext>
    </SheetActionsContext>
  );
}

/**
 * Returns `{ openSheet, closeAllSheets }`. `openSheet(Component, props)` renders the component with
 * an extra `onClose(result)` prop and resolves with that result: undefined when it is dismissed.
 */
export function useSheets() {
  return useContext(SheetActionsContext);
}

/** Returns the mounted sheets, bottom first. */
export function useSheetStack() {
  return useContext(SheetStackContext);
}
