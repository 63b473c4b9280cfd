import {
  getContinent,
  getMarketDistance,
  MARKET_DISTANCE,
  selectNearestDrink,
} from '../markets.js';
import { QUALITY } from './matching.js';
import { isOptionalWord, PLAIN_NAME } from './vocabulary.js';

/** What each kind of mismatch adds to a match's penalty. One of a kind outweighs all lesser kinds. */
export const PENALTY = { typo: 1, missingSize: 100, missingWord: 10_000 };

// A title's first word stands for its brand, also in a drink whose `brand` is empty.
function isBrandMatched(match) {
  return Number.isInteger(match.wordTokenIndexes[0]);
}

function countMatchedWords(match) {
  return match.wordTokenIndexes.filter(index => index !== null).length;
}

// An unknown first token is probably an unknown brand, for which another brand's can is no match.
function isIdentified(match) {
  const isFirstTokenMatched = match.qualities[0] !== QUALITY.missing;
  return isBrandMatched(match) || (isFirstTokenMatched && countMatchedWords(match) >= 2);
}

function getTokenPenalty(token, quality) {
  if (quality === QUALITY.typo) return PENALTY.typo;
  if (quality !== QUALITY.missing) return 0;
  return token.type === 'word' ? PENALTY.missingWord : PENALTY.missingSize;
}

/** Returns 0 for a match of every token, and Infinity for a match too weak to show. */
export function getPenalty(match, tokens) {
  const penalty = tokens.reduce(
    (sum, token, index) => sum + getTokenPenalty(token, match.qualities[index]),
    0
  );
  if (penalty >= PENALTY.missingWord && !isIdentified(match)) return Infinity;
  if (penalty >= PENALTY.missingSize && countMatchedWords(match) === 0) return Infinity;
  return penalty;
}

function countUnmatchedWords({ can, wordTokenIndexes }, startIndex) {
  return can.words.filter(
    (word, index) =>
      index >= startIndex && wordTokenIndexes[index] === null && !isOptionalWord(word)
  ).length;
}

function createCandidate(match, market) {
  const drink = selectNearestDrink(match.can.drinks, market);
  const hasPartialToken = match.qualities.includes(QUALITY.partial);
  return {
    match,
    drink,
    hasPartialToken,
    marketDistance: getMarketDistance(drink.market, market),
    isFullTitle: !hasPartialToken && countUnmatchedWords(match, 0) === 0,
  };
}

/**
 * Returns the candidates that outrank the person's market: cans of their region whose whole title
 * was typed or, failing that, the plain can of a bare brand from anywhere.
 */
function selectTopCandidates(candidates) {
  const fullTitles = candidates.filter(({ isFullTitle }) => isFullTitle);
  const nearby = fullTitles.filter(({ marketDistance }) => marketDistance < MARKET_DISTANCE.other);
  if (nearby.length > 0) return nearby;
  return fullTitles.filter(({ match }) => match.can.words.at(-1) === PLAIN_NAME);
}

/** Returns the ranking criteria in order of precedence. Lower values rank first. */
function getSortKey({ match, hasPartialToken, marketDistance }, isTop, rowCountKey) {
  const { can } = match;
  const sizeRowCounts = can.brand.rowCountsBySize[can.sizeMl];
  return [
    isTop ? 0 : 1,
    isBrandMatched(match) ? 0 : 1,
    marketDistance,
    hasPartialToken ? 1 : 0,
    countUnmatchedWords(match, can.brandWordCount),
    -can.brand.rowCounts.total,
    -(can.rowCounts[rowCountKey] ?? 0),
    -(sizeRowCounts[rowCountKey] ?? 0),
    -can.rowCounts.total,
    -sizeRowCounts.total,
    can.id,
  ];
}

function compareSortKeys(first, second) {
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return first[index] - second[index];
  }
  return 0;
}

/** Returns one drink for each match, best first: the can's row that is nearest to `market`. */
export function rankMatches(matches, market) {
  const candidates = matches.map(match => createCandidate(match, market));
  const topCandidates = new Set(selectTopCandidates(candidates));
  const rowCountKey = getContinent(market) ?? 'total';
  return candidates
    .map(candidate => ({
      drink: candidate.drink,
      sortKey: getSortKey(candidate, topCandidates.has(candidate), rowCountKey),
    }))
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
    .map(({ drink }) => drink);
}
