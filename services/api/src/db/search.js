import { createDrinkIndex, parseQuery, searchIndexes } from '@dwindle/catalog';
import { createTokenQueries, selectCandidates } from './candidates.js';
import { createConjunction } from './lexemes.js';

/**
 * Returns the ranked drinks for `query`. Each step is broader and costlier than the one before:
 * every token as typed, then every token with typos corrected, then any token.
 */
export async function searchByText(database, query, market) {
  const tokens = parseQuery(query);

  async function rankCandidates(filters) {
    const candidates = await selectCandidates(database, filters, market);
    return searchIndexes({ catalogIndexes: [createDrinkIndex(candidates)] }, query, market);
  }

  const exactQueries = await createTokenQueries(database, tokens, { allowsTypos: false });
  if (exactQueries.length === 0) {
    return [];
  }
  const exactResult = await rankCandidates([createConjunction(exactQueries)]);
  if (exactResult.isExact) {
    return exactResult.catalogDrinks;
  }

  const fuzzyQueries = await createTokenQueries(database, tokens, { allowsTypos: true });
  const fuzzyResult = await rankCandidates([createConjunction(fuzzyQueries)]);
  if (!fuzzyResult.isApproximate) {
    return fuzzyResult.catalogDrinks;
  }
  return (await rankCandidates(fuzzyQueries)).catalogDrinks;
}
