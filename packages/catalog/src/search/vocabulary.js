import SearchableMap from 'minisearch/SearchableMap';

import { TRANSLATIONS } from './translations.js';

/** Words that don't distinguish one can from another, in a query or in a drink's name. */
export const STOP_WORDS = new Set([
  'and',
  'can',
  'cans',
  'drink',
  'drinks',
  'edition',
  'energy',
  'flavor',
  'flavour',
  'of',
  'the',
  // "Can" and "energy drink" in German, Finnish and Norwegian.
  'dose',
  'tolkki',
  'boks',
  'energiajuoma',
  'energidrikk',
]);

const MIN_STOP_WORD_PREFIX_LENGTH = 3;

export function isStopWordPrefix(text) {
  return (
    text.length >= MIN_STOP_WORD_PREFIX_LENGTH &&
    [...STOP_WORDS].some(word => word.startsWith(text))
  );
}

/** The name of a brand's plain can. */
export const PLAIN_NAME = 'original';

/** Tells whether a query that omits this title word still names the whole title. */
export function isOptionalWord(word) {
  return word === PLAIN_NAME || STOP_WORDS.has(word);
}

const MIN_COMPOUND_PART_LENGTH = 5;
// Shorter words are too often one edit from a translation: "sport" and "sort" (black).
const MIN_FUZZY_SYNONYM_LENGTH = 6;

// Folded terms. A term of two words is written without the space.
const SYNONYM_GROUPS = [
  ['sugarfree', 'zerosugar', 'nosugar', 'zero', 'nocalorie', 'diet', 'light', 'sf'],
  [PLAIN_NAME, 'classic', 'regular', 'normal', 'plain', 'og'],
  ['mountain', 'mtn', 'mt'],
  ['cocacola', 'coke'],
  ['redbull', 'rb'],
  ['7eleven', '711'],
  ['5', 'five'],
  ['hour', 'hr'],
];

function getSynonymGroup(term) {
  return SYNONYM_GROUPS.find(group => group.includes(term)) ?? [term];
}

const SYNONYMS_BY_TERM = SearchableMap.from([
  ...SYNONYM_GROUPS.flatMap(group =>
    group.map(term => [term, group.filter(other => other !== term)])
  ),
  ...Object.entries(TRANSLATIONS).flatMap(([englishTerm, translations]) =>
    translations.map(translation => [translation, getSynonymGroup(englishTerm)])
  ),
]);

/** Lists the synonyms and English translations of the folded `term`. */
export function listSynonyms(term) {
  return SYNONYMS_BY_TERM.get(term) ?? [];
}

/** Lists the synonyms of the last part of the compound `text`: "sauerkirsche" is a cherry. */
export function listSuffixSynonyms(text) {
  const suffixCount = text.length - MIN_COMPOUND_PART_LENGTH;
  return Array.from({ length: suffixCount }, (_value, index) => text.slice(index + 1)).flatMap(
    listSynonyms
  );
}

/** Like `listSynonyms`, for a `text` that is unfinished, misspelled or inflected. */
export function listFuzzySynonyms(text, maxEditDistance) {
  const editDistance = text.length < MIN_FUZZY_SYNONYM_LENGTH ? 0 : maxEditDistance;
  const similarTerms = [
    ...SYNONYMS_BY_TERM.atPrefix(text).keys(),
    ...SYNONYMS_BY_TERM.fuzzyGet(text, editDistance).keys(),
  ];
  return [...new Set(similarTerms.flatMap(listSynonyms))];
}
