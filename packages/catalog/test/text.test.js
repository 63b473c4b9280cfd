import { foldText, parseQuery, parseSizeMl } from '../src/index.js';

test.each([
  ['Açaí', 'acai'],
  ['PÄNDY', 'pandy'],
  ['Blåbær & Jordbær', 'blabaer jordbaer'],
  ['Weißer Pfirsich', 'weisser pfirsich'],
  ['Scheckter’s™', 'scheckters'],
  ['  5-hour\u0000%Energy ', '5 hour energy'],
  ['Адреналин', 'адреналин'],
])('foldText folds %j to %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['500ml', 500],
  ['0,5 l', 500],
  ['33 cl', 330],
  ['8.4 FL. OZ.', 248],
  ['16oz', 473],
  ['500', null],
  ['one can', null],
])('parseSizeMl reads %j as %j', (text, expected) => {
  expect(parseSizeMl(text)).toBe(expected);
});

test.each([
  ['Monster Energy Drink', ['monster']],
  ['monsterenergy', ['monster']],
  ['monster ene', ['monster']],
  ['redbull250ml', ['redbull']],
  ['monster 16 fl oz 160mg', ['monster']],
  ['c4 vr46', ['c4', 'vr46']],
])('parseQuery reduces %j to the words %j', (query, expected) => {
  const words = parseQuery(query).filter(({ type }) => type === 'word');

  expect(words.map(({ text }) => text)).toEqual(expected);
});
