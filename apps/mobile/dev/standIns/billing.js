import { BillingError } from '../../src/services/billing/BillingError';

const TRIAL_DAYS = 3;

/**
 * A store controlled by dev values:
 * - `subscriptionState`: what it reports, 'none' by default;
 * - `purchaseErrorCode`: the BillingError code with which a purchase is rejected;
 * - `storeErrorCode`: the code with which every call is rejected ('unreachable' if `isOffline`);
 * - `isTrialUsed`: the account gets no trial;
 * - `restorableState`: a subscription that only `restore()` finds.
 */
export function createBillingStandIn(devState) {
  function throwConfiguredError(name) {
    const code = devState.getValue(name);
    if (code) throw new BillingError(code, `dev value ${name} is set`);
  }

  async function getState() {
    throwConfiguredError('storeErrorCode');
    if (devState.getValue('isOffline')) {
      throw new BillingError('unreachable', 'dev value isOffline is set');
    }
    return devState.getValue('subscriptionState') ?? 'none';
  }

  async function setState(state) {
    await devState.setValue('subscriptionState', state);
    return state;
  }

  async function getOffer() {
    const isEligible = (await getState()) === 'none' && !devState.getValue('isTrialUsed');
    return {
      price: '£2.99',
      period: { unit: 'month', count: 1 },
      trialDays: isEligible ? TRIAL_DAYS : null,
    };
  }

  async function purchase() {
    const { trialDays } = await getOffer();
    throwConfiguredError('purchaseErrorCode');
    return setState(trialDays === null ? 'active' : 'trial');
  }

  async function startTrial() {
    const { trialDays } = await getOffer();
    if (trialDays === null) throw new BillingError('ineligible', 'the offer has no trial');
    return purchase();
  }

  async function restore() {
    const state = await getState();
    return setState(devState.getValue('restorableState') ?? state);
  }

  return {
    storeName: 'the App Store',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    getOffer,
    startTrial,
    purchase,
    restore,
    state: getState,
    addChangeListener: listener =>
      devState.subscribe(name => name === 'subscriptionState' && listener()),
  };
}
