import { LIMITS } from './limits.js';

export const catalogDrinkSchema = {
  type: 'object',
  required: ['id', 'barcode', 'brand', 'name', 'sizeMl', 'caffeineMg', 'market', 'caffeineBasis'],
  properties: {
    id: { type: 'string', minLength: 1, maxLength: 200 },
    barcode: { type: 'string', nullable: true, pattern: '^[0-9]{13}$' },
    brand: { type: 'string', maxLength: LIMITS.drinkNameLength },
    name: { type: 'string', minLength: 1, maxLength: LIMITS.drinkNameLength },
    sizeMl: { type: 'integer', minimum: LIMITS.sizeMl.min, maximum: LIMITS.sizeMl.max },
    caffeineMg: { type: 'integer', minimum: LIMITS.caffeineMg.min, maximum: LIMITS.caffeineMg.max },
    market: { type: 'string', pattern: '^([A-Z]{2})?$' },
    caffeineBasis: { type: 'string', enum: ['product', 'line'] },
  },
};

export const catalogSearchResultSchema = {
  type: 'array',
  maxItems: LIMITS.searchResultCount,
  items: catalogDrinkSchema,
};

export const catalogSearchQuerySchema = {
  type: 'object',
  required: ['q'],
  properties: {
    q: { type: 'string', maxLength: LIMITS.searchQueryLength },
    market: { type: 'string', pattern: '^([A-Za-z]{2})?$', default: '' },
  },
};

export const catalogBarcodeParamsSchema = {
  type: 'object',
  required: ['code'],
  properties: { code: { type: 'string', maxLength: 32 } },
};
