import { countDaysBetween } from './days.js';
import { getPriceOn, roundMoney } from './prices.js';
import { getDailyShare } from './quotas.js';
import { isDayKept } from './streaks.js';
import { getWeekOf } from './weeks.js';

function getCansAvoidedAt(progress, dayIndex) {
  if (dayIndex === progress.dayIndex) return progress.cansAvoidedToday;
  return progress.dailyBaseline - progress.daily.usage[dayIndex];
}

/**
 * Summarizes any day in constant time. A day before the plan or after today is not evaluated: it is
 * neither kept nor a slip day, and it saves nothing. `cansAvoided` and `saved` can be negative.
 */
export function getDaySummary(progress, day) {
  const { plan, daily } = progress;
  const dayIndex = countDaysBetween(plan.startDate, day);
  const isFuture = dayIndex > progress.dayIndex;
  const isEvaluated = dayIndex >= 0 && !isFuture;
  const cansAvoided = isEvaluated ? getCansAvoidedAt(progress, dayIndex) : 0;
  return {
    day,
    usage: daily.usage[dayIndex] ?? 0,
    caffeineMg: daily.caffeineMg[dayIndex] ?? 0,
    share: getDailyShare(daily.quotas[dayIndex] ?? getWeekOf(progress, day).quota),
    isKept: isEvaluated && isDayKept(daily, dayIndex),
    isSlipDay: isEvaluated && daily.slipFlags[dayIndex] === 1,
    isEstimate: daily.estimateFlags[dayIndex] === 1,
    isFuture,
    cansAvoided,
    saved: roundMoney(cansAvoided * getPriceOn(plan, day)),
  };
}

/** Counts the finished days in a row without a can, ending yesterday; 0 once today has one. */
export function countDaysFree({ daily, dayIndex: todayIndex }) {
  if (daily.usage[todayIndex] > 0) return 0;
  let firstFreeIndex = todayIndex;
  while (firstFreeIndex > 0 && daily.usage[firstFreeIndex - 1] === 0) firstFreeIndex--;
  return todayIndex - firstFreeIndex;
}
