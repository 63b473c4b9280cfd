import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';

/** Returns `playHaptic(kind)`, where kind is 'tap', 'pulse' or 'success'. It obeys Settings. */
export function useHaptics() {
  const { haptics } = useServices();
  const store = useStore();

  return useCallback(
    kind => {
      if (store.getState().records?.settings.haptics) haptics.playFeedback(kind);
    },
    [haptics, store]
  );
}
