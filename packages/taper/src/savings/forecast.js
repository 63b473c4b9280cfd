import { DAYS_PER_WEEK } from '../days.js';
import { getDaySummary } from '../daySummary.js';
import { roundMoney } from '../prices.js';
import { listPlannedWeeks } from '../weeks.js';
import { getDeficit } from './goals.js';
import { countDaysAtRecentPace, countIncrements } from './recentPace.js';

/**
 * Lists the cans avoided on each unfinished day of `week`, assuming that each day uses a seventh of
 * the quota until the quota is exhausted. Logged usage and today's skips override the assumption.
 */
function listPlannedCansAvoided(progress, week) {
  const { daily, dailyBaseline, dayIndex: todayIndex, cansAvoidedToday } = progress;
  const startIndex = Math.max(todayIndex, week.index * DAYS_PER_WEEK);
  const endIndex = (week.index + 1) * DAYS_PER_WEEK;
  const dailyQuota = week.quota / DAYS_PER_WEEK;
  let unusedQuota = Math.max(0, week.quota - week.used);

  const cansAvoided = [];
  for (let dayIndex = startIndex; dayIndex < endIndex; dayIndex++) {
    const plannedUsage =
      dayIndex === todayIndex ? Math.min(dailyQuota, dailyBaseline - cansAvoidedToday) : dailyQuota;
    const loggedUsage = daily.usage[dayIndex] ?? 0;
    const furtherUsage = Math.min(unusedQuota, Math.max(0, plannedUsage - loggedUsage));
    unusedQuota -= furtherUsage;
    cansAvoided.push(dailyBaseline - loggedUsage - furtherUsage);
  }
  return cansAvoided;
}

/** Counts the days to add `amount` to `progress.netSaved` on plan; null if the plan never does. */
function countDaysOnPlan(progress, amount) {
  const { currentWeek, dailyBaseline, pricePerCan, today } = progress;
  const weeks = listPlannedWeeks(progress).slice(currentWeek.index);
  const dailyCansAvoided = weeks.flatMap(week => listPlannedCansAvoided(progress, week));

  // `dailyCansAvoided` starts with all of today, so the part already in the total is added back.
  let remainingAmount = amount + getDaySummary(progress, today).saved;
  for (const [offset, cansAvoided] of dailyCansAvoided.entries()) {
    remainingAmount -= cansAvoided * pricePerCan;
    if (roundMoney(remainingAmount) <= 0) return offset + 1;
  }

  const dailySavingsAtTarget = (dailyBaseline - weeks.at(-1).quota / DAYS_PER_WEEK) * pricePerCan;
  const dayCountAtTarget = countIncrements(remainingAmount, dailySavingsAtTarget);
  return dayCountAtTarget === null ? null : dailyCansAvoided.length + dayCountAtTarget;
}

/**
 * Forecasts the active goal of `allocation`, the result of `deriveGoals`. Each count is null if the
 * goal is never reached that way. Days are counts from today, since they can exceed Date's range.
 */
export function forecastActiveGoal(progress, allocation) {
  const { remainingAmount } = allocation.activeGoal;
  if (remainingAmount === 0) return { canCount: 0, recentPaceDayCount: 0, planDayCount: 0 };

  const amountWithDeficit = remainingAmount + getDeficit(progress, allocation);
  return {
    canCount: countIncrements(amountWithDeficit, progress.pricePerCan),
    recentPaceDayCount: countDaysAtRecentPace(progress, remainingAmount),
    planDayCount: countDaysOnPlan(progress, amountWithDeficit),
  };
}
