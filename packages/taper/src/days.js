// A day is a 'YYYY-MM-DD' string with no time zone.

export const DAYS_PER_WEEK = 7;
export const DAYS_PER_YEAR = 365;

const MS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY_INDEX = 3;

// The conversions run for every log after every change, and dates are slow on Hermes, so they are
// memoized. Each cache has one entry per distinct day.
const epochDaysByDay = new Map();
const daysByEpochDay = new Map();

/** Returns the number of days from 1970-01-01 to `day`. */
export function parseEpochDay(day) {
  let epochDay = epochDaysByDay.get(day);
  if (epochDay === undefined) {
    epochDay = Date.parse(day) / MS_PER_DAY;
    epochDaysByDay.set(day, epochDay);
  }
  return epochDay;
}

/** The inverse of `parseEpochDay`. */
function formatEpochDay(epochDay) {
  let day = daysByEpochDay.get(epochDay);
  if (day === undefined) {
    [day] = new Date(epochDay * MS_PER_DAY).toISOString().split('T');
    daysByEpochDay.set(epochDay, day);
  }
  return day;
}

export function addDays(day, count) {
  return formatEpochDay(parseEpochDay(day) + count);
}

/** Returns `to` minus `from` in days, which is negative when `to` is earlier. */
export function countDaysBetween(from, to) {
  return parseEpochDay(to) - parseEpochDay(from);
}

/** Counts the days of a range; `from` and `to` are both included. */
export function countDaysInRange({ from, to }) {
  return countDaysBetween(from, to) + 1;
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
