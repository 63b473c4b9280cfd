import { DAYS_PER_WEEK, DAYS_PER_YEAR } from './days.js';
import { roundMoney } from './prices.js';
import { deriveProgress } from './progress.js';
import { deriveWeeks, getFinishWeek, listPlannedWeeks } from './weeks.js';

/**
 * Projects a new plan, assuming that each remaining quota is used exactly. `finishDate` is the first
 * day at the target, `savedDuringTaper` the money saved before it, and `savedPerYear` that of a year
 * after it. For a plan that starts before `today`, `records` has the usage since then.
 */
export function previewPlan(plan, records = { drinkLogs: [], skips: [] }, today = plan.startDate) {
  const { baselinePerWeek, pricePerCan } = plan;
  const progress = deriveProgress({ ...records, plan }, today);
  const targetWeek = getFinishWeek(progress);
  const weeks = listPlannedWeeks(progress).slice(0, targetWeek.index + 1);
  const cansDuringTaper = weeks
    .slice(0, -1)
    .map(week => (week.index < progress.currentWeek.index ? week.used : week.quota))
    .reduce((total, usage) => total + baselinePerWeek - usage, 0);
  const cansPerYear = ((baselinePerWeek - targetWeek.quota) * DAYS_PER_YEAR) / DAYS_PER_WEEK;
  return {
    weeks,
    finishDate: targetWeek.startDate,
    savedDuringTaper: roundMoney(Math.max(0, cansDuringTaper) * pricePerCan),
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
