import { AppState } from 'react-native';

/**
 * The clock interface:
 * - `getNow()` returns the current Date;
 * - `subscribe(listener)` reports that the time may have jumped, and returns `unsubscribe`.
 */
export function createClock() {
  return {
    getNow: () => new Date(),
    subscribe(listener) {
      // Timers are suspended in the background.
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
