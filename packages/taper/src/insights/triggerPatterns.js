import { DAYS_PER_WEEK, getWeekdayIndex } from '../days.js';
import { HOURS_PER_DAY } from './dayParts.js';

const MIN_PATTERN_EVENT_COUNT = 5;
const MIN_PEAK_EVENT_COUNT = 3;
const PEAK_WINDOW_HOURS = 3;
// An even spread puts about 19% of the events in 3 of 16 waking hours, and 14% on one weekday.
const MIN_PEAK_FRACTION = 0.4;

/** Returns `counts[weekdayIndex][hour]`, Monday first. The weekday is that of the event's `day`. */
export function countByWeekdayAndHour(events) {
  const counts = Array.from({ length: DAYS_PER_WEEK }, () => Array(HOURS_PER_DAY).fill(0));
  for (const { day, hour } of events) counts[getWeekdayIndex(day)][hour]++;
  return counts;
}

function countByIndex(events, length, getIndex) {
  const counts = Array(length).fill(0);
  for (const event of events) counts[getIndex(event)]++;
  return counts;
}

function isPeak(count, totalCount) {
  return count >= MIN_PEAK_EVENT_COUNT && count / totalCount >= MIN_PEAK_FRACTION;
}

/** The window wraps around midnight. `toHour` is exclusive, and `peakHour` has the most events. */
function createHourWindow(hourCounts, fromHour) {
  const hours = Array.from(
    { length: PEAK_WINDOW_HOURS },
    (_, offset) => (fromHour + offset) % HOURS_PER_DAY
  ).filter(hour => hourCounts[hour] > 0);
  const counts = hours.map(hour => hourCounts[hour]);
  return {
    fromHour,
    toHour: (hours.at(-1) + 1) % HOURS_PER_DAY,
    peakHour: hours[counts.indexOf(Math.max(...counts))],
    count: counts.reduce((total, count) => total + count, 0),
  };
}

/**
 * Returns `{ fromHour, toHour, peakHour, count, isPeak }` for the window of up to three hours with
 * the most events. `events` must not be empty.
 */
export function findPeakWindow(events) {
  const hourCounts = countByIndex(events, HOURS_PER_DAY, event => event.hour);
  const [peakWindow] = [...hourCounts.keys()]
    .filter(hour => hourCounts[hour] > 0)
    .map(hour => createHourWindow(hourCounts, hour))
    .sort((first, second) => second.count - first.count);
  return { ...peakWindow, isPeak: isPeak(peakWindow.count, events.length) };
}

function findPeakWeekday(events) {
  const counts = countByIndex(events, DAYS_PER_WEEK, event => getWeekdayIndex(event.day));
  const count = Math.max(...counts);
  const weekdayIndex = counts.indexOf(count);
  if (!isPeak(count, events.length) || counts.lastIndexOf(count) !== weekdayIndex) return null;

  // Events on a single date do not establish a weekday pattern.
  const days = events.map(event => event.day).filter(day => getWeekdayIndex(day) === weekdayIndex);
  return new Set(days).size > 1 ? { weekdayIndex, count } : null;
}

/**
 * Returns `{ hours, weekday }`: when `events` cluster, each null if nothing stands out. Returns null
 * for fewer than `MIN_PATTERN_EVENT_COUNT` events.
 */
export function findTriggerPattern(events) {
  if (events.length < MIN_PATTERN_EVENT_COUNT) return null;
  const hours = findPeakWindow(events);
  return { hours: hours.isPeak ? hours : null, weekday: findPeakWeekday(events) };
}
