import { useDeferredValue } from 'react';

/** Mounts `children` in a background render, so content that starts off screen delays no tap. */
export function DeferredContent({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
