import { getMarketOfRegion, normalizeBarcode } from '@dwindle/catalog';
import { searchByText } from '../db/search.js';
import { HttpError } from '../errors.js';

const CACHE_CONTROL = 'public, max-age=3600';

async function findDrinks({ database, barcodeLoader }, query, market) {
  const barcode = normalizeBarcode(query);
  if (!barcode) {
    return searchByText(database, query, market);
  }
  const drink = await barcodeLoader.load(barcode);
  return drink ? [drink] : [];
}

export async function searchDrinks(request, reply) {
  const market = getMarketOfRegion(request.query.market);
  const drinks = await findDrinks(request.server, request.query.q, market);
  reply.header('cache-control', CACHE_CONTROL);
  return drinks;
}

export async function getDrinkByBarcode(request, reply) {
  const barcode = normalizeBarcode(request.params.code);
  if (!barcode) {
    throw new HttpError(400, 'params/code must have 8, 12 or 13 digits');
  }
  const drink = await request.server.barcodeLoader.load(barcode);
  if (!drink) {
    throw new HttpError(404, 'Unknown barcode.');
  }
  reply.header('cache-control', CACHE_CONTROL);
  return drink;
}
