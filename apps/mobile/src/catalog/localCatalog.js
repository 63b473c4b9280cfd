import { createDrinkIndex, isSameCan, seedDrinks } from '@dwindle/catalog';
import memoizeOne from 'memoize-one';

import { listCachedDrinks } from './cache';
import { listOwnDrinks } from './ownDrinks';

const INDEX_BATCH_ROW_COUNT = 50;

const seedIndex = createDrinkIndex(seedDrinks);
const getOwnIndex = memoizeOne(createDrinkIndex);
const getCacheIndex = memoizeOne(createDrinkIndex);

/** Returns the indexes on the device, for `searchIndexes`. `state` is the store's state. */
export function getLocalIndexes(state) {
  return {
    ownIndex: getOwnIndex(listOwnDrinks(state.records)),
    catalogIndexes: [getCacheIndex(listCachedDrinks(state)), seedIndex],
  };
}

/** Builds the local indexes in short tasks, so no touch waits for them. Returns a cancel function. */
export function scheduleIndexing(state) {
  const { ownIndex, catalogIndexes } = getLocalIndexes(state);
  let timeoutId = setTimeout(indexBatch, 0);

  function indexBatch() {
    const isComplete = [ownIndex, ...catalogIndexes].every(index =>
      index.indexRows(INDEX_BATCH_ROW_COUNT)
    );
    if (!isComplete) timeoutId = setTimeout(indexBatch, 0);
  }

  return () => clearTimeout(timeoutId);
}

/** Returns the user's entry for the can of `catalogDrink`, or `catalogDrink` if there is none. */
export function preferOwnDrink(records, catalogDrink) {
  const ownDrinks = listOwnDrinks(records).filter(drink => isSameCan(drink, catalogDrink));
  return ownDrinks.find(drink => drink.caffeineBasis === 'own') ?? ownDrinks[0] ?? catalogDrink;
}

/**
 * Looks a 13-digit `barcode` up in the user's drinks, the cache and the bundled catalog.
 * Returns `{ drink, isCustomBarcode }` or null. Only the user's entry knows a custom barcode.
 */
export function findLocalDrink(state, barcode) {
  const { ownIndex, catalogIndexes } = getLocalIndexes(state);
  const ownDrink = ownIndex.findByBarcode(barcode);
  const catalogDrink = catalogIndexes.map(index => index.findByBarcode(barcode)).find(Boolean);

  if (ownDrink?.caffeineBasis === 'own') {
    return { drink: ownDrink, isCustomBarcode: ownDrink.source === 'custom' && !catalogDrink };
  }
  // An uncorrected copy yields to a correction made under another barcode of the same can.
  const drink = ownDrink ?? catalogDrink;
  return drink ? { drink: preferOwnDrink(state.records, drink), isCustomBarcode: false } : null;
}
