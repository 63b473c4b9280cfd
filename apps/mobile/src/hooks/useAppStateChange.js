import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app enters `targetState`: 'active' or 'background'. */
export function useAppStateChange(targetState, callback) {
  const handleChange = useEffectEvent(state => {
    if (state === targetState) callback();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => handleChange(state));
    return () => subscription.remove();
  }, []);
}
