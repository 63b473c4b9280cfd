import { useCallback } from 'react';

import { useStore } from '../context/StoreContext';
import { useToast } from '../context/ToastContext';

export const WRITE_FAILED_TOAST = {
  message: 'That was not saved. Free up some storage and try again.',
  isError: true,
};

/**
 * Returns `commit(action, input)`. The change is visible synchronously. The promise resolves with
 * true once it is stored, or with false after it has been rolled back and the error shown.
 */
export function useCommit() {
  const store = useStore();
  const { showToast } = useToast();

  return useCallback(
    async (action, input) => {
      try {
        await store.commit(records => action(records, input));
        return true;
      } catch {
        showToast(WRITE_FAILED_TOAST);
        return false;
      }
    },
    [store, showToast]
  );
}
