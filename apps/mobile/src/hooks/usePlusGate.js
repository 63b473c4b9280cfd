import { useNavigation } from '@react-navigation/native';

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

  function hasPlus() {
    return selectEntitlements(store.getState()).isPlus;
  }

  return function runWithPlus(callback) {
    if (hasPlus()) return callback?.();

    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      if (hasPlus()) callback?.();
    });
    return navigation.navigate('Paywall', { feature });
  };
}
