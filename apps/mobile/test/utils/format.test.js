import { createFormatters } from '../../src/utils/format';
import { UK_LOCALE } from '../support/locale';

const TODAY = '2027-01-06';
const US_LOCALE = { languageTag: 'en-US', regionCode: 'US', uses24HourClock: false };
const GERMAN_LOCALE = { languageTag: 'de-DE', regionCode: 'DE', uses24HourClock: true };

const britishFormatters = createFormatters(UK_LOCALE, 'GBP', TODAY);
const americanFormatters = createFormatters(US_LOCALE, 'USD', TODAY);

test.each([
  ['USD', 10, '$10.00'],
  ['JPY', 840, '¥840'],
  ['BHD', 3, 'BHD\u00a03.000'],
])('%s amounts have the decimals of that currency', (currency, amount, expected) => {
  expect(createFormatters(US_LOCALE, currency, TODAY).formatMoney(amount)).toBe(expected);
});

test('cans use the decimal separator of the locale', () => {
  expect(createFormatters(GERMAN_LOCALE, 'EUR', TODAY).formatCans(5.5)).toBe('5,5 cans');
});

test.each([
  [0.5, '½ can'],
  [1, '1 can'],
  [1.5, '1½ cans'],
])('a portion of %d reads "%s"', (portion, expected) => {
  expect(britishFormatters.formatPortionCans(portion)).toBe(expected);
});

test.each([
  ['2027-11-30', '30 Nov'],
  ['2026-12-30', '30 Dec'],
  ['2026-06-01', '1 Jun 2026'],
  ['2028-01-06', '6 Jan 2028'],
])('%s reads "%s", with the year only when it is not obvious', (day, expected) => {
  expect(britishFormatters.formatDay(day)).toBe(expected);
});

test('the month comes first in the United States', () => {
  expect(americanFormatters.formatLongDay('2028-04-21')).toBe('April 21, 2028');
});

test('a range within one month names the month once', () => {
  expect(britishFormatters.formatDayRange('2027-01-14', '2027-01-20')).toBe('14 to 20 Jan');
});

test('a range shows the year at both ends or at neither', () => {
  expect(britishFormatters.formatDayRange('2027-01-07', '2028-02-09')).toBe(
    '7 Jan 2027 to 9 Feb 2028'
  );
});

test.each([
  ['00:30', '12:30 AM'],
  ['12:00', '12:00 PM'],
  ['23:05', '11:05 PM'],
])('%s reads "%s" on a 12-hour clock', (time, expected) => {
  expect(americanFormatters.formatTime(time)).toBe(expected);
});
