import { useCallback, useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { cacheSubscriptionState } from '../hooks/useEntitlements';
import { useIsOnline } from '../hooks/useIsOnline';

/** Reads the subscription state from billing. If that fails, the cached state is kept. */
async function refreshSubscription({ billing, network }, store) {
  const cachedValue = store.getState().deviceValues.subscription;
  const state = await billing.state().catch(() => null);

  const isSuperseded = store.getState().deviceValues.subscription !== cachedValue;
  // Offline, both stores answer from a cache that may lack the latest renewal.
  if (state === null || isSuperseded || !network.isOnline()) return;
  cacheSubscriptionState(store, state);
}

/** Refreshes the subscription at launch, on return, on reconnection and on a billing event. */
export function SubscriptionSync() {
  const services = useServices();
  const store = useStore();
  const isOnline = useIsOnline();
  const refreshState = useCallback(() => refreshSubscription(services, store), [services, store]);

  useEffect(() => {
    if (isOnline) refreshState();
  }, [isOnline, refreshState]);
  useEffect(() => services.billing.addChangeListener(refreshState), [services, refreshState]);
  useAppStateChange('active', refreshState);

  return null;
}
