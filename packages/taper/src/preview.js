import { addDays, DAYS_PER_WEEK, DAYS_PER_YEAR } from './days.js';
import { roundMoney } from './prices.js';
import { weeklyQuotas } from './quotas.js';
import { deriveWeeks } from './weeks.js';

/**
 * Projects a new plan, assuming that each quota is used exactly. `finishDate` is the first day at
 * the target, `savedDuringTaper` the money saved before it, and `savedPerYear` that of a year after it.
 */
export function previewPlan(plan) {
  const { baselinePerWeek, pricePerCan, startDate } = plan;
  const weeks = weeklyQuotas(plan).map((quota, index) => ({
    index,
    startDate: addDays(startDate, index * DAYS_PER_WEEK),
    quota,
  }));
  const targetWeek = weeks.at(-1);
  const cansDuringTaper = weeks
    .slice(0, -1)
    .reduce((total, week) => total + baselinePerWeek - week.quota, 0);
  const cansPerYear = ((baselinePerWeek - targetWeek.quota) * DAYS_PER_YEAR) / DAYS_PER_WEEK;
  return {
    weeks,
    finishDate: targetWeek.startDate,
    savedDuringTaper: roundMoney(cansDuringTaper * pricePerCan),
    savedPerYear: roundMoney(cansPerYear * pricePerCan),
  };
}

/**
 * Returns the weeks that `progress` would have under `plan`, without reading the logs again. The
 * result can be passed to `listPlannedWeeks`, `getFinishWeek` and `getWeekOf`.
 */
export function previewPlanChange(progress, plan) {
  return deriveWeeks(plan, progress.daily.usage, progress.currentWeek.index);
}
