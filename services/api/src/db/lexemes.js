import { listIndexTerms, SIZE_TOLERANCE } from '@dwindle/catalog';
import { LIMITS } from '@dwindle/schemas';

// Unicode folding can lengthen a word, and PostgreSQL rejects a lexeme of 2 kB.
const MAX_LEXEME_LENGTH = 200;

// Folded terms contain no quotes or backslashes, so they need no escaping.
function quoteLexeme(term) {
  return `'${term.slice(0, MAX_LEXEME_LENGTH)}'`;
}

// Folded terms contain no colon either, so a size never collides with a word.
function getSizeTerm(sizeMl) {
  return `ml:${sizeMl}`;
}

function listSimilarSizes(sizeMl) {
  const minimum = Math.max(LIMITS.sizeMl.min, Math.ceil(sizeMl / (1 + SIZE_TOLERANCE)));
  const maximum = Math.min(LIMITS.sizeMl.max, Math.floor(sizeMl / (1 - SIZE_TOLERANCE)));
  return Array.from({ length: maximum - minimum + 1 }, (_value, index) => minimum + index);
}

/** Returns the tsvector literal under which `drink` is indexed. */
export function createTsvector(drink) {
  return [...listIndexTerms(drink), getSizeTerm(drink.sizeMl)].map(quoteLexeme).join(' ');
}

/** Returns a tsquery literal that matches any of `lookups`, or any size that `token` may mean. */
export function createTsquery(token, lookups) {
  const sizeLookups = token.sizesMl
    .flatMap(listSimilarSizes)
    .map(sizeMl => ({ text: getSizeTerm(sizeMl) }));
  if (token.type === 'number') {
    sizeLookups.push({ text: getSizeTerm(token.text), isPrefix: true });
  }
  return [...lookups, ...sizeLookups]
    .map(({ text, isPrefix }) => quoteLexeme(text) + (isPrefix ? ':*' : ''))
    .join(' | ');
}

/** Returns a tsquery literal that matches all of `tsqueries`. */
export function createConjunction(tsqueries) {
  return tsqueries.map(tsquery => `(${tsquery})`).join(' & ');
}
