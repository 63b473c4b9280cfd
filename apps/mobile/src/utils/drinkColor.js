import { getDrinkTitle } from '@dwindle/catalog';

const CAN_COLORS = {
  teal: '#2A9187',
  pink: '#DB5A9A',
  blue: '#4A6FD8',
  orange: '#EBA23A',
  green: '#5BAA46',
  purple: '#7E5BD0',
  red: '#D9534A',
  silver: '#8C99A8',
};

// The first matching pattern wins, so flavours come before "zero" and "sugar free".
const COLOR_BY_NAME_PATTERN = [
  [/grape\b|violet|purple|acai|currant/i, CAN_COLORS.purple],
  [/blue|arctic|frost/i, CAN_COLORS.blue],
  [/berry|pink|rosa|guava|punch/i, CAN_COLORS.pink],
  [/cherry|melon|\bred\b|cola/i, CAN_COLORS.red],
  [/mango|orange|peach|tropic|pineapple|gold|yellow|apricot|lemon/i, CAN_COLORS.orange],
  [/lime|apple|kiwi|green|mint|pear|citrus/i, CAN_COLORS.green],
  [/zero|sugar.?free|white|ultra|light/i, CAN_COLORS.silver],
];

const COLOR_BY_TITLE = new Map([
  ['Red Bull Original', CAN_COLORS.blue],
  ['Monster Original', CAN_COLORS.teal],
]);

const FALLBACK_COLORS = [
  CAN_COLORS.blue,
  CAN_COLORS.red,
  CAN_COLORS.purple,
  CAN_COLORS.orange,
  CAN_COLORS.teal,
];

/** Returns a stable can colour: by flavour where the name has one, otherwise by title. */
export function getDrinkColor(drink) {
  const match = COLOR_BY_NAME_PATTERN.find(([pattern]) => pattern.test(drink.name));
  if (match) return match[1];

  const title = getDrinkTitle(drink);
  const hash = [...title].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return COLOR_BY_TITLE.get(title) ?? FALLBACK_COLORS[hash % FALLBACK_COLORS.length];
}
