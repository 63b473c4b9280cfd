import { countBadgeDays } from './badges.js';
import { sumCansAvoided } from './cansAvoided.js';
import { clampDayToPlan, countDaysBetween, DAYS_PER_WEEK } from './days.js';
import { getPriceOn } from './prices.js';
import { findSlips } from './slips.js';
import { countStreaks } from './streaks.js';
import { listDayIndexes, sumDailyUsage } from './usage.js';
import { deriveWeeks, getWeekIndex, isOverQuota } from './weeks.js';

const DAY_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

function assertDay(name, value) {
  if (!DAY_PATTERN.test(value)) {
    throw new TypeError(`${name} must be a 'YYYY-MM-DD' string, received ${value}.`);
  }
}

/**
 * Derives quotas, slips, streaks and savings from the records, which may be in any order. The time
 * taken is linear in the number of records plus the number of days.
 *
 * `daily` in the result holds typed arrays indexed by day index, up to the end of next week. Code
 * outside this package reads them through `getDaySummary`.
 */
export function deriveProgress({ plan, drinkLogs = [], skips = [], estimates = [] }, currentDay) {
  const { startDate } = plan;
  assertDay('plan.startDate', startDate);
  assertDay('currentDay', currentDay);

  const today = clampDayToPlan(plan, currentDay);
  const todayIndex = countDaysBetween(startDate, today);
  const weekIndex = getWeekIndex(todayIndex);
  const dayCount = (weekIndex + 2) * DAYS_PER_WEEK;

  const logDayIndexes = listDayIndexes(drinkLogs, startDate);
  const { usage, caffeineMg, estimateFlags } = sumDailyUsage({
    drinkLogs,
    logDayIndexes,
    estimates,
    startDate,
    dayCount,
  });
  const { quotas, ...weeklyProgress } = deriveWeeks(plan, usage, weekIndex);
  const { slipFlags, slipLogIds } = findSlips({ drinkLogs, logDayIndexes, usage, quotas });
  const daily = { usage, caffeineMg, estimateFlags, quotas, slipFlags };

  const finishedWeeks = weeklyProgress.weeks.slice(0, weekIndex);

  return {
    ...weeklyProgress,
    today,
    dayIndex: todayIndex,
    dayOfWeek: (todayIndex % DAYS_PER_WEEK) + 1,
    daily,
    weeksOnBudget: finishedWeeks.filter(week => !isOverQuota(week)).length,
    slipLogIds,
    badgeDays: countBadgeDays(daily, todayIndex),
    pricePerCan: getPriceOn(plan, today),
    ...countStreaks(daily, todayIndex),
    ...sumCansAvoided({ plan, usage, skips, today }),
  };
}
