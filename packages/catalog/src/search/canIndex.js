import SearchableMap from 'minisearch/SearchableMap';

import { getTitleKey } from '../drinks.js';
import { getContinent } from '../markets.js';
import { listFoldedWords } from '../text.js';
import { listAliases } from './aliases.js';
import { STOP_WORDS } from './vocabulary.js';

const MAX_JOINED_WORD_COUNT = 3;
const MIN_PREFIX_LENGTH = 5;
const MIN_STEM_LENGTH = 7;

/**
 * Returns the length from which a prefix of the joined `words` matches all of them. "red" does not
 * match "redbull". One letter after a long word is an inflection: "monsteri" is not Monster Import.
 */
function getMinMatchLength(words) {
  const lastWordOffset = words.slice(0, -1).join('').length;
  return lastWordOffset + (lastWordOffset < MIN_STEM_LENGTH ? 1 : 2);
}

/**
 * Lists each word and each run of adjacent words, joined, so "redbull" matches "Red Bull".
 * A term covers `words` from `start` up to, but excluding, `end`.
 */
function listTerms(words) {
  return words.flatMap((_word, start) =>
    words.slice(start, start + MAX_JOINED_WORD_COUNT).map((_lastWord, offset) => {
      const end = start + offset + 1;
      const termWords = words.slice(start, end);
      const minMatchLength = getMinMatchLength(termWords);
      return { text: termWords.join(''), start, end, minMatchLength, isPrefix: false };
    })
  );
}

function createWordTerm(text, index, { isPrefix = false } = {}) {
  return { text, start: index, end: index + 1, minMatchLength: 1, isPrefix };
}

/** MiniSearch has no fuzzy prefix search. With the first word's prefixes, "celci" finds Celsius. */
function listPrefixTerms([firstWord = '']) {
  const terms = [];
  for (let length = MIN_PREFIX_LENGTH; length < firstWord.length; length++) {
    terms.push(createWordTerm(firstWord.slice(0, length), 0, { isPrefix: true }));
  }
  return terms;
}

function listTitleWords({ brand, name }) {
  const nameWords = listFoldedWords(name);
  // A drink without a brand keeps its stop words, which may be its whole name.
  if (!brand) return nameWords;
  return [...listFoldedWords(brand), ...nameWords.filter(word => !STOP_WORDS.has(word))];
}

/** Returns the folded terms under which `drink` is indexed. */
export function listIndexTerms(drink) {
  return [...listTerms(listTitleWords(drink)).map(({ text }) => text), ...listAliases(drink)];
}

/** Row counts measure how common a can is. They are kept in total and for each continent. */
function incrementRowCount(rowCounts, continent) {
  rowCounts.total += 1;
  if (continent) rowCounts[continent] = (rowCounts[continent] ?? 0) + 1;
}

/**
 * Groups `drinks` into cans (equal title, size and caffeine) and indexes their titles.
 * Creation does no work: `indexRows` does it, at once or in batches.
 */
export function createCanIndex(drinks) {
  const cans = [];
  const cansByKey = new Map();
  const brandsByKey = new Map();
  const cansByTerm = new SearchableMap();
  let indexedRowCount = 0;

  function getOrCreateBrand(brandKey) {
    if (!brandsByKey.has(brandKey)) {
      brandsByKey.set(brandKey, { rowCounts: { total: 0 }, rowCountsBySize: {} });
    }
    return brandsByKey.get(brandKey);
  }

  function addCan(drink) {
    const brandWords = listFoldedWords(drink.brand ?? '');
    const words = listTitleWords(drink);
    const aliases = listAliases(drink);
    const aliasTerms = aliases.map((alias, index) => createWordTerm(alias, words.length + index));
    const brand = getOrCreateBrand(brandWords.join(''));
    const can = {
      id: cans.length,
      sizeMl: drink.sizeMl,
      brand,
      brandWordCount: brandWords.length,
      words,
      aliases,
      terms: [...listTerms(words), ...listPrefixTerms(words), ...aliasTerms],
      drinks: [],
      rowCounts: { total: 0 },
    };
    cans.push(can);
    for (const { text } of can.terms) cansByTerm.fetch(text, () => []).push(can);
    return can;
  }

  function addDrink(drink) {
    const canKey = `${getTitleKey(drink)} ${drink.sizeMl} ${drink.caffeineMg}`;
    if (!cansByKey.has(canKey)) cansByKey.set(canKey, addCan(drink));
    const can = cansByKey.get(canKey);
    can.drinks.push(drink);

    const { brand } = can;
    const continent = getContinent(drink.market);
    brand.rowCountsBySize[drink.sizeMl] ??= { total: 0 };
    incrementRowCount(can.rowCounts, continent);
    incrementRowCount(brand.rowCounts, continent);
    incrementRowCount(brand.rowCountsBySize[drink.sizeMl], continent);
  }

  /** Indexes up to `rowCount` more rows. Returns true once every row is indexed. */
  function indexRows(rowCount = drinks.length) {
    const rows = drinks.slice(indexedRowCount, indexedRowCount + rowCount);
    rows.forEach(addDrink);
    indexedRowCount += rows.length;
    return indexedRowCount === drinks.length;
  }

  /** Returns the entries of `cansByTerm` that match a lookup. */
  function listMatchingEntries({ text, isPrefix, maxEditDistance = 0 }) {
    if (isPrefix) return [...cansByTerm.atPrefix(text)];
    const fuzzyMatches = [...cansByTerm.fuzzyGet(text, maxEditDistance)];
    return fuzzyMatches.map(([term, [termCans]]) => [term, termCans]);
  }

  /** Returns `{ can, terms }` for each can with terms that match `lookup`. */
  function findTerms(lookup) {
    indexRows();
    const entries = new Map(listMatchingEntries(lookup));
    const matchingCans = new Set();
    entries.forEach(termCans => termCans.forEach(can => matchingCans.add(can)));
    const isMatch = term => lookup.text.length >= term.minMatchLength && entries.has(term.text);
    return [...matchingCans].map(can => ({ can, terms: can.terms.filter(isMatch) }));
  }

  function listCans() {
    indexRows();
    return cans;
  }

  return { indexRows, findTerms, listCans };
}
