import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../styles';

/** Returns a shared value that eases to `target`. With reduced motion it jumps. */
export function useEasedValue(target, { from = target, durationMs = durationsMs.slow } = {}) {
  const value = useSharedValue(from);

  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [value, target, durationMs]);

  return value;
}
