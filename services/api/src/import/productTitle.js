import { foldText, seedDrinks } from '@dwindle/catalog';
import { decodeHTML } from 'entities';

const SIZE_PATTERN = /\(?\b\d+(?:[.,]\d+)?\s*(?:ml|cl|l|(?:fl\.?\s*)?oz)\b\.?\)?/gi;
const CATEGORY_PATTERN = /\benergy[\s-]?drink\b/gi;
const OUTER_PUNCTUATION_PATTERN = /^[\s,:–-]+|[\s,:–-]+$/g;

function getBrandKey(brand) {
  return foldText(brand)
    .replace(/ energy( drink)?$/, '')
    .replaceAll(' ', '');
}

const SEED_BRANDS_BY_KEY = new Map(seedDrinks.map(({ brand }) => [getBrandKey(brand), brand]));

function cleanText(text) {
  return text.replace(/[\p{Cc}\s]+/gu, ' ').replace(OUTER_PUNCTUATION_PATTERN, '');
}

function removeLeadingBrand(name, brand) {
  const words = name.split(' ');
  const lastBrandIndex = words.findLastIndex(
    (_word, index) => getBrandKey(words.slice(0, index + 1).join(' ')) === getBrandKey(brand)
  );
  return cleanText(words.slice(lastBrandIndex + 1).join(' '));
}

/**
 * Returns `{ brand, name }` in the seed's style, so that search merges the same can from both
 * sources: "Redbull" and "25 cl Red Bull - Energy Drink" become "Red Bull" and "Original".
 */
export function parseProductTitle(product) {
  const firstBrand = cleanText(decodeHTML(product.brands).split(',')[0]);
  const brand = SEED_BRANDS_BY_KEY.get(getBrandKey(firstBrand)) ?? firstBrand;
  const fullName = cleanText(decodeHTML(product.product_name).replace(SIZE_PATTERN, ''));
  if (!brand || !fullName) {
    return { brand, name: fullName };
  }
  const name = removeLeadingBrand(cleanText(fullName.replace(CATEGORY_PATTERN, '')), brand);
  return { brand, name: name || 'Original' };
}
