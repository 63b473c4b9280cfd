// Every phrase is a regular expression source over folded text: lower case, without accents or
// apostrophes.
const MAX_GAP_WORD_COUNT = 4;

function joinAlternatives(phrases) {
  return `(?:${phrases.join('|')})`;
}

/** Returns a pattern that matches any of `phrases` as whole words. */
export function createPhrasePattern(phrases) {
  return new RegExp(`\\b${joinAlternatives(phrases)}\\b`);
}

/** Returns a pattern for one phrase of each list, in either order, close together in a sentence. */
export function createProximityPattern(firstPhrases, secondPhrases) {
  const gap = `(?: \\w+){0,${MAX_GAP_WORD_COUNT}} `;
  const [first, second] = [firstPhrases, secondPhrases].map(joinAlternatives);
  return createPhrasePattern([first + gap + second, second + gap + first]);
}

/** 120 to 249 beats a minute. */
export const HIGH_PULSE = '(?:1[2-9]|2[0-4])\\d';

/** 6 to 99 cans or pills. */
export const HIGH_COUNT = '(?:[6-9]|[1-9]\\d)';
