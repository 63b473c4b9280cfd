import {
  getCatalogDrinkId,
  hasValidCheckDigit,
  normalizeBarcode,
  parseSizeMl,
} from '@dwindle/catalog';
import { validateCatalogDrink } from '@dwindle/schemas';
import { getProductMarket } from './productMarket.js';
import { parseProductTitle } from './productTitle.js';

const ENERGY_CATEGORY_PATTERN = /(^|,)\s*en:energy-(drink|shot)/i;
const ENERGY_NAME_PATTERN = /\benergy[\s-]?drink/i;
// GS1 reserves these prefixes for in-store codes. Open Food Facts assigns 200 to unlabelled goods.
const RESTRICTED_BARCODE_PATTERN = /^(2|02|04)/;
const SCIENTIFIC_NOTATION_PATTERN = /\dE\+\d/i;
// The decoder substitutes this for bytes that are not UTF-8.
const REPLACEMENT_CHARACTER = '\uFFFD';

const COUNT = String.raw`(?:[2-9]|[1-9]\d)`;
const MULTIPACK_PATTERNS = [
  new RegExp(String.raw`\b${COUNT}\s*[x×*]\s*\d`, 'i'),
  new RegExp(String.raw`(?:\d\s*[mc]?l|oz)\W*[x×*]\s*${COUNT}\b`, 'i'),
  new RegExp(
    String.raw`\b${COUNT}[\s-]*(?:er|pk|ct|count|cans|bottles|can+ettes|dosen|latas|stück)\b`,
    'i'
  ),
  /(?:\b|\d|multi|six)packs?\b|\b(?:case of|lot de)\b/i,
];
// A litre is either a bottle to share or four cans given as their total.
const MULTIPACK_SIZE_ML = 1000;

// A lower figure is a unit error, such as 0.032 entered as milligrams.
const MIN_CAFFEINE_MG_PER_100_ML = 5;

function isEnergyDrink(product) {
  return (
    ENERGY_CATEGORY_PATTERN.test(product.categories_tags) ||
    ENERGY_NAME_PATTERN.test(product.product_name)
  );
}

function isMultipack(product, sizeMl) {
  const text = `${product.quantity}; ${product.product_name}`;
  return sizeMl >= MULTIPACK_SIZE_ML || MULTIPACK_PATTERNS.some(pattern => pattern.test(text));
}

function parseBarcode(code) {
  // Spreadsheets drop the leading zeros of a UPC-A.
  const barcode = normalizeBarcode(code.length > 8 ? code.padStart(13, '0') : code);
  const isValid =
    barcode && hasValidCheckDigit(barcode) && !RESTRICTED_BARCODE_PATTERN.test(barcode);
  return isValid ? barcode : null;
}

/** Converts an Open Food Facts product to `{ drink }`, or to `{ rejectionReason }`. */
export function convertProduct(product) {
  if (product.isMalformed) return { rejectionReason: 'wrong field count' };
  if (!isEnergyDrink(product)) return { rejectionReason: 'not an energy drink' };

  const barcode = parseBarcode(product.code);
  const sizeMl = parseSizeMl(product.quantity);
  // caffeine_100g is in grams. caffeine_serving is not used, since a serving is often not the can.
  const caffeineMgPer100Ml = Number(product.caffeine_100g.replace(',', '.')) * 1000;
  const { brand, name } = parseProductTitle(product);

  if (SCIENTIFIC_NOTATION_PATTERN.test(product.code))
    return { rejectionReason: 'barcode rounded by a spreadsheet' };
  if (!barcode) return { rejectionReason: 'invalid barcode' };
  if (isMultipack(product, sizeMl)) return { rejectionReason: 'multipack' };
  if (caffeineMgPer100Ml === 0) return { rejectionReason: 'no caffeine' };
  if (sizeMl === null) return { rejectionReason: 'no size' };
  if (!name) return { rejectionReason: 'no name' };
  if ((brand + name).includes(REPLACEMENT_CHARACTER)) return { rejectionReason: 'name not UTF-8' };

  const drink = {
    id: getCatalogDrinkId(barcode),
    barcode,
    brand,
    name,
    sizeMl,
    caffeineMg: Math.round((caffeineMgPer100Ml * sizeMl) / 100),
    market: getProductMarket(product),
    caffeineBasis: 'product',
  };
  if (caffeineMgPer100Ml < MIN_CAFFEINE_MG_PER_100_ML || !validateCatalogDrink(drink)) {
    return { rejectionReason: 'impossible value' };
  }
  return { drink };
}
