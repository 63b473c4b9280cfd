import { startTransition, useEffect, useState } from 'react';

/**
 * Mounts `children` in a transition, so content that starts off screen delays no tap.
 * `isUrgent` mounts them at once.
 */
export function DeferredContent({ isUrgent = false, children }) {
  const [isMounted, setIsMounted] = useState(isUrgent);

  useEffect(() => {
    startTransition(() => setIsMounted(true));
  }, []);

  return isMounted || isUrgent ? children : null;
}
