import { createMoment } from '@dwindle/taper';
import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/StoreContext';

/** Returns `getCurrentMoment()`, which reads the clock and returns `{ at, day, time }`. */
export function useCurrentMoment() {
  const { clock } = useServices();
  const { dayStartHour } = useSettings();
  return useCallback(() => createMoment(clock.getNow(), dayStartHour), [clock, dayStartHour]);
}
