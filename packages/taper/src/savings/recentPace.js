import { addDays, DAYS_PER_YEAR } from '../days.js';
import { getDaySummary } from '../daySummary.js';
import { roundMoney } from '../prices.js';

export const RECENT_PACE_DAY_COUNT = 14;

/** Returns `ceil(amount / increment)` without floating-point error, or null if `increment` <= 0. */
export function countIncrements(amount, increment) {
  return increment > 0 ? Math.ceil(roundMoney(amount / increment)) : null;
}

/** Averages the last 14 finished days, or all if fewer. Can be negative; 0 on the first day. */
export function getAverageDailySavings(progress) {
  const dayCount = Math.min(progress.dayIndex, RECENT_PACE_DAY_COUNT);
  if (dayCount === 0) return 0;

  let total = 0;
  for (let offset = 1; offset <= dayCount; offset++) {
    total += getDaySummary(progress, addDays(progress.today, -offset)).saved;
  }
  return roundMoney(total) / dayCount;
}

export function getYearlyProjection(progress) {
  return Math.max(0, roundMoney(getAverageDailySavings(progress) * DAYS_PER_YEAR));
}

/** Counts the days to save `amount` at the recent average; null if that is not positive. */
export function countDaysAtRecentPace(progress, amount) {
  return countIncrements(amount, getAverageDailySavings(progress));
}
