import { useCallback } from 'react';

import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { useSheets } from '../context/SheetContext';

export const DISCARD_PROMPT = {
  title: 'Discard what you typed?',
  message: 'It has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns `requestConfirmation(props)`, which opens a `ConfirmSheet` and resolves with a boolean. */
export function useConfirm() {
  const { openSheet } = useSheets();
  return useCallback(async props => Boolean(await openSheet(ConfirmSheet, props)), [openSheet]);
}
