import { countries } from 'countries-list';

/** The market of cans sold in Europe, country unknown. It equals the continent code of Europe. */
export const EUROPE = 'EU';

/** How far a drink's market is from the person's, in ranking order. */
export const MARKET_DISTANCE = { same: 0, wholeRegion: 1, sameRegion: 2, unknown: 3, other: 4 };

function getCountry(market) {
  const countryCode = market === 'UK' ? 'GB' : market;
  return Object.hasOwn(countries, countryCode) ? countries[countryCode] : null;
}

/** Maps a locale's ISO 3166 region code to a market: 'GB' → 'UK'. An unknown code gives ''. */
export function getMarketOfRegion(regionCode) {
  const code = regionCode?.toUpperCase();
  if (code === 'GB') return 'UK';
  return code === EUROPE || getCountry(code) ? code : '';
}

/** Returns the continent code of `market`, or null when the market is empty or unknown. */
export function getContinent(market) {
  return market === EUROPE ? EUROPE : (getCountry(market)?.continent ?? null);
}

export function getMarketName(market) {
  return market === EUROPE ? 'Europe' : (getCountry(market)?.name ?? market);
}

/** Returns the market of every country. */
export function listMarkets() {
  return Object.keys(countries).map(getMarketOfRegion);
}

/** Returns the markets on the continent of `market`, itself included. */
export function listNearbyMarkets(market) {
  const continent = getContinent(market);
  return [EUROPE, ...listMarkets()].filter(other => getContinent(other) === continent);
}

export function getMarketDistance(drinkMarket, market) {
  if (!market || drinkMarket === market) return MARKET_DISTANCE.same;
  if (!drinkMarket) return MARKET_DISTANCE.unknown;
  if (getContinent(drinkMarket) !== getContinent(market)) return MARKET_DISTANCE.other;
  return drinkMarket === EUROPE ? MARKET_DISTANCE.wholeRegion : MARKET_DISTANCE.sameRegion;
}

/** Returns the first of the non-empty `drinks` whose market is nearest to `market`. */
export function selectNearestDrink(drinks, market) {
  return drinks.reduce((nearest, drink) =>
    getMarketDistance(drink.market, market) < getMarketDistance(nearest.market, market)
      ? drink
      : nearest
  );
}
