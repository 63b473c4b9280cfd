import { createBillingWith } from './nativeBilling';

describe('without the native module', () => {
  test.each(['getOffer', 'startTrial', 'purchase', 'restore', 'state'])(
    '%s rejects with code unavailable',
    async methodName => {
      const billing = createBillingWith('ios', null);

      await expect(billing[methodName]()).rejects.toMatchObject({ code: 'unavailable' });
    }
  );

  test('a change listener can be added and removed', () => {
    const unsubscribe = createBillingWith('ios', null).addChangeListener(jest.fn());

    expect(unsubscribe).not.toThrow();
  });
});

test('a query with no response rejects with code unreachable after 15 seconds', async () => {
  jest.useFakeTimers();
  const billing = createBillingWith('ios', { getProduct: () => new Promise(() => {}) });

  const offer = billing.getOffer();
  jest.advanceTimersByTime(15_000);

  await expect(offer).rejects.toMatchObject({ code: 'unreachable' });
});

test('a change listener is subscribed to the native event until it is removed', () => {
  const remove = jest.fn();
  const addListener = jest.fn(() => ({ remove }));
  const listener = jest.fn();

  createBillingWith('ios', { addListener }).addChangeListener(listener)();

  expect(addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
