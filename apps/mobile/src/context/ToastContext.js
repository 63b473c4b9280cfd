import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 5000;

const CurrentToastContext = createContext(null);
const ToastActionsContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(actions.hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, actions]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

/**
 * Returns `{ showToast, hideToast }`. A toast replaces the previous one and has the shape
 * `{ message, isError?, onUndo?, action?: { label, onPress } }`.
 */
export function useToast() {
  return useContext(ToastActionsContext);
}

/** Returns the visible toast, or null. */
export function useCurrentToast() {
  return useContext(CurrentToastContext);
}
