import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createAppStore } from './appStore';
import { BillingError } from './BillingError';
import { createGooglePlay } from './googlePlay';

const QUERY_TIMEOUT_MS = 15_000;

async function rejectAsUnavailable() {
  throw new BillingError('unavailable', 'native module StoreBilling is not linked');
}

const UNAVAILABLE_STORE = {
  storeName: 'your app store',
  manageUrl: null,
  fetchOffer: rejectAsUnavailable,
  purchaseOffer: rejectAsUnavailable,
  readState: rejectAsUnavailable,
  syncPurchases: rejectAsUnavailable,
};

function createStoreAdapter(nativeModule) {
  if (!nativeModule) return UNAVAILABLE_STORE;
  if (Platform.OS === 'ios') return createAppStore(nativeModule);
  return createGooglePlay(nativeModule, AsyncStorage);
}

// For queries only: a purchase or a sign-in waits for the user.
function addTimeout(query) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new BillingError('unreachable', `no response in ${QUERY_TIMEOUT_MS} ms`)),
      QUERY_TIMEOUT_MS
    );
    query.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

/**
 * The billing interface. A state is 'none', 'trial', 'active' or 'expired', and a failed call
 * rejects with a BillingError.
 * - `getOffer()` resolves with `{ price, period: { unit, count }, trialDays }`, where `price` is
 *   the store's localized text and `trialDays` is null if this account gets no trial;
 * - `purchase()` buys that offer, and resolves with the new state;
 * - `startTrial()` does the same, but rejects instead of charging an account that gets no trial;
 * - `restore()` and `state()` resolve with the current state; only `restore()` may show a dialog;
 * - `addChangeListener(listener)` reports changes made outside the app, and returns `unsubscribe`;
 * - `storeName` is for use in sentences, and `manageUrl` (or null) is where to cancel.
 */
export function createBilling() {
  const nativeModule = requireOptionalNativeModule('StoreBilling');
  const adapter = createStoreAdapter(nativeModule);

  function getOffer() {
    return addTimeout(adapter.fetchOffer());
  }

  function getState() {
    return addTimeout(adapter.readState());
  }

  async function purchase() {
    return adapter.purchaseOffer(await getOffer());
  }

  async function startTrial() {
    const offer = await getOffer();
    if (offer.trialDays === null) throw new BillingError('ineligible', 'trialDays is null');
    return adapter.purchaseOffer(offer);
  }

  async function restore() {
    await adapter.syncPurchases();
    return getState();
  }

  function addChangeListener(listener) {
    const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
    return () => subscription?.remove();
  }

  return {
    storeName: adapter.storeName,
    manageUrl: adapter.manageUrl,
    getOffer,
    startTrial,
    purchase,
    restore,
    state: getState,
    addChangeListener,
  };
}
