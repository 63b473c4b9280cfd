import { getDrinkTitle } from '../drinks.js';

// Model-labelled, folded words that identify a can but are not in its title: its colour or flavour.
const ALIASES_BY_TITLE = new Map([
  ['Monster Original', ['green']],
  ['Monster Lo-Carb', ['blue']],
  ['Monster Java', ['coffee']],
  ['Monster Mango Loco', ['blue']],
  ['Monster Juiced Mango Loco', ['blue']],
  ['Monster Pipeline Punch', ['pink']],
  ['Monster Ripper', ['yellow']],
  ['Monster The Doctor', ['yellow', 'rossi', 'vr46']],
  ['Monster Ultra', ['white']],
  ['Monster Zero Ultra', ['white']],
  ['Monster Ultra White', ['zero']],
  ['Monster Ultra Gold', ['yellow', 'pineapple']],
  ['Monster Ultra Paradise', ['green']],
  ['Monster Ultra Rosa', ['pink']],
  ['Monster Ultra Sunrise', ['orange']],
  ['Monster Ultra Violet', ['purple', 'grape']],
  ['Red Bull Amber Edition', ['strawberry', 'apricot']],
  ['Red Bull Blue Edition', ['blueberry']],
  ['Red Bull Coconut Edition', ['white']],
  ['Red Bull Green Edition', ['cactus', 'dragonfruit']],
  ['Red Bull Red Edition', ['watermelon']],
  ['Red Bull Sea Blue Edition', ['juneberry']],
  ['Red Bull Tropical Edition', ['yellow']],
  ['Red Bull White Edition', ['coconut']],
  ['Red Bull Yellow Edition', ['tropical']],
]);

export function listAliases(drink) {
  return ALIASES_BY_TITLE.get(getDrinkTitle(drink)) ?? [];
}
