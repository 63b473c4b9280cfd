import { listFuzzySynonyms, listSuffixSynonyms, listSynonyms } from './vocabulary.js';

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

function listFuzzyLookups(span) {
  const maxEditDistance = getMaxEditDistance(span);
  if (maxEditDistance === 0) return [];
  // German, Finnish and Norwegian spell a hard "c" as "k": "nokko".
  const spellings = [...new Set([span.text, span.text.replace(/k/g, 'c')])];
  const synonyms = [
    ...listFuzzySynonyms(span.text, maxEditDistance),
    ...(span.tokenIndexes.length === 1 ? listSuffixSynonyms(span.text) : []),
  ];
  return [
    ...spellings.map(text => ({ text, quality: QUALITY.typo, maxEditDistance })),
    ...synonyms.map(text => ({ text, quality: QUALITY.typo })),
  ];
}

/**
 * A lookup is `{ text, quality }` and matches the term `text`. With `isPrefix` it also matches
 * longer terms, and with `maxEditDistance` similar ones.
 */
function listLookups(span, allowsTypos) {
  const lookups = [
    { text: span.text, quality: QUALITY.exact, isPrefix: true },
    ...listSynonyms(span.text).map(text => ({ text, quality: QUALITY.partial })),
  ];
  if (!allowsTypos || /\d/.test(span.text)) return lookups;
  return [
    ...lookups,
    ...listFuzzyLookups(span),
    ...listTranspositions(span.text).map(text => ({ text, quality: QUALITY.typo, isPrefix: true })),
  ];
}

/** Lists, for each of `tokens`, the lookups that can match it. The server turns them into SQL. */
export function listTokenLookups(tokens, { allowsTypos }) {
  const spans = listSpans(tokens);
  return tokens.map((_token, index) =>
    spans
      .filter(({ tokenIndexes }) => tokenIndexes.includes(index))
      .flatMap(span => listLookups(span, allowsTypos))
  );
}

/**
 * Picks the one term that a lookup accounts for. Tokens and title words pair one to one, so
 * "red bull" leaves the Edition's "Red" unmatched and "monster mon" matches only Monarch.
 */
function selectTerm(match, terms, span) {
  return (
    terms.find(term => span.tokenIndexes.includes(match.wordTokenIndexes[term.end - 1])) ??
    terms.find(term => match.wordTokenIndexes[term.end - 1] === null)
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
 * for each of `tokens`. `wordTokenIndexes` has, for each title word and then each alias, the index
 * of its token or null.
 */
export function matchCans(canIndex, tokens, { allowsTypos }) {
  const matchesByCan = new Map();

  function getOrCreateMatch(can) {
    if (!matchesByCan.has(can)) {
      matchesByCan.set(can, {
        can,
        qualities: tokens.map(token => getSizeQuality(token, can.sizeMl)),
        wordTokenIndexes: Array(can.words.length + can.aliases.length).fill(null),
      });
    }
    return matchesByCan.get(can);
  }

  // A query without words, such as "500 ml" or "energy drink", can match any can.
  if (tokens.every(({ type }) => type !== 'word')) canIndex.listCans().forEach(getOrCreateMatch);

  for (const span of listSpans(tokens)) {
    for (const lookup of listLookups(span, allowsTypos)) {
      for (const { can, terms } of canIndex.findTerms(lookup)) {
        const match = getOrCreateMatch(can);
        const term = selectTerm(match, terms, span);
        if (term) recordTerm(match, term, span, lookup);
      }
    }
  }
  return [...matchesByCan.values()];
}
