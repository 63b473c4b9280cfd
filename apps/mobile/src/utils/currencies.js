import { foldText } from '@dwindle/catalog';
import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import memoizeOne from 'memoize-one';

function groupCountryNamesByCurrency() {
  const namesByCode = {};
  for (const country of Object.values(countries)) {
    for (const code of country.currency) {
      namesByCode[code] = [...(namesByCode[code] ?? []), country.name];
    }
  }
  return namesByCode;
}

const listCurrencies = memoizeOne(() => {
  const countryNames = groupCountryNamesByCurrency();
  // An X code that no country uses is a metal, a unit of account or a test code.
  const codes = Object.keys(currencies)
    .filter(code => !currencies[code].withdrawn)
    .filter(code => !code.startsWith('X') || countryNames[code]);

  return codes.map(code => {
    const { name, native, symbol } = currencies[code];
    const searchText = foldText([code, name, native, ...(countryNames[code] ?? [])].join(' '));
    return { code, name, symbol, searchWords: searchText.split(' ') };
  });
});

function isMatch({ symbol, searchWords }, query, queryWords) {
  if (query === '' || query === symbol) return true;
  return (
    queryWords.length > 0 &&
    queryWords.every(queryWord => searchWords.some(word => word.startsWith(queryWord)))
  );
}

/**
 * Returns the ISO 4217 currencies, as `{ code, name }`, whose code, name, symbol or country matches
 * `query`. An exact code comes first, then `pinnedCodes`, then the rest by code.
 */
export function searchCurrencies(query, pinnedCodes = []) {
  const trimmedQuery = query.trim();
  const queryWords = foldText(query).split(' ').filter(Boolean);
  const matches = listCurrencies().filter(currency => isMatch(currency, trimmedQuery, queryWords));
  const leadingMatches = [trimmedQuery.toUpperCase(), ...pinnedCodes].flatMap(code =>
    matches.filter(currency => currency.code === code)
  );
  return [...new Set([...leadingMatches, ...matches])];
}
