import { BillingError } from './BillingError';
import { countPeriodDays, PRODUCT_ID } from './product';

// The keys are the cases of StoreKitError, Product.PurchaseError and Product.PurchaseResult.
const ERROR_CODE_BY_CASE = {
  userCancelled: 'cancelled',
  pending: 'pending',
  purchaseNotAllowed: 'refused',
  ineligibleForOffer: 'ineligible',
  networkError: 'unreachable',
  notAvailableInStorefront: 'unavailable',
  productUnavailable: 'unavailable',
};

function createError(caseName, options) {
  const code = ERROR_CODE_BY_CASE[caseName] ?? 'failed';
  return new BillingError(code, `StoreKit reported ${caseName}`, options);
}

function rethrowNativeError(error) {
  throw createError(error.code, { cause: error });
}

function isPlusTransaction(transaction) {
  return transaction.isVerified && transaction.productId === PRODUCT_ID;
}

function getEntitledState(transaction) {
  return transaction.isIntroductoryOffer ? 'trial' : 'active';
}

/** Returns the store adapter (see `createBilling`) over the StoreKit 2 relay `nativeModule`. */
export function createAppStore(nativeModule) {
  // A transaction that fails to finish stays listed, and is finished by the next readState().
  async function finishTransactions() {
    const transactions = await nativeModule.listUnfinishedTransactions();
    await Promise.allSettled(
      transactions.filter(isPlusTransaction).map(({ id }) => nativeModule.finishTransaction(id))
    );
  }

  async function fetchOffer() {
    const product = await nativeModule.getProduct(PRODUCT_ID).catch(rethrowNativeError);
    // isEligibleForIntroOffer can be true for a product that has no introductory offer.
    const hasTrial = product.isEligibleForIntroOffer && product.introductoryOffer?.isFreeTrial;
    return {
      price: product.displayPrice,
      period: product.subscriptionPeriod,
      trialDays: hasTrial ? countPeriodDays(product.introductoryOffer.period) : null,
    };
  }

  async function purchaseOffer() {
    const result = await nativeModule.purchase(PRODUCT_ID).catch(rethrowNativeError);
    if (result.status !== 'success') throw createError(result.status);
    if (!isPlusTransaction(result.transaction)) {
      throw new BillingError('failed', `transaction ${result.transaction.id} is not verified`);
    }
    await finishTransactions();
    return getEntitledState(result.transaction);
  }

  // currentEntitlements includes the grace period, and omits expired and refunded transactions.
  async function readState() {
    const entitlement = (await nativeModule.listCurrentEntitlements()).find(isPlusTransaction);
    await finishTransactions();
    if (entitlement) return getEntitledState(entitlement);

    const transactions = await nativeModule.listAllTransactions();
    return transactions.some(isPlusTransaction) ? 'expired' : 'none';
  }

  // AppStore.sync() asks the user to sign in, so nothing but a restore may call it.
  function syncPurchases() {
    return nativeModule.sync().catch(rethrowNativeError);
  }

  return {
    storeName: 'the App Store',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    fetchOffer,
    purchaseOffer,
    readState,
    syncPurchases,
  };
}
