import memoizeOne from 'memoize-one';

import { useStoreState } from '../context/StoreContext';
import { getEntitlements } from '../utils/entitlements';

const getEntitlementsOnce = memoizeOne((subscriptionState, theme, goals) =>
  getEntitlements({ subscriptionState, theme, goals })
);

export function selectEntitlements({ deviceValues, records }) {
  const subscriptionState = deviceValues.subscription?.state ?? 'none';
  return getEntitlementsOnce(subscriptionState, records.settings.theme, records.goals);
}

/** Caches the state that billing reported, for launches without a connection. */
export function cacheSubscriptionState(store, state) {
  if (state === selectEntitlements(store.getState()).subscriptionState) return;
  store.setDeviceValue('subscription', { state });
}

/** Returns the result of `getEntitlements` for the last known subscription state. */
export function useEntitlements() {
  return useStoreState(selectEntitlements);
}
