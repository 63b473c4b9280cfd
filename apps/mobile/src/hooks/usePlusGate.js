import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useStore } from '../context/StoreContext';
import { selectEntitlements } from './useEntitlements';

/**
 * Returns `runWithPlus(callback)` for a screen. It calls `callback` now if Plus is on. Otherwise it
 * opens the Paywall, and calls it on return if Plus has started. `feature` is the key of the
 * benefit that the Paywall lists first: 'coach', 'goals', 'analytics', 'themes' or 'widgets'.
 */
export function usePlusGate(feature) {
  const navigation = useNavigation();
  const store = useStore();
  const removeListener = useRef(null);

  function hasPlus() {
    return selectEntitlements(store.getState()).isPlus;
  }

  return function runWithPlus(callback) {
    if (hasPlus()) return callback?.();

    // A double tap must not register the callback twice.
    removeListener.current?.();
    const stackNavigation = navigation.getParent() ?? navigation;
    removeListener.current = stackNavigation.addListener('state', ({ data }) => {
      if (data.state.routes.some(route => route.name === 'Paywall')) return;
      removeListener.current();
      if (hasPlus()) callback?.();
    });
    return navigation.navigate('Paywall', { feature });
  };
}
