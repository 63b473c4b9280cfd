import { useEffect, useEffectEvent } from 'react';

/** Calls `callback(value)` once `value` has been the same truthy value for `delayMs`. */
export function useDebouncedEffect(value, delayMs, callback) {
  const handleTimeout = useEffectEvent(callback);

  useEffect(() => {
    if (!value) return undefined;
    const timeoutId = setTimeout(() => handleTimeout(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
}
