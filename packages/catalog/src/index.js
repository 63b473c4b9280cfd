export {
  BARCODE_TYPES,
  getCatalogDrinkId,
  hasValidCheckDigit,
  normalizeBarcode,
} from './barcodes.js';
export { CATALOG_CREDITS } from './credits.js';
export { getDrinkTitle, getSearchText, isSameCan, ML_PER_FLUID_OUNCE } from './drinks.js';
export { getMarketName, getMarketOfRegion, listMarkets, listNearbyMarkets } from './markets.js';
export { listPopularDrinks } from './popular.js';
export { createDrinkIndex, listNewCans, rankDrinks, searchIndexes } from './search/drinkIndex.js';
export { parseQuery } from './search/query.js';
export { listSynonyms } from './search/vocabulary.js';
export { findCanWithoutCaffeine, seedDrinks } from './seed.js';
export { foldText } from './text.js';
