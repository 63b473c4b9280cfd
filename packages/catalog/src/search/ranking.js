import {
  getContinent,
  getMarketDistance,
  MARKET_DISTANCE,
  selectNearestDrink,
} from '../markets.js';
import { QUALITY } from './matching.js';
import { PLAIN_NAME, STOP_WORDS } from './vocabulary.js';

/** What each kind of mismatch adds to a match's penalty. One of a kind outweighs all lesser kinds. */
export const PENALTY = { typo: 1, missingSize: 100, missingWord: 10_000 };

function isBrandMatched({ can, isWordMatched }) {
  // The first word of a drink without a brand stands for its brand.
  return can.words
    .slice(0, can.brandWordCount || 1)
    .every((word, index) => isWordMatched[index] || (index > 0 && STOP_WORDS.has(word)));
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
  if (penalty >= PENALTY.missingWord && !isBrandMatched(match)) return Infinity;
  if (penalty >= PENALTY.missingSize && !match.isWordMatched.includes(true)) return Infinity;
  return penalty;
}

function countUnmatchedWords({ can, isWordMatched }) {
  return can.words.filter(
    (word, index) => !isWordMatched[index] && word !== PLAIN_NAME && !STOP_WORDS.has(word)
  ).length;
}

/** Returns the ranking criteria in order of precedence. Lower values rank first. */
function getSortKey(match, drink, market) {
  const { can, qualities, isWordMatched } = match;
  const marketDistance = getMarketDistance(drink.market, market);
  const unmatchedWordCount = countUnmatchedWords(match);
  const hasPartialToken = qualities.includes(QUALITY.partial);
  const isFullTitle =
    unmatchedWordCount === 0 && !hasPartialToken && marketDistance < MARKET_DISTANCE.other;
  return [
    // Of two full titles the longer wins: "red bull red" means the Red Edition, not the Original.
    isFullTitle ? -isWordMatched.filter(Boolean).length : 0,
    isWordMatched[0] ? 0 : 1,
    marketDistance,
    hasPartialToken ? 1 : 0,
    unmatchedWordCount,
    -can.brand.rowCount,
    -(can.brand.sizeCountsByContinent[getContinent(market)]?.[can.sizeMl] ?? 0),
    -can.brand.sizeCounts[can.sizeMl],
    -can.drinks.length,
    can.id,
  ];
}

function compareSortKeys(first, second) {
  const index = first.findIndex((value, position) => value !== second[position]);
  return index === -1 ? 0 : first[index] - second[index];
}

/** Returns one drink for each match, best first: the can's row that is nearest to `market`. */
export function rankMatches(matches, market) {
  return matches
    .map(match => {
      const drink = selectNearestDrink(match.can.drinks, market);
      return { drink, sortKey: getSortKey(match, drink, market) };
    })
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
    .map(({ drink }) => drink);
}
