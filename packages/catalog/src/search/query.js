import { LIMITS } from '@dwindle/schemas';

import { ML_PER_FLUID_OUNCE } from '../drinks.js';
import { listFoldedWords, toAsciiDigits } from '../text.js';
import { isStopWordPrefix, STOP_WORDS } from './vocabulary.js';

const MAX_TOKEN_COUNT = 12;

// Each pattern includes the unit's prefixes, so results are stable while the unit is being typed.
const UNITS = [
  { pattern: /^ml?$/, factor: 1 },
  { pattern: /^cl$/, factor: 10 },
  { pattern: /^(l|ltr?|lit[a-z]*)$/, factor: 1000 },
  { pattern: /^(fl?|(fl)?oz?|flu[a-z]*|ou[a-z]*)$/, factor: ML_PER_FLUID_OUNCE },
];

// Names such as "C4" and "VR46" have no word boundary before their digits, so they stay whole.
const NUMBER_PATTERN = /\b(\d+(?:[.,]\d+)?)/;
const JOINED_SUFFIX_PATTERN = /([a-z]{3})(?=energy|drink|\d\d)/g;
const CAFFEINE_PATTERN = /\d+ ?mg\b/g;

function findUnit(token) {
  return token && UNITS.find(({ pattern }) => pattern.test(token.text));
}

function splitTokens(query) {
  return toAsciiDigits(query.slice(0, LIMITS.searchQueryLength))
    .toLowerCase()
    .replace(CAFFEINE_PATTERN, '')
    .replace(JOINED_SUFFIX_PATTERN, '$1 ')
    .split(NUMBER_PATTERN)
    .flatMap((part, index) =>
      // split() puts the captured numbers at the odd indexes.
      index % 2 === 1
        ? { text: part, amount: Number(part.replace(',', '.')) }
        : listFoldedWords(part).map(text => ({ text, amount: null }))
    );
}

/** Merges each number with the unit after it. A number without a unit may be in any unit. */
function classifyTokens(rawTokens) {
  const tokens = [];
  rawTokens.forEach((token, index) => {
    const { text, amount } = token;
    if (amount !== null) {
      const unit = findUnit(rawTokens[index + 1]);
      const sizesMl = (unit ? [unit] : UNITS).map(({ factor }) => amount * factor);
      tokens.push({ type: unit ? 'size' : 'number', text, sizesMl });
    } else if (tokens.at(-1)?.type !== 'size' || !findUnit(token)) {
      tokens.push({ type: 'word', text, sizesMl: [] });
    }
  });
  return tokens;
}

function removeStopWords(tokens) {
  // After another word, "ene" is an unfinished "energy". As the first word it may start a brand.
  const hasUnfinishedStopWord = tokens.length > 1 && isStopWordPrefix(tokens.at(-1).text);
  const finishedTokens = hasUnfinishedStopWord ? tokens.slice(0, -1) : tokens;
  return finishedTokens.filter(({ text }) => !STOP_WORDS.has(text));
}

/**
 * Parses a search query into an array of tokens.
 * A token is `{ type, text, sizesMl }`. Its type is 'word', 'size' ("12 oz") or 'number', which
 * may be a size ("red bull 355") or part of a name ("28 black").
 */
export function parseQuery(query) {
  return removeStopWords(classifyTokens(splitTokens(query))).slice(0, MAX_TOKEN_COUNT);
}

/** Returns the first size with a unit in `text`, in whole ml, or null: '8.4 fl oz' → 248. */
export function parseSizeMl(text) {
  const size = parseQuery(text).find(({ type }) => type === 'size');
  return size ? Math.round(size.sizesMl[0]) : null;
}
