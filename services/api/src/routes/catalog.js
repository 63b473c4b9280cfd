import {
  catalogBarcodeParamsSchema,
  catalogDrinkSchema,
  catalogSearchQuerySchema,
  catalogSearchResultSchema,
} from '@dwindle/schemas';
import { getDrinkByBarcode, searchDrinks } from '../controllers/catalog.js';
import { createErrorSchema } from '../errors.js';

const errorResponses = {
  400: createErrorSchema('A parameter is invalid.'),
  429: createErrorSchema('The client is over CATALOG_RATE_LIMIT.'),
  503: createErrorSchema('The database is unavailable.'),
};

export async function registerCatalogRoutes(app) {
  const config = { rateLimit: { max: app.config.CATALOG_RATE_LIMIT } };

  app.get('/search', {
    config,
    schema: {
      summary: 'Search the catalog by brand, name and size',
      querystring: catalogSearchQuerySchema,
      response: { 200: catalogSearchResultSchema, ...errorResponses },
    },
    handler: searchDrinks,
  });

  app.get('/barcode/:code', {
    config,
    schema: {
      summary: 'Look up an EAN-13, EAN-8, UPC-A or UPC-E barcode',
      params: catalogBarcodeParamsSchema,
      response: {
        200: catalogDrinkSchema,
        404: createErrorSchema('The barcode is unknown.'),
        ...errorResponses,
      },
    },
    handler: getDrinkByBarcode,
  });
}
