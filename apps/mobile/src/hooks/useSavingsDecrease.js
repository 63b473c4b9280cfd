import { useDeviceValue, useStore } from '../context/StoreContext';

const DEVICE_VALUE_NAME = 'savingsDecrease';

/**
 * Returns `[decrease, setDecrease]`. `decrease` describes the latest decrease of the savings total
 * as `{ planId, previousSaved, cause }`, or is null.
 */
export function useSavingsDecrease() {
  const store = useStore();

  function setDecrease(decrease) {
    store.setDeviceValue(DEVICE_VALUE_NAME, decrease);
  }

  return [useDeviceValue(DEVICE_VALUE_NAME), setDecrease];
}
