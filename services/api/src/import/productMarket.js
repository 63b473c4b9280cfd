import { EUROPE, foldText, getMarketName, listMarkets, listNearbyMarkets } from '@dwindle/catalog';

const EUROPEAN_MARKETS = listNearbyMarkets(EUROPE);
const MARKETS_BY_COUNTRY_NAME = new Map([
  ...listMarkets().map(market => [foldText(getMarketName(market)), market]),
  ['european union', EUROPE],
  ['czech republic', 'CZ'],
  ['turkey', 'TR'],
]);

/** Returns the product's only country, 'EU' for several European countries, and otherwise ''. */
export function getProductMarket(product) {
  const countryNames = (product.countries_tags || product.countries).split(',');
  const markets = countryNames
    .map(name => MARKETS_BY_COUNTRY_NAME.get(foldText(name.replace(/en:/i, ''))))
    .filter(Boolean);
  if (new Set(markets).size <= 1) {
    return markets[0] ?? '';
  }
  return markets.every(market => EUROPEAN_MARKETS.includes(market)) ? EUROPE : '';
}
