import { convertProduct } from '../src/import/product.js';
import { IMPORTED_DRINK, PRODUCT } from './support/fixtures.js';

function convertFields(fields) {
  return convertProduct({ ...PRODUCT, ...fields });
}

test('a product becomes a catalog drink', () => {
  expect(convertProduct(PRODUCT)).toEqual({ drink: IMPORTED_DRINK });
});

test.each([
  ['250ml', 250, 80],
  ['25 cl', 250, 80],
  ['0,5 L', 500, 160],
  ['1 x 500 ml', 500, 160],
  ['16 FL. OZ. (473 mL)', 473, 151],
])('the quantity "%s" is %i ml with %i mg', (quantity, sizeMl, caffeineMg) => {
  expect(convertFields({ quantity }).drink).toMatchObject({ sizeMl, caffeineMg });
});

test.each(['0,032', '3.2e-2'])('the caffeine figure "%s" is read as 0.032 g', caffeine => {
  expect(convertFields({ caffeine_100g: caffeine }).drink.caffeineMg).toBe(106);
});

test.each([
  ['Redbull, Red Bull GmbH', '25 cl Red Bull - Energy Drink', 'Red Bull', 'Original'],
  ['Monster Energy', 'Monster Energy Ultra Rosa (500ml)', 'Monster', 'Ultra Rosa'],
  ['Zephyrix', 'The &quot;Blue&quot;\0 One', 'Zephyrix', 'The "Blue" One'],
  ['', 'Night Energy Drink', '', 'Night Energy Drink'],
])('brands %j and name %j become "%s" and "%s"', (brands, productName, brand, name) => {
  expect(convertFields({ brands, product_name: productName }).drink).toMatchObject({ brand, name });
});

test.each([
  ['en:united-states', 'US'],
  ['en:france,en:germany', 'EU'],
  ['en:france,en:morocco', ''],
  ['', ''],
])('the countries "%s" give the market "%s"', (countries, expected) => {
  expect(convertFields({ countries_tags: countries }).drink.market).toBe(expected);
});

test('a UPC-A without its leading zeros gets them back', () => {
  expect(convertFields({ code: '36000291452' }).drink.barcode).toBe('0036000291452');
});

test.each([
  [{ categories_tags: 'en:colas' }, 'not an energy drink'],
  [{ code: '4006381333932' }, 'invalid barcode'],
  [{ code: '2000000000008' }, 'invalid barcode'],
  [{ code: '4.00638E+12' }, 'barcode rounded by a spreadsheet'],
  [{ quantity: '4 x 250 ml' }, 'multipack'],
  [{ quantity: '25cl×6' }, 'multipack'],
  [{ quantity: '12 cans, 16 fl oz' }, 'multipack'],
  [{ quantity: '1 l' }, 'multipack'],
  [{ product_name: 'Glacier Plum 4-Pack' }, 'multipack'],
  [{ caffeine_100g: '' }, 'no caffeine'],
  [{ quantity: '280 g' }, 'no size'],
  [{ product_name: '' }, 'no name'],
  [{ caffeine_100g: '32' }, 'impossible value'],
  [{ caffeine_100g: '0.000032' }, 'impossible value'],
  [{ caffeine_100g: '-0.032' }, 'impossible value'],
  [{ caffeine_100g: 'high' }, 'impossible value'],
  [{ quantity: '25 ml' }, 'impossible value'],
])('a product with %j is rejected as "%s"', (fields, rejectionReason) => {
  expect(convertFields(fields)).toEqual({ rejectionReason });
});
