import cansWithoutCaffeine from '../data/cansWithoutCaffeine.json' with { type: 'json' };
import drinkRows from '../data/drinks.json' with { type: 'json' };

/** The bundled catalog. Provenance columns stay in the data file. */
export const seedDrinks = drinkRows.map(row => ({
  id: row.id,
  barcode: row.barcode,
  brand: row.brand,
  name: row.name,
  sizeMl: row.sizeMl,
  caffeineMg: row.caffeineMg,
  market: row.market,
  caffeineBasis: row.caffeineBasis,
}));

/** Returns `{ brand, name, sizeMl }` of a can whose caffeine is unknown, or null. */
export function findCanWithoutCaffeine(barcode) {
  return cansWithoutCaffeine.find(can => can.barcode === barcode) ?? null;
}
