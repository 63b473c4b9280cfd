import { sortPinnedFirst } from './lists';

/** Lists the favourite drinks, with the plan's usual drink first. */
export function listFavoriteDrinks({ drinks, plan }) {
  const favorites = drinks.filter(drink => drink.favorite && !drink.removed);
  return sortPinnedFirst(favorites, drink => drink.id === plan?.usualDrinkId);
}
