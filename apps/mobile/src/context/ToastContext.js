import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { useServices } from './ServicesContext';

const TOAST_DURATION_MS = 5000;
// Leaves time to hear the message and to navigate to its buttons.
const SCREEN_READER_DURATION_MS = 20_000;

const CurrentToastContext = createContext(null);
const ToastActionsContext = createContext(null);
const FooterHeightContext = createContext(0);

export function ToastProvider({ children }) {
  const { screenReader } = useServices();
  const [toast, setToast] = useState(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const actions = useMemo(
    () => ({ showToast: setToast, hideToast: () => setToast(null), setFooterHeight }),
    []
  );

  useEffect(() => {
    if (!toast) return undefined;
    screenReader.announceText(toast.message);
    const durationMs = screenReader.isEnabled() ? SCREEN_READER_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(actions.hideToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, actions, screenReader]);

  return (
    <ToastActionsContext value={actions}>
      <FooterHeightContext value={footerHeight}>
        <CurrentToastContext value={toast}>{children}</CurrentToastContext>
      </FooterHeightContext>
    </ToastActionsContext>
  );
}

/**
 * Returns `{ showToast, hideToast, setFooterHeight }`. A toast replaces the previous one and has
 * the shape `{ message, isError?, onUndo?, action?: { label, onPress } }`.
 */
export function useToast() {
  return useContext(ToastActionsContext);
}

/** Returns the visible toast, or null. */
export function useCurrentToast() {
  return useContext(CurrentToastContext);
}

/** Returns the distance from the bottom inset to the top of the focused screen's footer, or 0. */
export function useFooterHeight() {
  return useContext(FooterHeightContext);
}
