import { hasValidCheckDigit } from '@dwindle/catalog';

/** An invented drink that the seed does not contain. */
export const IMPORTED_DRINK = {
  id: 'gtin:4006381333931',
  barcode: '4006381333931',
  brand: 'Zephyrix',
  name: 'Glacier Plum',
  sizeMl: 330,
  caffeineMg: 106,
  market: 'UK',
  caffeineBasis: 'product',
};

export const COACH_REQUEST = {
  summary: {
    plan: { goalType: 'stop', baselinePerWeek: 14, targetPerWeek: 0, paceFactor: 0.2, quota: 11 },
    stats: { usedThisWeek: 5.5, currentStreak: 8 },
    topTriggers: ['tiredness', 'afterMeal'],
  },
  history: [],
  text: 'I really want a can right now',
};

/** IMPORTED_DRINK as a row of an Open Food Facts export. */
export const PRODUCT = {
  code: '4006381333931',
  product_name: 'Glacier Plum',
  quantity: '330 ml',
  brands: 'Zephyrix',
  categories_tags: 'en:beverages,en:energy-drinks',
  countries: '',
  countries_tags: 'en:united-kingdom',
  caffeine_100g: '0.032',
};

/** Returns a distinct EAN-13 for each `index`, under the prefix that GS1 reserves for examples. */
export function createBarcode(index) {
  const digits = `952${String(index).padStart(9, '0')}`;
  return [...'0123456789'].map(checkDigit => digits + checkDigit).find(hasValidCheckDigit);
}
