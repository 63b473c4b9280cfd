import { getDrinkTitle } from './drinks.js';
import { getContinent, selectNearestDrink } from './markets.js';
import { seedDrinks } from './seed.js';

// Title and size in ml, by continent code. The selection is model-labelled, not from sales data.
const POPULAR_CANS = {
  EU: [
    ['Red Bull Original', 250],
    ['Monster Original', 500],
    ['Red Bull Sugarfree', 250],
    ['Monster Ultra White', 500],
    ['Monster Mango Loco', 500],
    ['Rockstar Original', 500],
  ],
  NA: [
    ['Red Bull Original', 250],
    ['Monster Original', 473],
    ['Celsius Original', 355],
    ['Monster Zero Ultra', 473],
    ['Alani Nu Original', 355],
    ['Rockstar Original', 473],
  ],
  OC: [
    ['V Original', 250],
    ['Red Bull Original', 250],
    ['Monster Original', 500],
    ['Mother Original', 500],
    ['Red Bull Sugarfree', 250],
    ['Monster Ultra White', 500],
  ],
};

/** Returns six widely sold cans for `market`. Continents without a list use Europe's. */
export function listPopularDrinks(market) {
  const cans = POPULAR_CANS[getContinent(market)] ?? POPULAR_CANS.EU;
  return cans.map(([title, sizeMl]) =>
    selectNearestDrink(
      seedDrinks.filter(drink => drink.sizeMl === sizeMl && getDrinkTitle(drink) === title),
      market
    )
  );
}
