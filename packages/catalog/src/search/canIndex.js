import MiniSearch from 'minisearch';

import { getTitleKey } from '../drinks.js';
import { getContinent } from '../markets.js';
import { listFoldedWords } from '../text.js';
import { STOP_WORDS } from './vocabulary.js';

const MAX_JOINED_WORD_COUNT = 3;
const MIN_PREFIX_LENGTH = 5;

/**
 * Lists each word and each run of adjacent words, joined, so "redbull" matches "Red Bull".
 * A term covers `words` from `start` up to, but excluding, `end`.
 */
function listTerms(words) {
  return words.flatMap((_word, start) =>
    words.slice(start, start + MAX_JOINED_WORD_COUNT).map((lastWord, offset) => {
      const end = start + offset + 1;
      const text = words.slice(start, end).join('');
      return { text, start, end, lastWordOffset: text.length - lastWord.length, isPrefix: false };
    })
  );
}

/** MiniSearch has no fuzzy prefix search. With the first word's prefixes, "celci" finds Celsius. */
function listPrefixTerms([firstWord = '']) {
  const terms = [];
  for (let length = MIN_PREFIX_LENGTH; length < firstWord.length; length++) {
    terms.push({
      text: firstWord.slice(0, length),
      start: 0,
      end: 1,
      lastWordOffset: 0,
      isPrefix: true,
    });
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
  return listTerms(listTitleWords(drink)).map(({ text }) => text);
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
  const miniSearch = new MiniSearch({
    fields: ['text'],
    tokenize: text => text.split(' '),
    processTerm: term => term,
  });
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
    const brand = getOrCreateBrand(brandWords.join(''));
    const can = {
      id: cans.length,
      sizeMl: drink.sizeMl,
      brand,
      brandWordCount: brandWords.length,
      words,
      terms: [...listTerms(words), ...listPrefixTerms(words)],
      drinks: [],
      rowCounts: { total: 0 },
    };
    cans.push(can);
    miniSearch.add({ id: can.id, text: can.terms.map(({ text }) => text).join(' ') });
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

  /** Returns `{ can, terms }` for each can with a term that matches. `options` are MiniSearch's. */
  function findTerms(text, options) {
    indexRows();
    return miniSearch.search(text, options).map(result => ({
      can: cans[result.id],
      terms: cans[result.id].terms.filter(term => result.terms.includes(term.text)),
    }));
  }

  function listCans() {
    indexRows();
    return cans;
  }

  return { indexRows, findTerms, listCans };
}
