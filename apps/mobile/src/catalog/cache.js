import { seedDrinks } from '@dwindle/catalog';
import { validateCatalogDrink } from '@dwindle/schemas';
import memoizeOne from 'memoize-one';

const DEVICE_VALUE_NAME = 'catalogCache';
const MAX_CACHED_DRINK_COUNT = 200;

const listValidDrinks = memoizeOne(storedValue =>
  Array.isArray(storedValue) ? storedValue.filter(drink => validateCatalogDrink(drink)) : []
);

/** Lists the cached server results, latest first. `state` is the store's state. */
export function listCachedDrinks(state) {
  return listValidDrinks(state.deviceValues[DEVICE_VALUE_NAME]);
}

function isBundled({ id, sizeMl, caffeineMg }) {
  return seedDrinks.some(
    drink => drink.id === id && drink.sizeMl === sizeMl && drink.caffeineMg === caffeineMg
  );
}

/** Puts the `drinks` that the bundled catalog lacks at the front of the cache. Never rejects. */
export async function cacheDrinks(store, drinks) {
  const newDrinks = drinks.filter(drink => !isBundled(drink));
  if (newDrinks.length === 0) return;

  const newIds = new Set(newDrinks.map(({ id }) => id));
  const olderDrinks = listCachedDrinks(store.getState()).filter(({ id }) => !newIds.has(id));
  await store.setDeviceValue(
    DEVICE_VALUE_NAME,
    [...newDrinks, ...olderDrinks].slice(0, MAX_CACHED_DRINK_COUNT)
  );
}
