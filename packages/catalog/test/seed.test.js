import { LIMITS } from '@dwindle/schemas';

import cansWithoutCaffeine from '../data/cansWithoutCaffeine.json' with { type: 'json' };
import drinkRows from '../data/drinks.json' with { type: 'json' };
import {
  CATALOG_CREDITS,
  findCanWithoutCaffeine,
  getCatalogDrinkId,
  hasValidCheckDigit,
  normalizeBarcode,
  seedDrinks,
} from '../src/index.js';

const allRows = [...drinkRows, ...cansWithoutCaffeine];
const barcodes = allRows.map(({ barcode }) => barcode).filter(Boolean);

test('drink ids are unique', () => {
  expect(new Set(seedDrinks.map(({ id }) => id)).size).toBe(seedDrinks.length);
});

test('the id of a drink with a barcode derives from that barcode', () => {
  expect(
    seedDrinks.filter(({ id, barcode }) => barcode && id !== getCatalogDrinkId(barcode))
  ).toEqual([]);
});

test('no barcode appears twice in the two tables', () => {
  expect(new Set(barcodes).size).toBe(barcodes.length);
});

test('every barcode is in its 13-digit form', () => {
  expect(barcodes.filter(barcode => normalizeBarcode(barcode) !== barcode)).toEqual([]);
});

test('every barcode has a valid check digit', () => {
  expect(barcodes.filter(barcode => !hasValidCheckDigit(barcode))).toEqual([]);
});

test.each(['sizeMl', 'caffeineMg'])('every %s is an integer within the limits', field => {
  const { min, max } = LIMITS[field];
  const values = seedDrinks.map(drink => drink[field]);

  expect(values.filter(value => !Number.isInteger(value) || value < min || value > max)).toEqual(
    []
  );
});

test('the credits list exactly the sources that the data uses', () => {
  expect(new Set(CATALOG_CREDITS.map(({ id }) => id))).toEqual(
    new Set(allRows.flatMap(({ sources }) => sources))
  );
});

test('a can without a caffeine figure is found by its barcode', () => {
  expect(findCanWithoutCaffeine('0810030517443')).toMatchObject({
    brand: 'Alani Nu',
    name: 'Juicy Peach',
    sizeMl: 248,
  });
});
