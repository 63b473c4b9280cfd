import { createClock } from '../../src/services/clock';

/** The real clock, shifted by the dev value `clockOffsetMs`. */
export function createMovableClock(devState) {
  const realClock = createClock();

  return {
    getNow: () => new Date(Date.now() + (devState.getValue('clockOffsetMs') ?? 0)),
    subscribe(listener) {
      const unsubscribers = [realClock.subscribe(listener), devState.subscribe(listener)];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
