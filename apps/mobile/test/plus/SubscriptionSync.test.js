import { SubscriptionSync } from '../../src/effects/SubscriptionSync';
import { cacheSubscriptionState, selectEntitlements } from '../../src/hooks/useEntitlements';
import { BillingError } from '../../src/services/billing/BillingError';
import { createMemoryStorage } from '../support/memoryStorage';
import { actAndSettle, renderEffect } from '../support/renderEffect';

let billing;
let network;
let storage;

function launchApp() {
  return renderEffect(SubscriptionSync, { billing, network, storage });
}

function getSubscriptionState(store) {
  return selectEntitlements(store.getState()).subscriptionState;
}

function emitEvent(subscribeMock) {
  const [listener] = subscribeMock.mock.lastCall;
  return actAndSettle(listener);
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  network = { isOnline: jest.fn(() => true), subscribe: jest.fn(() => jest.fn()) };
  billing = {
    state: jest.fn().mockResolvedValue('active'),
    addChangeListener: jest.fn(() => jest.fn()),
  };
});

test('the state is read at launch', async () => {
  const { store } = await launchApp();

  expect(getSubscriptionState(store)).toBe('active');
});

test('the state is read again on return', async () => {
  const { store, emitAppState } = await launchApp();
  billing.state.mockResolvedValue('expired');

  await emitAppState('active');

  expect(getSubscriptionState(store)).toBe('expired');
});

test('the state is read again on a billing event', async () => {
  const { store } = await launchApp();
  billing.state.mockResolvedValue('expired');

  await emitEvent(billing.addChangeListener);

  expect(getSubscriptionState(store)).toBe('expired');
});

test('the state is read on reconnection', async () => {
  network.isOnline.mockReturnValue(false);
  const { store } = await launchApp();
  network.isOnline.mockReturnValue(true);

  await emitEvent(network.subscribe);

  expect(getSubscriptionState(store)).toBe('active');
});

test('the last known state is retained on a launch where billing rejects', async () => {
  (await launchApp()).unmount();
  billing.state.mockRejectedValue(new BillingError('unreachable', 'no response'));

  const { store } = await launchApp();

  expect(getSubscriptionState(store)).toBe('active');
});

test('a lapse reported while offline is ignored', async () => {
  const { store, emitAppState } = await launchApp();
  network.isOnline.mockReturnValue(false);
  billing.state.mockResolvedValue('expired');

  await emitAppState('active');

  expect(getSubscriptionState(store)).toBe('active');
});

test('a response that predates a purchase is ignored', async () => {
  let resolveState;
  billing.state.mockReturnValue(new Promise(resolve => (resolveState = resolve)));
  const { store } = await launchApp();

  await actAndSettle(() => cacheSubscriptionState(store, 'trial'));
  await actAndSettle(() => resolveState('none'));

  expect(getSubscriptionState(store)).toBe('trial');
});
