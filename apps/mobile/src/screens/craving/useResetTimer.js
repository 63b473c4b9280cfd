import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getElapsedSeconds, RESET_DURATION_S } from '../../utils/breathing';

const POLL_INTERVAL_MS = 100;

/**
 * Times the reset from mount by polling the clock, so delayed timers do not extend it.
 * `elapsedS` is the rendered value; `readElapsedSeconds()` reads the clock.
 */
export function useResetTimer() {
  const { clock } = useServices();
  const [startMs, setStartMs] = useState(() => clock.getNow().getTime());
  const [elapsedS, setElapsedS] = useState(0);
  const isRunning = elapsedS < RESET_DURATION_S;

  const readElapsedSeconds = useCallback(
    () => getElapsedSeconds(startMs, clock.getNow().getTime()),
    [clock, startMs]
  );

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setElapsedS(readElapsedSeconds()), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning, readElapsedSeconds]);

  function restartTimer() {
    setStartMs(clock.getNow().getTime());
    setElapsedS(0);
  }

  return { elapsedS, isRunning, readElapsedSeconds, restartTimer };
}
