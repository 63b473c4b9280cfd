import { addDays, countDaysBetween, getWeekdayIndex } from '../src/index.js';

const FIRST_DAY = '1960-01-01';
// 1960 to 2105, which includes the epoch, the leap year 2000 and the common year 2100.
const DATES = Array.from(
  { length: 53_000 },
  (_, offset) => new Date(Date.UTC(1960, 0, 1 + offset))
);
const DAYS = DATES.map(date => date.toISOString().slice(0, 10));

test('addDays agrees with Date on every day of 145 years', () => {
  expect(DAYS.filter((day, offset) => addDays(FIRST_DAY, offset) !== day)).toEqual([]);
});

test('countDaysBetween agrees with Date on every day of 145 years', () => {
  expect(DAYS.filter((day, offset) => countDaysBetween(FIRST_DAY, day) !== offset)).toEqual([]);
});

test('getWeekdayIndex counts from Monday', () => {
  expect(DAYS.map(getWeekdayIndex)).toEqual(DATES.map(date => (date.getUTCDay() + 6) % 7));
});

test('a negative count moves back across a leap day', () => {
  expect(addDays('2028-03-01', -2)).toBe('2028-02-28');
});
