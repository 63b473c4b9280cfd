import { formatDrinkFacts } from '../../src/utils/drinkFacts';
import { createNumberFormatters } from '../../src/utils/format';

const formatters = createNumberFormatters('en-GB', 'GBP');
const DRINK = { sizeMl: 250, caffeineMg: 80, market: 'UK', caffeineBasis: 'product' };

test('a figure derived from a product line reads "about"', () => {
  expect(formatDrinkFacts({ ...DRINK, caffeineBasis: 'line' }, formatters)).toBe(
    '250 ml · about 80 mg'
  );
});

test.each([
  [250, '250 ml (8.4 oz) · 80 mg'],
  [473, '473 ml (16 oz) · 80 mg'],
])('a US can of %i ml shows the ounces on its label', (sizeMl, expected) => {
  expect(formatDrinkFacts({ ...DRINK, market: 'US', sizeMl }, formatters)).toBe(expected);
});
