import fc from 'fast-check';

import { parseAmount } from '../src/index.js';

const LOCALES = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'ar-EG', 'fa-IR', 'bn-BD'];

describe.each(['en-US', 'de-DE', 'ar-EG'])('in %s', locale => {
  test.each(['1,49', '1.49', ' €1,49 ', '١٫٤٩', '１．４９', '1,49 kr.', 'R$ 1,49', '1.49 eur'])(
    '"%s" is 1.49',
    text => {
      expect(parseAmount(text, locale)).toBe(1.49);
    }
  );

  test.each([
    '1,5,2',
    'abc',
    '-3',
    '−3',
    '1e9',
    '',
    ' ',
    '.',
    '2k',
    '12abc',
    '1 2',
    '1.2.',
    '0x10',
    '1,234,56',
    '1/2',
  ])('"%s" is refused', text => {
    expect(parseAmount(text, locale)).toBeNull();
  });
});

test.each([
  ['1,200', 'en-US', 1200],
  ['1.200', 'de-DE', 1200],
  ['1 200,50', 'fr-FR', 1200.5],
  ['1.200', 'en-US', 1.2],
  ['1,200', 'de-DE', 1.2],
  ['0,500', 'en-US', 0.5],
  ['1.200,50', 'en-US', 1200.5],
  ['1,200,000', 'de-DE', 1_200_000],
  ['1,20,000', 'en-IN', 120_000],
  ['١٫٢٠٠', 'de-DE', 1.2],
  ['2.', 'en-US', 2],
  ['1,200.', 'en-US', 1200],
  [',5', 'de-DE', 0.5],
  ['$.50', 'en-US', 0.5],
  ['Rs.50', 'en-IN', 50],
  ['0', 'en-US', 0],
])('"%s" in %s is %d', (text, locale, expectedAmount) => {
  expect(parseAmount(text, locale)).toBe(expectedAmount);
});

test('text past the length limit is refused', () => {
  expect(parseAmount('1'.repeat(1_000_000), 'en-US')).toBeNull();
});

test('an amount formatted for a locale parses back', () => {
  const property = fc.property(fc.nat(), fc.constantFrom(...LOCALES), (thousandths, locale) => {
    const amount = thousandths / 1000;
    expect(parseAmount(amount.toLocaleString(locale), locale)).toBe(amount);
  });
  fc.assert(property, { seed: 2027, numRuns: 2000 });
});

test('any text gives null or a non-negative number', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."019.,' €-e٫") });
  const property = fc.property(textArbitrary, text => {
    expect(parseAmount(text, 'en-US') ?? 0).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, { seed: 2027, numRuns: 2000 });
});
