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

// Folded terms. A term of two words is written without the space.
const SYNONYM_GROUPS = [
  [
    'sugarfree',
    'zerosugar',
    'nosugar',
    'zero',
    'nocalorie',
    'diet',
    'sf',
    'zuckerfrei',
    'sokeriton',
    'sukkerfri',
  ],
  [PLAIN_NAME, 'classic', 'regular', 'normal', 'plain', 'og'],
  ['mountain', 'mtn'],
  ['cocacola', 'coke'],
  ['5', 'five'],
];

const SYNONYMS_BY_TERM = new Map(
  SYNONYM_GROUPS.flatMap(group => group.map(term => [term, group.filter(other => other !== term)]))
);

export function listSynonyms(term) {
  return SYNONYMS_BY_TERM.get(term) ?? [];
}
