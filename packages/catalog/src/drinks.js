import { listFoldedWords } from './text.js';

export const ML_PER_FLUID_OUNCE = 29.5735;

const titleKeys = new WeakMap();

export function getDrinkTitle({ brand, name }) {
  return brand ? `${brand} ${name}` : name;
}

/** Returns the folded title without spaces, so "Sugarfree" and "Sugar Free" compare equal. */
export function getTitleKey(drink) {
  if (!titleKeys.has(drink)) titleKeys.set(drink, listFoldedWords(getDrinkTitle(drink)).join(''));
  return titleKeys.get(drink);
}

/**
 * Tells whether `drink` describes the same can as `catalogDrink`, under any of its barcodes.
 * Caffeine may differ only when the person entered the figure of `drink`.
 */
export function isSameCan(drink, catalogDrink) {
  if (drink.id && drink.id === catalogDrink.id) return true;
  if (drink.barcode && drink.barcode === catalogDrink.barcode) return true;
  return (
    drink.sizeMl === catalogDrink.sizeMl &&
    (drink.caffeineMg === catalogDrink.caffeineMg || drink.caffeineBasis === 'own') &&
    getTitleKey(drink) === getTitleKey(catalogDrink)
  );
}
