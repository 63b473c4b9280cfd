import { foldText } from '@dwindle/catalog';
import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { cacheDrinks } from '../../catalog/cache';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';
import { useIsOnline } from '../../hooks/useIsOnline';

const DEBOUNCE_MS = 250;
const STALE_TIME_MS = 5 * 60_000;
const MIN_QUERY_LENGTH = 2;
const NO_DRINKS = [];

/** Returns `{ drinks, status }`. The status is 'success', 'pending', 'error' or 'offline'. */
export function useServerSearch(query, market) {
  const { catalog } = useServices();
  const store = useStore();
  const isOnline = useIsOnline();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const isSearchable = foldText(query).length >= MIN_QUERY_LENGTH;

  // The key has the current query, so a keystroke aborts the request for the previous one.
  const { data: drinks = NO_DRINKS, status } = useQuery({
    queryKey: ['catalogSearch', query, market],
    queryFn: async ({ signal }) => {
      const results = await catalog.search(query, market, { signal });
      cacheDrinks(store, results);
      return results;
    },
    enabled: isOnline && isSearchable && query === debouncedQuery,
    staleTime: STALE_TIME_MS,
  });

  if (!isSearchable) return { drinks, status: 'success' };
  return { drinks, status: isOnline ? status : 'offline' };
}
