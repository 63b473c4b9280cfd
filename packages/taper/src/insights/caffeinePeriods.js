import { addDays, countDaysInRange } from '../days.js';
import { getDaySummary } from '../daySummary.js';
import { getLimitLevel } from '../limits.js';
import { getWeekOf, getWeekRange } from '../weeks.js';

export const MIN_TREND_DAY_COUNT = 3;

/** True from the third day of the plan, when trends, the projection and tips are first shown. */
export function hasTrendData(progress) {
  return progress.dayIndex + 1 >= MIN_TREND_DAY_COUNT;
}

function getMonthRange(day) {
  const [year, month] = day.split('-');
  // Day 0 of the following month is the last day of this one.
  const dayCount = new Date(Date.UTC(Number(year), Number(month), 0)).getUTCDate();
  return { from: `${year}-${month}-01`, to: `${year}-${month}-${dayCount}` };
}

function getPeriodRange(progress, unit, day) {
  if (unit === 'day') return { from: day, to: day };
  if (unit === 'month') return getMonthRange(day);
  return getWeekRange(getWeekOf(progress, day));
}

function getCaffeineDay(progress, day) {
  const { plan } = progress;
  const { usage, caffeineMg, isEstimate, isFuture } = getDaySummary(progress, day);
  // A future day has usage when a drink was logged before flying west.
  const isTracked = day >= plan.startDate && (!isFuture || usage > 0);
  const level = isTracked ? getLimitLevel(caffeineMg, plan.dailyLimitMg) : null;
  return { day, usage, caffeineMg, isEstimate, level };
}

function sumField(days, fieldName) {
  return days.reduce((total, day) => total + day[fieldName], 0);
}

/**
 * Returns the caffeine of the day, plan week or calendar month that contains `day`; `unit` is
 * 'day', 'week' or 'month'.
 *
 * - `days` has every day of the period. One before the plan or in the future has `level: null`.
 * - `averageMg` is per finished day, and null without one.
 * - `previousDay` and `nextDay` lie in the adjacent periods, and are null where the plan has none.
 */
export function getCaffeinePeriod(progress, unit, day) {
  const { plan, today } = progress;
  const { from, to } = getPeriodRange(progress, unit, day);
  const days = Array.from({ length: countDaysInRange({ from, to }) }, (_, offset) =>
    getCaffeineDay(progress, addDays(from, offset))
  );
  const finishedDays = days.filter(entry => entry.day >= plan.startDate && entry.day < today);
  const caffeineMg = sumField(days, 'caffeineMg');
  const limitMg = plan.dailyLimitMg * days.length;

  return {
    unit,
    from,
    to,
    days,
    usage: sumField(days, 'usage'),
    caffeineMg,
    limitMg,
    level: getLimitLevel(caffeineMg, limitMg),
    hasEstimate: days.some(entry => entry.isEstimate),
    averageMg:
      finishedDays.length > 0 ? sumField(finishedDays, 'caffeineMg') / finishedDays.length : null,
    previousDay: from > plan.startDate ? addDays(from, -1) : null,
    nextDay: to < today ? addDays(to, 1) : null,
  };
}

/**
 * Returns the change in the daily average since the previous period, in whole percent (-25 is a
 * quarter less). Returns null if either period has no average, or the previous average is 0.
 */
export function getCaffeineTrend(progress, period) {
  if (period.previousDay === null || period.averageMg === null) return null;
  const previous = getCaffeinePeriod(progress, period.unit, period.previousDay);
  if (!previous.averageMg) return null;
  return Math.round((100 * period.averageMg) / previous.averageMg) - 100;
}
