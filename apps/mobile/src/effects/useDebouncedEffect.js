import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

/** Calls `callback()` once `value` has been the same truthy value for `delayMs`. */
export function useDebouncedEffect(value, delayMs, callback) {
  const debouncedCallback = useDebouncedCallback(callback, delayMs);

  useEffect(() => {
    if (value) debouncedCallback();
    return debouncedCallback.cancel;
  }, [value, debouncedCallback]);
}
