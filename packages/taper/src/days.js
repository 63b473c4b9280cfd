// A day is a 'YYYY-MM-DD' string with no time zone. The conversions use integer arithmetic because
// they run once per log, and Date objects are slow on Hermes.

export const DAYS_PER_WEEK = 7;
export const DAYS_PER_YEAR = 365;

const EPOCH_YEAR = 1970;
const EPOCH_WEEKDAY_INDEX = 3;
const MEAN_DAYS_PER_YEAR = 365.2425;
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const ZERO_CHAR_CODE = '0'.charCodeAt(0);

function isLeapYear(year) {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

function countLeapYearsThrough(year) {
  return Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);
}

const LEAP_YEARS_BEFORE_EPOCH = countLeapYearsThrough(EPOCH_YEAR);

function getMonthStartEpochDay(year, month) {
  const leapDayCount = countLeapYearsThrough(year - 1) + (month > 2 && isLeapYear(year) ? 1 : 0);
  const commonDayCount = (year - EPOCH_YEAR) * DAYS_PER_YEAR + DAYS_BEFORE_MONTH[month - 1];
  return commonDayCount + leapDayCount - LEAP_YEARS_BEFORE_EPOCH;
}

function parseTwoDigits(text, offset) {
  const tens = text.charCodeAt(offset) - ZERO_CHAR_CODE;
  const ones = text.charCodeAt(offset + 1) - ZERO_CHAR_CODE;
  return tens * 10 + ones;
}

export function formatTwoDigits(value) {
  return value < 10 ? `0${value}` : String(value);
}

/** Formats a calendar date as a day; `month` is 1 for January. */
export function formatIsoDay(year, month, dayOfMonth) {
  return `${year}-${formatTwoDigits(month)}-${formatTwoDigits(dayOfMonth)}`;
}

/** Returns the number of days from 1970-01-01 to `day`. */
export function parseEpochDay(day) {
  const year = parseTwoDigits(day, 0) * 100 + parseTwoDigits(day, 2);
  return getMonthStartEpochDay(year, parseTwoDigits(day, 5)) + parseTwoDigits(day, 8) - 1;
}

/** The inverse of `parseEpochDay`. */
export function formatEpochDay(epochDay) {
  // Starts from an upper bound and decrements until the month begins on or before `epochDay`.
  let year = EPOCH_YEAR + Math.floor(epochDay / MEAN_DAYS_PER_YEAR) + 1;
  while (getMonthStartEpochDay(year, 1) > epochDay) year--;
  let month = 12;
  while (getMonthStartEpochDay(year, month) > epochDay) month--;
  return formatIsoDay(year, month, epochDay - getMonthStartEpochDay(year, month) + 1);
}

export function addDays(day, count) {
  return formatEpochDay(parseEpochDay(day) + count);
}

/** Returns `to` minus `from` in days, which is negative when `to` is earlier. */
export function countDaysBetween(from, to) {
  return parseEpochDay(to) - parseEpochDay(from);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(day) {
  const remainder = (parseEpochDay(day) + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns `day`, or the plan's first day if `day` is earlier (after travel or a clock change). */
export function clampDayToPlan(plan, day) {
  return day < plan.startDate ? plan.startDate : day;
}
