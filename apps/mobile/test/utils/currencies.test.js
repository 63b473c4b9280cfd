import { countries } from 'countries-list';

import { searchCurrencies } from '../../src/utils/currencies';

function searchCodes(query, pinnedCodes) {
  return searchCurrencies(query, pinnedCodes).map(currency => currency.code);
}

test.each([
  [' jpy ', 'JPY'],
  ['YEN', 'JPY'],
  ['germany', 'EUR'],
  ['€', 'EUR'],
  ['złoty', 'PLN'],
  ['franc swiss', 'CHF'],
  ['mad', 'MAD'],
])('the query %j finds %s first', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test('pinned codes lead the matches, each once', () => {
  expect(searchCodes('dollar', ['USD', 'GBP', 'USD']).slice(0, 2)).toEqual(['USD', 'AUD']);
});

test.each(['zzz', '.*', 'gold bar'])('the query %j finds nothing', query => {
  expect(searchCodes(query)).toEqual([]);
});

test("every country's currency is listed", () => {
  const expectedCodes = Object.values(countries).flatMap(country => country.currency);

  expect(searchCodes('')).toEqual(expect.arrayContaining(expectedCodes));
});
