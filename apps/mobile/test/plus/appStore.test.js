import { createBillingWith, createNativeError } from './nativeBilling';

const PRODUCT = {
  displayPrice: '2,99 €',
  subscriptionPeriod: { unit: 'month', count: 1 },
  isEligibleForIntroOffer: true,
  introductoryOffer: { isFreeTrial: true, period: { unit: 'day', count: 3 } },
};
const PAID = { id: '71', productId: 'dwindle_plus', isVerified: true, isIntroductoryOffer: false };
const TRIAL = { ...PAID, id: '70', isIntroductoryOffer: true };
const UNVERIFIED = { ...PAID, id: '72', isVerified: false };

let storeKit;
let billing;

beforeEach(() => {
  storeKit = {
    getProduct: jest.fn().mockResolvedValue(PRODUCT),
    purchase: jest.fn().mockResolvedValue({ status: 'success', transaction: TRIAL }),
    sync: jest.fn().mockResolvedValue(),
    listCurrentEntitlements: jest.fn().mockResolvedValue([]),
    listAllTransactions: jest.fn().mockResolvedValue([]),
    listUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(),
  };
  billing = createBillingWith('ios', storeKit);
});

describe('getOffer', () => {
  test('returns the localized price, the period and the trial length', async () => {
    expect(await billing.getOffer()).toEqual({
      price: '2,99 €',
      period: { unit: 'month', count: 1 },
      trialDays: 3,
    });
  });

  test.each([
    ['the account has used it', { isEligibleForIntroOffer: false }],
    ['the account is eligible but there is no offer', { introductoryOffer: undefined }],
    ['the introductory offer is paid', { introductoryOffer: { isFreeTrial: false } }],
  ])('has no trial when %s', async (title, fields) => {
    storeKit.getProduct.mockResolvedValue({ ...PRODUCT, ...fields });

    expect(await billing.getOffer()).toMatchObject({ trialDays: null });
  });

  test.each([
    ['networkError', 'unreachable'],
    ['productUnavailable', 'unavailable'],
    ['notAvailableInStorefront', 'unavailable'],
  ])('rejects on %s with code %s', async (caseName, code) => {
    storeKit.getProduct.mockRejectedValue(createNativeError(caseName));

    await expect(billing.getOffer()).rejects.toMatchObject({ code });
  });
});

describe('state', () => {
  test.each([
    ['none', 'without a transaction', [], []],
    ['trial', 'during the introductory offer', [TRIAL], [TRIAL]],
    ['active', 'after the first renewal', [PAID], [TRIAL, PAID]],
    ['expired', 'when only a past transaction exists', [], [TRIAL]],
    ['none', 'for an unverified transaction', [UNVERIFIED], [UNVERIFIED]],
    ['none', 'for another product', [{ ...PAID, productId: 'other' }], []],
  ])('is %s %s', async (expected, title, entitlements, transactions) => {
    storeKit.listCurrentEntitlements.mockResolvedValue(entitlements);
    storeKit.listAllTransactions.mockResolvedValue(transactions);

    expect(await billing.state()).toBe(expected);
  });

  test('finishes only the verified unfinished transactions', async () => {
    storeKit.listUnfinishedTransactions.mockResolvedValue([PAID, UNVERIFIED]);

    await billing.state();

    expect(storeKit.finishTransaction.mock.calls).toEqual([[PAID.id]]);
  });

  test('never calls AppStore.sync, which would ask for a password', async () => {
    await billing.state();

    expect(storeKit.sync).not.toHaveBeenCalled();
  });
});

describe('startTrial', () => {
  test('resolves with trial', async () => {
    expect(await billing.startTrial()).toBe('trial');
  });

  test('finishes the new transaction', async () => {
    storeKit.listUnfinishedTransactions.mockResolvedValue([TRIAL]);

    await billing.startTrial();

    expect(storeKit.finishTransaction).toHaveBeenCalledWith(TRIAL.id);
  });

  test('starts no purchase for an account that would be charged immediately', async () => {
    storeKit.getProduct.mockResolvedValue({ ...PRODUCT, isEligibleForIntroOffer: false });

    await expect(billing.startTrial()).rejects.toMatchObject({ code: 'ineligible' });
    expect(storeKit.purchase).not.toHaveBeenCalled();
  });

  test.each([
    [{ status: 'userCancelled' }, 'cancelled'],
    [{ status: 'pending' }, 'pending'],
    [{ status: 'unknown' }, 'failed'],
    [{ status: 'success', transaction: UNVERIFIED }, 'failed'],
  ])('rejects the result %j with code %s', async (result, code) => {
    storeKit.purchase.mockResolvedValue(result);

    await expect(billing.startTrial()).rejects.toMatchObject({ code });
  });

  test.each([
    ['purchaseNotAllowed', 'refused'],
    ['ineligibleForOffer', 'ineligible'],
    ['networkError', 'unreachable'],
    ['unknown', 'failed'],
  ])('rejects on %s with code %s', async (caseName, code) => {
    storeKit.purchase.mockRejectedValue(createNativeError(caseName));

    await expect(billing.startTrial()).rejects.toMatchObject({ code });
  });
});

test('purchase subscribes an account that has used its trial', async () => {
  storeKit.getProduct.mockResolvedValue({ ...PRODUCT, isEligibleForIntroOffer: false });
  storeKit.purchase.mockResolvedValue({ status: 'success', transaction: PAID });

  expect(await billing.purchase()).toBe('active');
});

describe('restore', () => {
  test('returns the entitlement that AppStore.sync fetched', async () => {
    storeKit.sync.mockImplementation(async () => {
      storeKit.listCurrentEntitlements.mockResolvedValue([PAID]);
    });

    expect(await billing.restore()).toBe('active');
  });

  test('rejects with code cancelled when the sign-in is dismissed', async () => {
    storeKit.sync.mockRejectedValue(createNativeError('userCancelled'));

    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });
});
