import { useState } from 'react';

import { useCanInterrupt } from './useCanInterrupt';
import { useDebouncedEffect } from './useDebouncedEffect';

/** Calls `showSheet()` once for each truthy `subject`, after `useCanInterrupt` holds for `delayMs`. */
export function useUnpromptedSheet(subject, delayMs, showSheet) {
  const canInterrupt = useCanInterrupt();
  // Prevents the sheet from reopening in a loop when the write that marks it as shown fails.
  const [shownSubject, setShownSubject] = useState(null);
  const dueSubject = canInterrupt && subject !== shownSubject ? subject : null;

  useDebouncedEffect(dueSubject, delayMs, () => {
    setShownSubject(subject);
    showSheet();
  });
}
