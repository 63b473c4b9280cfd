import { useEffect, useState } from 'react';

import { cacheDrinks } from '../../catalog/cache';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';

const INCOMPLETE_LOOKUP = { drink: null, isComplete: false };

/**
 * `fetchDrink(barcode)` resolves with `{ drink, isComplete }` and never rejects. `isComplete` is
 * false when the device is offline, or the request fails, times out or is cancelled.
 */
export function useServerLookup() {
  const { catalog, network } = useServices();
  const store = useStore();
  const [pendingRequest, setPendingRequest] = useState(null);

  useEffect(() => () => pendingRequest?.abort(), [pendingRequest]);

  async function fetchDrink(barcode) {
    if (!network.isOnline()) return INCOMPLETE_LOOKUP;
    const request = new AbortController();
    setPendingRequest(request);
    try {
      const drink = await catalog.findByBarcode(barcode, { signal: request.signal });
      if (drink) cacheDrinks(store, [drink]);
      return { drink, isComplete: true };
    } catch {
      return INCOMPLETE_LOOKUP;
    } finally {
      setPendingRequest(null);
    }
  }

  return {
    fetchDrink,
    isFetching: pendingRequest !== null,
    cancelFetch: () => pendingRequest.abort(),
  };
}
