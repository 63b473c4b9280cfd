import {
  getMarketName,
  getMarketOfRegion,
  listNearbyMarkets,
  listPopularDrinks,
} from '../src/index.js';

test.each([
  ['GB', 'UK'],
  ['UK', 'UK'],
  ['de', 'DE'],
  ['419', ''],
  [null, ''],
])('the region code %j maps to the market %j', (regionCode, expected) => {
  expect(getMarketOfRegion(regionCode)).toBe(expected);
});

test('a market has a display name', () => {
  expect(['UK', 'EU'].map(getMarketName)).toEqual(['United Kingdom', 'Europe']);
});

test('nearby markets are those of the same continent', () => {
  const markets = listNearbyMarkets('UK');

  expect(markets).toEqual(expect.arrayContaining(['UK', 'EU', 'FI']));
  expect(markets).not.toContain('US');
});

test.each(['UK', 'US', 'AU', 'JP', ''])('the market %j has six popular drinks', market => {
  expect(new Set(listPopularDrinks(market).map(({ id }) => id)).size).toBe(6);
});

test.each([
  ['UK', 500],
  ['CA', 473],
])('the popular Monster in %s is the %i ml can', (market, sizeMl) => {
  expect(listPopularDrinks(market)).toContainEqual(
    expect.objectContaining({ brand: 'Monster', name: 'Original', sizeMl })
  );
});
