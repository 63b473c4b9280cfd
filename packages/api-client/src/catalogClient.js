import { validateCatalogDrink, validateCatalogSearchResult } from '@dwindle/schemas';
import { createHttpClient, readBody } from './http.js';

const CATALOG_TIMEOUT_MS = 8_000;

/** Both calls reject on a timeout, a network failure, an error status or an invalid body. */
export function createCatalogClient(baseUrl, { timeoutMs = CATALOG_TIMEOUT_MS } = {}) {
  const http = createHttpClient(baseUrl, timeoutMs);

  return {
    async search(query, market, { signal } = {}) {
      const response = await http.get('/catalog/search', { params: { q: query, market }, signal });
      return readBody(response, validateCatalogSearchResult);
    },

    /** Resolves to null if the server does not know `code`. */
    async findByBarcode(code, { signal } = {}) {
      const response = await http.get(`/catalog/barcode/${encodeURIComponent(code)}`, {
        signal,
        validateStatus: status => status === 200 || status === 404,
      });
      return response.status === 404 ? null : readBody(response, validateCatalogDrink);
    },
  };
}
