import { getDrinkTitle } from '@dwindle/catalog';

/** Returns the title of `drink`, with its size if another of `drinks` has the same title. */
export function getChipLabel(drink, drinks) {
  const title = getDrinkTitle(drink);
  const isAmbiguous = drinks.some(other => other !== drink && getDrinkTitle(other) === title);
  return isAmbiguous ? `${title} ${drink.sizeMl}` : title;
}
