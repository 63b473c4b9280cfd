import { addDays, clampDayToPlan, countDaysBetween } from './days.js';

const MAX_BACKDATE_DAYS = 7;

function formatTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns `{ at, day, time }` for `date` on the device's clock. */
export function createMoment(date, dayStartHour = 0) {
  const calendarDay = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(formatTwoDigits)
    .join('-');
  return {
    at: date.toISOString(),
    day: date.getHours() < dayStartHour ? addDays(calendarDay, -1) : calendarDay,
    time: [date.getHours(), date.getMinutes()].map(formatTwoDigits).join(':'),
  };
}

function createLocalDate(calendarDay, hour, minute) {
  const [year, month, dayOfMonth] = calendarDay.split('-').map(Number);
  return new Date(year, month - 1, dayOfMonth, hour, minute);
}

/** Returns the moment at `time` within `day`. Before `dayStartHour`, that is on the next date. */
export function createBackdatedMoment(day, time, dayStartHour = 0) {
  const [hour, minute] = time.split(':').map(Number);
  const calendarDay = hour < dayStartHour ? addDays(day, 1) : day;
  return { at: createLocalDate(calendarDay, hour, minute).toISOString(), day, time };
}

/** Returns the Date at which `day` begins in the device's time zone. */
export function getDayStart(day, dayStartHour = 0) {
  return createLocalDate(day, dayStartHour, 0);
}

/** Lists the days that a log may be dated, today first. */
export function listLoggableDays(plan, today) {
  const lastDay = clampDayToPlan(plan, today);
  const earlierDayCount = Math.min(MAX_BACKDATE_DAYS, countDaysBetween(plan.startDate, lastDay));
  return Array.from({ length: earlierDayCount + 1 }, (_, offset) => addDays(lastDay, -offset));
}

/** Orders records by `at`. */
export function compareByInstant(first, second) {
  if (first.at === second.at) return 0;
  return first.at < second.at ? -1 : 1;
}

/** Orders records by `day`, then by `at`. */
export function compareByTime(first, second) {
  if (first.day !== second.day) return first.day < second.day ? -1 : 1;
  return compareByInstant(first, second);
}
