import { createDrinkIndex, listNewCans, searchIndexes } from '@dwindle/catalog';
import { useEffect, useMemo, useState } from 'react';

import { getLocalIndexes, scheduleIndexing } from '../../catalog/localCatalog';
import { useStore } from '../../context/StoreContext';
import { useServerSearch } from './useServerSearch';

// Few enough that an exact match from the server appears below them without scrolling.
const MAX_APPROXIMATE_ROW_COUNT = 3;

/** Captures the indexes with the query, so that a cached response or a new star moves no row. */
function createSearch(store, query) {
  return { query, indexes: getLocalIndexes(store.getState()) };
}

function searchLocally({ query, indexes }, market) {
  const results = searchIndexes(indexes, query, market);
  if (!results.isApproximate) return results;
  const closestDrinks = [...results.ownDrinks, ...results.catalogDrinks];
  return {
    ...results,
    ownDrinks: [],
    catalogDrinks: closestDrinks.slice(0, MAX_APPROXIMATE_ROW_COUNT),
  };
}

/** Returns the `serverDrinks` that rank among the local results and are not listed yet. */
function listAddedDrinks({ query, indexes }, market, localResults, serverDrinks) {
  if (serverDrinks.length === 0) return [];
  const catalogIndexes = [...indexes.catalogIndexes, createDrinkIndex(serverDrinks)];
  const merged = searchIndexes({ ...indexes, catalogIndexes }, query, market);
  const listedDrinks = [...localResults.ownDrinks, ...localResults.catalogDrinks];
  if (merged.isApproximate && listedDrinks.length > 0) return [];
  return listNewCans(merged.catalogDrinks, listedDrinks);
}

/** Returns `{ query, setQuery, results }`. Local results are ready in the same render as `query`. */
export function useDrinkSearch(market) {
  const store = useStore();
  const [search, setSearch] = useState(() => createSearch(store, ''));
  const server = useServerSearch(search.query.trim(), market);

  useEffect(() => scheduleIndexing(store.getState()), [store]);

  const localResults = useMemo(() => searchLocally(search, market), [search, market]);
  const serverDrinks = useMemo(
    () => listAddedDrinks(search, market, localResults, server.drinks),
    [search, market, localResults, server.drinks]
  );

  return {
    query: search.query,
    setQuery: query => setSearch(createSearch(store, query)),
    results: { ...localResults, serverDrinks, serverStatus: server.status },
  };
}
