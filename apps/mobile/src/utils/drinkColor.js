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

const BRAND_COLORS = [
  CAN_COLORS.blue,
  CAN_COLORS.red,
  CAN_COLORS.purple,
  CAN_COLORS.orange,
  CAN_COLORS.teal,
];

/** Returns a stable can colour: by flavour where the name has one, otherwise by brand. */
export function getDrinkColor({ brand, name }) {
  const match = COLOR_BY_NAME_PATTERN.find(([pattern]) => pattern.test(name));
  if (match) return match[1];

  const hash = [...(brand || name)].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return BRAND_COLORS[hash % BRAND_COLORS.length];
}
