import { createStoredDrink } from './storedDrink';

/** Stars or unstars a drink, and copies it into the records if it is not there yet. */
export function setFavorite({ drinks }, { drink, favorite }) {
  if (!drinks.some(({ id }) => id === drink.id)) {
    return { set: { drinks: [...drinks, createStoredDrink({ ...drink, favorite })] } };
  }
  return {
    set: { drinks: drinks.map(entry => (entry.id === drink.id ? { ...entry, favorite } : entry)) },
  };
}
