import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';
import { cacheSubscriptionState } from '../../hooks/useEntitlements';
import { isPlusState } from '../../utils/entitlements';

/**
 * Returns `{ sendRequest, pendingMethod, outcome }`. `sendRequest(method)` calls billing's
 * 'startTrial', 'purchase' or 'restore', and resolves with the outcome: null if Plus is on,
 * otherwise 'nothingToRestore' or a BillingError code. `outcome` holds the latest one.
 */
export function useBillingRequest() {
  const { billing, network } = useServices();
  const store = useStore();

  async function callBilling(method) {
    // Offline, StoreKit reports a restore as cancelled and Play answers from its cache.
    if (!network.isOnline()) return 'unreachable';
    try {
      const state = await billing[method]();
      cacheSubscriptionState(store, state);
      return isPlusState(state) ? null : 'nothingToRestore';
    } catch (error) {
      return error.code ?? 'failed';
    }
  }

  const { mutateAsync, isPending, variables, data } = useMutation({ mutationFn: callBilling });
  return {
    sendRequest: mutateAsync,
    pendingMethod: isPending ? variables : null,
    outcome: data ?? null,
  };
}
