import { useMemo } from 'react';

import { useRecords, useStoreState } from '../context/StoreContext';
import { listFavoriteDrinks } from '../utils/favorites';

/** Returns the stored drink with this id, removed or not, or undefined. */
export function useStoredDrink(id) {
  return useStoreState(state => state.records.drinks.find(drink => drink.id === id));
}

export function useFavoriteDrinks() {
  const drinks = useRecords('drinks');
  const plan = useRecords('plan');
  return useMemo(() => listFavoriteDrinks({ drinks, plan }), [drinks, plan]);
}
