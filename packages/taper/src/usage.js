import { DAYS_PER_WEEK, parseEpochDay } from './days.js';

export const PORTIONS = [0.25, 0.5, 0.75, 1, 1.5, 2];

/**
 * Returns the day index (0 on `startDate`) of each record. A record dated before `startDate`,
 * which travel on the first day can cause, gets index 0.
 */
export function listDayIndexes(records, startDate) {
  const startEpochDay = parseEpochDay(startDate);
  return records.map(record => Math.max(0, parseEpochDay(record.day) - startEpochDay));
}

/** Sums cans and caffeine into arrays of length `dayCount`, indexed by day index. */
export function sumDailyUsage({ drinkLogs, logDayIndexes, estimates, startDate, dayCount }) {
  const usage = new Float64Array(dayCount);
  const caffeineMg = new Float64Array(dayCount);
  const estimateFlags = new Uint8Array(dayCount);

  for (let logIndex = 0; logIndex < drinkLogs.length; logIndex++) {
    const dayIndex = logDayIndexes[logIndex];
    if (dayIndex >= dayCount) continue;
    usage[dayIndex] += drinkLogs[logIndex].portion;
    caffeineMg[dayIndex] += drinkLogs[logIndex].caffeineMg;
  }

  const startEpochDay = parseEpochDay(startDate);
  for (const estimate of estimates) {
    const firstIndex = Math.max(0, parseEpochDay(estimate.from) - startEpochDay);
    const lastIndex = Math.min(dayCount - 1, parseEpochDay(estimate.to) - startEpochDay);
    for (let dayIndex = firstIndex; dayIndex <= lastIndex; dayIndex++) {
      // An estimate is the day's total, so it includes cans logged from the watch or back-dated.
      const unloggedCans = Math.max(0, estimate.cansPerDay - usage[dayIndex]);
      usage[dayIndex] += unloggedCans;
      caffeineMg[dayIndex] += unloggedCans * estimate.caffeineMgPerCan;
      estimateFlags[dayIndex] = 1;
    }
  }

  return { usage, caffeineMg, estimateFlags };
}

/** Sums a daily array from `startIndex` (0 if negative) up to, but not including, `endIndex`. */
export function sumRange(values, startIndex, endIndex) {
  return values
    .subarray(Math.max(0, startIndex), endIndex)
    .reduce((total, value) => total + value, 0);
}

export function sumWeek(values, weekIndex) {
  return sumRange(values, weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK);
}
