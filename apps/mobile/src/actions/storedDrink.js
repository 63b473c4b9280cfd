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
