const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const IGNORED_SYMBOLS = /['’‘`´™®©]/g;
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;
// Arabic-Indic, Persian and full-width digits. In each block, zero is at a multiple of 16.
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

// Letters that Unicode normalization does not decompose.
const ASCII_BY_LETTER = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i' };
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(ASCII_BY_LETTER).join('')}]`, 'g');

export function toAsciiDigits(text) {
  return text.replace(NON_ASCII_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

/** Returns lower-case words without accents or punctuation, separated by single spaces. */
export function foldText(text) {
  return text
    .replace(IGNORED_SYMBOLS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => ASCII_BY_LETTER[letter])
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

export function listFoldedWords(text) {
  return foldText(text).split(' ').filter(Boolean);
}
