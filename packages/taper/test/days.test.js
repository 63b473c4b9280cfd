import { addDays, countDaysBetween, getWeekdayIndex } from '../src/index.js';
import { runInTimeZone } from './support/timeZone.js';

const SPANS = [
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -2, '2028-02-28'],
  ['2100-02-28', 1, '2100-03-01'],
  ['2027-01-06', 3653, '2037-01-06'],
];

test.each(SPANS)('%s plus %d days is %s', (day, count, expectedDay) => {
  expect(addDays(day, count)).toBe(expectedDay);
});

test.each(SPANS)('from %s it is %d days to %s', (from, expectedCount, to) => {
  expect(countDaysBetween(from, to)).toBe(expectedCount);
});

test.each([
  ['2027-01-04', 0],
  ['2027-01-10', 6],
  ['1969-12-23', 1],
])('%s has weekday index %d', (day, expectedIndex) => {
  expect(getWeekdayIndex(day)).toBe(expectedIndex);
});

test('a clock change does not affect the count of days', () => {
  const dayCount = runInTimeZone('America/New_York', taper =>
    taper.countDaysBetween('2027-03-08', '2027-03-15')
  );
  expect(dayCount).toBe(7);
});
