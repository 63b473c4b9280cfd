import { getDailyShare } from './quotas.js';

/** A day is kept when it is within its daily share and is no slip day. */
export function isDayKept(daily, dayIndex) {
  const isWithinShare = daily.usage[dayIndex] <= getDailyShare(daily.quotas[dayIndex]);
  return isWithinShare && daily.slipFlags[dayIndex] === 0;
}

/** Counts runs of kept finished days. Today adds nothing yet, but it can end the current run. */
export function countStreaks(daily, todayIndex) {
  let runLength = 0;
  let longestStreak = 0;
  for (let dayIndex = 0; dayIndex < todayIndex; dayIndex++) {
    runLength = isDayKept(daily, dayIndex) ? runLength + 1 : 0;
    longestStreak = Math.max(longestStreak, runLength);
  }
  return { currentStreak: isDayKept(daily, todayIndex) ? runLength : 0, longestStreak };
}
