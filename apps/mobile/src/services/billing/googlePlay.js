import { millisecondsInDay } from 'date-fns/constants';

import { BillingError } from './BillingError';
import { selectOffer } from './googlePlayOffers';
import { PRODUCT_ID } from './product';

// Play lists no expired purchase, and a purchase does not name its offer, so both facts are stored.
const HAS_SUBSCRIBED_KEY = 'dwindle:googlePlay:hasSubscribed';
const TRIAL_DAYS_KEY = 'dwindle:googlePlay:trialDays';

// The keys are the names of BillingResponseCode and OnPurchasesUpdatedSubResponseCode constants.
const ERROR_CODE_BY_RESPONSE = {
  USER_CANCELED: 'cancelled',
  PAYMENT_DECLINED_DUE_TO_INSUFFICIENT_FUNDS: 'refused',
  USER_INELIGIBLE: 'ineligible',
  NETWORK_ERROR: 'unreachable',
  SERVICE_DISCONNECTED: 'unreachable',
  SERVICE_UNAVAILABLE: 'unreachable',
  BILLING_UNAVAILABLE: 'unavailable',
  FEATURE_NOT_SUPPORTED: 'unavailable',
  ITEM_UNAVAILABLE: 'unavailable',
};

// In a purchase flow, BILLING_UNAVAILABLE means that Play could not charge the account.
const PURCHASE_ERROR_CODE_BY_RESPONSE = {
  ...ERROR_CODE_BY_RESPONSE,
  BILLING_UNAVAILABLE: 'refused',
};

function rethrowNativeError(error, codeByResponse = ERROR_CODE_BY_RESPONSE) {
  const code = codeByResponse[error.code] ?? 'failed';
  throw new BillingError(code, `Play Billing reported ${error.code}`, { cause: error });
}

function findPurchase(purchases, purchaseState) {
  return purchases.find(
    purchase => purchase.purchaseState === purchaseState && purchase.productIds.includes(PRODUCT_ID)
  );
}

/** Returns the store adapter (see `createBilling`) over the Play Billing relay `nativeModule`. */
export function createGooglePlay(nativeModule, storage) {
  // The stored values never decide what is unlocked, so a storage error must not fail a request.
  function readValue(key) {
    return storage
      .getItem(key)
      .then(JSON.parse)
      .catch(() => null);
  }

  function writeValue(key, value) {
    return storage.setItem(key, JSON.stringify(value)).catch(() => {});
  }

  /** Acknowledges a completed purchase, and returns its state: 'trial' or 'active'. */
  async function processPurchase({ purchaseToken, purchaseTimeMs, isAcknowledged }) {
    // Play refunds a purchase that stays unacknowledged for 3 days. The next readState() retries.
    if (!isAcknowledged) await nativeModule.acknowledgePurchase(purchaseToken).catch(() => {});
    await writeValue(HAS_SUBSCRIBED_KEY, true);

    const trialDays = await readValue(TRIAL_DAYS_KEY);
    if (trialDays === null) return 'active';
    return Date.now() < purchaseTimeMs + trialDays * millisecondsInDay ? 'trial' : 'active';
  }

  function listPurchases() {
    return nativeModule.listPurchases().catch(rethrowNativeError);
  }

  async function launchPurchase(offerToken) {
    try {
      return await nativeModule.purchase(PRODUCT_ID, offerToken);
    } catch (error) {
      if (error.code === 'ITEM_ALREADY_OWNED') return listPurchases();
      return rethrowNativeError(error, PURCHASE_ERROR_CODE_BY_RESPONSE);
    }
  }

  async function fetchOffer() {
    return selectOffer(await nativeModule.listOffers(PRODUCT_ID).catch(rethrowNativeError));
  }

  async function purchaseOffer({ offerToken, trialDays }) {
    // Stored before the flow starts, because the purchase may complete after the app has closed.
    await writeValue(TRIAL_DAYS_KEY, trialDays);
    const purchases = await launchPurchase(offerToken);

    const purchase = findPurchase(purchases, 'PURCHASED');
    if (purchase) return processPurchase(purchase);
    const code = findPurchase(purchases, 'PENDING') ? 'pending' : 'failed';
    throw new BillingError(code, 'the flow returned no purchase with purchaseState PURCHASED');
  }

  async function readState() {
    const purchase = findPurchase(await listPurchases(), 'PURCHASED');
    if (purchase) return processPurchase(purchase);
    return (await readValue(HAS_SUBSCRIBED_KEY)) ? 'expired' : 'none';
  }

  return {
    storeName: 'Google Play',
    manageUrl: `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=${nativeModule.packageName}`,
    fetchOffer,
    purchaseOffer,
    readState,
    // Play has no separate restore call: readState() already lists the account's purchases.
    async syncPurchases() {},
  };
}
