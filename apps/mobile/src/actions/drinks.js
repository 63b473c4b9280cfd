import { createStoredDrink, findActiveDrink, upsertDrink } from './storedDrink';

/** Stores `drink`, replacing any entry with its id, removed or not. */
export function saveDrink({ drinks }, drink) {
  return { set: { drinks: upsertDrink(drinks, createStoredDrink(drink)) } };
}

/** Stars or unstars a drink, and copies it into the records if it is not there yet. */
export function setFavorite(records, { drink, favorite }) {
  return saveDrink(records, { ...(findActiveDrink(records.drinks, drink.id) ?? drink), favorite });
}

/** Hides a drink from every list. The entry stays, because old logs refer to it. */
export function removeDrink({ drinks }, id) {
  const drink = findActiveDrink(drinks, id);
  if (!drink) return null;
  return { set: { drinks: upsertDrink(drinks, { ...drink, favorite: false, removed: true }) } };
}

function findDrinkByBarcode(drinks, barcode) {
  const matches = drinks.filter(drink => barcode !== null && drink.barcode === barcode);
  return matches.find(drink => !drink.removed) ?? matches[0];
}

/**
 * Returns the drink to save for the Custom form's fields. It takes the place of `editedDrink`, or
 * else of the stored drink with the same barcode; failing both, it is a new drink with `id`.
 * A catalog drink takes only the size and caffeine.
 */
export function createOwnDrink({ drinks }, { id, editedDrink, name, barcode, sizeMl, caffeineMg }) {
  const drinkId = (editedDrink ?? findDrinkByBarcode(drinks, barcode))?.id ?? id;
  const favorite = findActiveDrink(drinks, drinkId)?.favorite ?? false;
  const identity =
    editedDrink && editedDrink.source !== 'custom'
      ? editedDrink
      : { id: drinkId, barcode, brand: '', name, market: '', source: 'custom' };
  return createStoredDrink({ ...identity, sizeMl, caffeineMg, caffeineBasis: 'own', favorite });
}
