import { millisecondsInDay } from 'date-fns/constants';

import { AsyncStorage, createBillingWith, createNativeError } from './nativeBilling';

const NOW_MS = Date.parse('2027-01-06T12:00:00Z');

const PAID_PHASE = { billingPeriod: 'P1M', formattedPrice: '£2.99', priceAmountMicros: 2_990_000 };
const FREE_PHASE = { billingPeriod: 'P3D', formattedPrice: 'Free', priceAmountMicros: 0 };
const BASE_PLAN = { offerId: null, offerToken: 'base-token', pricingPhases: [PAID_PHASE] };
const TRIAL_OFFER = {
  offerId: 'trial',
  offerToken: 'trial-token',
  pricingPhases: [FREE_PHASE, PAID_PHASE],
};
const PURCHASE = {
  productIds: ['dwindle_plus'],
  purchaseToken: 'purchase-token',
  purchaseTimeMs: NOW_MS,
  purchaseState: 'PURCHASED',
  isAcknowledged: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'PENDING' };

let play;
let billing;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  await AsyncStorage.clear();
  play = {
    packageName: 'com.example.dwindle',
    listOffers: jest.fn().mockResolvedValue([BASE_PLAN, TRIAL_OFFER]),
    purchase: jest.fn().mockResolvedValue([PURCHASE]),
    listPurchases: jest.fn().mockResolvedValue([]),
    acknowledgePurchase: jest.fn().mockResolvedValue(),
  };
  billing = createBillingWith('android', play);
});

describe('getOffer', () => {
  test('returns the price after the trial, its period and the trial length', async () => {
    expect(await billing.getOffer()).toMatchObject({
      price: '£2.99',
      period: { unit: 'month', count: 1 },
      trialDays: 3,
    });
  });

  test('has no trial when Play lists only the base plan', async () => {
    play.listOffers.mockResolvedValue([BASE_PLAN]);

    expect(await billing.getOffer()).toMatchObject({ price: '£2.99', trialDays: null });
  });

  test('adds up a trial period in weeks and days', async () => {
    const pricingPhases = [{ ...FREE_PHASE, billingPeriod: 'P1W3D' }, PAID_PHASE];
    play.listOffers.mockResolvedValue([{ ...TRIAL_OFFER, pricingPhases }]);

    expect(await billing.getOffer()).toMatchObject({ trialDays: 10 });
  });

  test('rejects with code unavailable when the product has no plan', async () => {
    play.listOffers.mockResolvedValue([]);

    await expect(billing.getOffer()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test.each([
    ['NETWORK_ERROR', 'unreachable'],
    ['SERVICE_DISCONNECTED', 'unreachable'],
    ['BILLING_UNAVAILABLE', 'unavailable'],
    ['ITEM_UNAVAILABLE', 'unavailable'],
  ])('rejects on %s with code %s', async (response, code) => {
    play.listOffers.mockRejectedValue(createNativeError(response));

    await expect(billing.getOffer()).rejects.toMatchObject({ code });
  });
});

describe('state', () => {
  test('is none without a purchase', async () => {
    expect(await billing.state()).toBe('none');
  });

  test('acknowledges an unacknowledged purchase found at launch', async () => {
    play.listPurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.state()).toBe('active');
    expect(play.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
  });

  test('neither unlocks nor acknowledges a pending purchase', async () => {
    play.listPurchases.mockResolvedValue([PENDING_PURCHASE]);

    expect(await billing.state()).toBe('none');
    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('does not acknowledge a purchase twice', async () => {
    play.listPurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledged: true }]);

    await billing.state();

    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('is active although the acknowledgement fails', async () => {
    play.listPurchases.mockResolvedValue([PURCHASE]);
    play.acknowledgePurchase.mockRejectedValue(createNativeError('NETWORK_ERROR'));

    expect(await billing.state()).toBe('active');
  });

  test('is active although the storage is full', async () => {
    play.listPurchases.mockResolvedValue([PURCHASE]);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    expect(await billing.state()).toBe('active');
  });

  test('ignores the purchase of another product', async () => {
    play.listPurchases.mockResolvedValue([{ ...PURCHASE, productIds: ['other'] }]);

    expect(await billing.state()).toBe('none');
  });

  test('is expired on a later launch once the purchase is no longer listed', async () => {
    await billing.startTrial();

    expect(await createBillingWith('android', play).state()).toBe('expired');
  });

  test.each([
    ['trial', 3 * millisecondsInDay - 1],
    ['active', 3 * millisecondsInDay],
  ])('is %s %d ms after a trial started', async (expected, elapsedMs) => {
    await billing.startTrial();
    play.listPurchases.mockResolvedValue([PURCHASE]);

    jest.setSystemTime(NOW_MS + elapsedMs);

    expect(await billing.state()).toBe(expected);
  });

  test('is trial once a pending trial purchase completes', async () => {
    play.purchase.mockResolvedValue([PENDING_PURCHASE]);
    await expect(billing.startTrial()).rejects.toMatchObject({ code: 'pending' });

    play.listPurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.state()).toBe('trial');
  });

  test('rejects instead of reporting a lapse when the query fails', async () => {
    play.listPurchases.mockRejectedValue(createNativeError('SERVICE_UNAVAILABLE'));

    await expect(billing.state()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('startTrial', () => {
  test('passes the token of the trial offer', async () => {
    expect(await billing.startTrial()).toBe('trial');
    expect(play.purchase).toHaveBeenCalledWith('dwindle_plus', 'trial-token');
  });

  test('acknowledges the new purchase', async () => {
    await billing.startTrial();

    expect(play.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  test('starts no purchase for an account that would be charged immediately', async () => {
    play.listOffers.mockResolvedValue([BASE_PLAN]);

    await expect(billing.startTrial()).rejects.toMatchObject({ code: 'ineligible' });
    expect(play.purchase).not.toHaveBeenCalled();
  });

  test.each([
    ['USER_CANCELED', 'cancelled'],
    ['BILLING_UNAVAILABLE', 'refused'],
    ['PAYMENT_DECLINED_DUE_TO_INSUFFICIENT_FUNDS', 'refused'],
    ['USER_INELIGIBLE', 'ineligible'],
    ['NETWORK_ERROR', 'unreachable'],
    ['ERROR', 'failed'],
  ])('rejects on %s with code %s', async (response, code) => {
    play.purchase.mockRejectedValue(createNativeError(response));

    await expect(billing.startTrial()).rejects.toMatchObject({ code });
  });
});

describe('purchase', () => {
  beforeEach(() => {
    play.listOffers.mockResolvedValue([BASE_PLAN]);
  });

  test('passes the token of the base plan', async () => {
    expect(await billing.purchase()).toBe('active');
    expect(play.purchase).toHaveBeenCalledWith('dwindle_plus', 'base-token');
  });

  test('unlocks a subscription that the account already owns', async () => {
    play.purchase.mockRejectedValue(createNativeError('ITEM_ALREADY_OWNED'));
    play.listPurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.purchase()).toBe('active');
  });
});

test('restore returns the state of the listed purchase', async () => {
  play.listPurchases.mockResolvedValue([PURCHASE]);

  expect(await billing.restore()).toBe('active');
});

test('manageUrl names the product and the package', () => {
  expect(billing.manageUrl).toBe(
    'https://play.google.com/store/account/subscriptions?sku=dwindle_plus&package=com.example.dwindle'
  );
});
