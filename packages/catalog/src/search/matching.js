import { listSynonyms } from './vocabulary.js';

/** How well a can matches one query token. Lower is better. */
export const QUALITY = { exact: 0, partial: 1, typo: 2, missing: 3 };

// 8.4 fl oz is 248 ml and is sold as 250 ml; 2 fl oz shots are listed as 57 or 59 ml.
export const SIZE_TOLERANCE = 0.04;
const MIN_TRANSPOSITION_LENGTH = 3;

/** Lists each token and each adjacent pair, joined, so "rock star" matches "Rockstar". */
function listSpans(tokens) {
  // Longer tokens are more specific, so they are paired with title words first.
  const singles = tokens
    .map(({ text }, index) => ({ text, tokenIndexes: [index] }))
    .sort((first, second) => second.text.length - first.text.length);
  const pairs = tokens.slice(1).map(({ text }, index) => ({
    text: tokens[index].text + text,
    tokenIndexes: [index, index + 1],
  }));
  return [...singles, ...pairs].filter(({ tokenIndexes }) =>
    tokenIndexes.every(index => tokens[index].type !== 'size')
  );
}

function getMaxEditDistance({ text, tokenIndexes }) {
  if (text.length < 4) return 0;
  return text.length < 7 || tokenIndexes.length > 1 ? 1 : 2;
}

/** Levenshtein distance counts swapped letters as two edits, which is too many for short words. */
function listTranspositions(text) {
  if (text.length < MIN_TRANSPOSITION_LENGTH) return [];
  return Array.from(
    { length: text.length - 1 },
    (_value, index) => text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2)
  );
}

function listLookups(span, allowsTypos) {
  const lookups = [
    { text: span.text, quality: QUALITY.exact, options: { prefix: true } },
    ...listSynonyms(span.text).map(text => ({ text, quality: QUALITY.partial, options: {} })),
  ];
  if (!allowsTypos || /\d/.test(span.text)) return lookups;
  return [
    ...lookups,
    { text: span.text, quality: QUALITY.typo, options: { fuzzy: getMaxEditDistance(span) } },
    ...listTranspositions(span.text).map(text => ({
      text,
      quality: QUALITY.typo,
      options: { prefix: true },
    })),
  ];
}

/** Lists, for each of `tokens`, the terms that can match it. The server's SQL query uses them. */
export function listTokenTerms(tokens, { allowsTypos }) {
  const spans = listSpans(tokens);
  return tokens.map((_token, index) =>
    spans
      .filter(({ tokenIndexes }) => tokenIndexes.includes(index))
      .flatMap(span => listLookups(span, allowsTypos))
      .map(({ text, options }) => ({
        text,
        isPrefix: Boolean(options.prefix),
        isFuzzy: Boolean(options.fuzzy),
      }))
  );
}

/**
 * Picks the one term that a lookup accounts for. Tokens and title words pair one to one, so
 * "red bull" leaves the Edition's "Red" unmatched and "monster mon" matches only Monarch.
 */
function selectTerm(match, terms, span, lookup) {
  // "red" is a prefix of the joined term "redbull", but does not match the word "bull".
  const reachedTerms = terms.filter(term => lookup.text.length > term.lastWordOffset);
  return (
    reachedTerms.find(term => span.tokenIndexes.includes(match.wordTokenIndexes[term.end - 1])) ??
    reachedTerms.find(term => match.wordTokenIndexes[term.end - 1] === null)
  );
}

function recordTerm(match, term, span, lookup) {
  const isWholeTerm = term.text === lookup.text && !term.isPrefix;
  const quality = Math.max(lookup.quality, isWholeTerm ? QUALITY.exact : QUALITY.partial);
  for (const index of span.tokenIndexes) {
    match.qualities[index] = Math.min(match.qualities[index], quality);
  }
  match.wordTokenIndexes.fill(span.tokenIndexes.at(-1), term.start, term.end);
}

function getSizeQuality(token, sizeMl) {
  if (token.sizesMl.some(size => Math.abs(size - sizeMl) <= sizeMl * SIZE_TOLERANCE)) {
    return QUALITY.exact;
  }
  const isPrefix = token.type === 'number' && String(sizeMl).startsWith(token.text);
  return isPrefix ? QUALITY.partial : QUALITY.missing;
}

/**
 * Returns `{ can, qualities, wordTokenIndexes }` for each candidate can. `qualities` has a QUALITY
 * for each of `tokens`. `wordTokenIndexes` has, for each title word, its token's index or null.
 */
export function matchCans(canIndex, tokens, { allowsTypos }) {
  const matchesByCan = new Map();

  function getOrCreateMatch(can) {
    if (!matchesByCan.has(can)) {
      matchesByCan.set(can, {
        can,
        qualities: tokens.map(token => getSizeQuality(token, can.sizeMl)),
        wordTokenIndexes: can.words.map(() => null),
      });
    }
    return matchesByCan.get(can);
  }

  // A query without words, such as "500 ml" or "energy drink", can match any can.
  if (tokens.every(({ type }) => type !== 'word')) canIndex.listCans().forEach(getOrCreateMatch);

  for (const span of listSpans(tokens)) {
    for (const lookup of listLookups(span, allowsTypos)) {
      for (const { can, terms } of canIndex.findTerms(lookup.text, lookup.options)) {
        const match = getOrCreateMatch(can);
        const term = selectTerm(match, terms, span, lookup);
        if (term) recordTerm(match, term, span, lookup);
      }
    }
  }
  return [...matchesByCan.values()];
}
