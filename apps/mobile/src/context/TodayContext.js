import { addDays, createMoment, getDayStart } from '@dwindle/taper';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';
import { useSettings } from './StoreContext';

// Timers do not follow a change of the system clock or time zone, so the day is also polled.
const MAX_TIMEOUT_MS = 60_000;

const TodayContext = createContext(null);

function getCurrentDay(clock, dayStartHour) {
  return createMoment(clock.getNow(), dayStartHour).day;
}

function subscribeToDayChanges(clock, dayStartHour, listener) {
  let timeoutId;

  function checkDay() {
    listener();
    const tomorrow = addDays(getCurrentDay(clock, dayStartHour), 1);
    const remainingMs = getDayStart(tomorrow, dayStartHour) - clock.getNow();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(checkDay, Math.min(remainingMs, MAX_TIMEOUT_MS));
  }

  checkDay();
  const unsubscribe = clock.subscribe(checkDay);
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}

export function TodayProvider({ children }) {
  const { clock } = useServices();
  const { dayStartHour } = useSettings();
  const subscribe = useCallback(
    listener => subscribeToDayChanges(clock, dayStartHour, listener),
    [clock, dayStartHour]
  );
  const today = useSyncExternalStore(subscribe, () => getCurrentDay(clock, dayStartHour));

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the user's current day as 'YYYY-MM-DD', and re-renders when it ends. */
export function useToday() {
  return useContext(TodayContext);
}
