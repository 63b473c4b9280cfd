/** Returns the entry of `records.drinks` for a catalog drink, a search result or an own drink. */
export function createStoredDrink(drink) {
  const { id, barcode, brand, name, sizeMl, caffeineMg, market, caffeineBasis } = drink;
  const { source = 'catalog', favorite = false } = drink;
  return {
    id,
    barcode,
    brand,
    name,
    sizeMl,
    caffeineMg,
    market,
    caffeineBasis,
    source,
    favorite,
    removed: false,
  };
}

/** Returns `drinks` with `storedDrink` replacing the entry with its id, or appended. */
export function upsertDrink(drinks, storedDrink) {
  if (!drinks.some(({ id }) => id === storedDrink.id)) return [...drinks, storedDrink];
  return drinks.map(entry => (entry.id === storedDrink.id ? storedDrink : entry));
}

/** Returns the stored drink with this id, or undefined if there is none or it was removed. */
export function findActiveDrink(drinks, id) {
  return drinks.find(drink => drink.id === id && !drink.removed);
}

/** Returns `drinks` itself if it has `drink`, and otherwise a copy with it added or restored. */
export function includeDrink(drinks, drink) {
  return findActiveDrink(drinks, drink.id) ? drinks : upsertDrink(drinks, createStoredDrink(drink));
}
