export {
  BARCODE_TYPES,
  getCatalogDrinkId,
  hasValidCheckDigit,
  normalizeBarcode,
} from './barcodes.js';
export { CATALOG_CREDITS } from './credits.js';
export { getDrinkTitle, isSameCan, ML_PER_FLUID_OUNCE } from './drinks.js';
export {
  EUROPE,
  getMarketName,
  getMarketOfRegion,
  listMarkets,
  listNearbyMarkets,
} from './markets.js';
export { listPopularDrinks } from './popular.js';
export { listIndexTerms } from './search/canIndex.js';
export { createDrinkIndex, listNewCans, searchIndexes } from './search/drinkIndex.js';
export { listTokenLookups, SIZE_TOLERANCE } from './search/matching.js';
export { parseQuery, parseSizeMl } from './search/query.js';
export { findCanWithoutCaffeine, seedDrinks } from './seed.js';
export { foldText, listFoldedWords } from './text.js';
