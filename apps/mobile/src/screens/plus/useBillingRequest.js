import { useMutation } from '@tanstack/react-query';

import { useStore } from '../../context/StoreContext';
import { cacheSubscriptionState } from '../../hooks/useEntitlements';
import { isPlusState } from '../../utils/entitlements';

/**
 * Returns a mutation whose variable is a billing method that resolves with a subscription state.
 * Its data is 'unlocked', 'nothingToRestore' or a BillingError code, and it never rejects.
 */
export function useBillingRequest() {
  const store = useStore();

  return useMutation({
    async mutationFn(requestState) {
      try {
        const state = await requestState();
        cacheSubscriptionState(store, state);
        return isPlusState(state) ? 'unlocked' : 'nothingToRestore';
      } catch (error) {
        return error.code ?? 'failed';
      }
    },
  });
}
