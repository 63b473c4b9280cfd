import { getTargetQuota, weeklyQuotas } from './quotas.js';

/** Lists every schedule of a plan in date order, starting with the one from the set-up. */
export function listSchedules(plan) {
  const firstSchedule = {
    from: plan.startDate,
    basePerWeek: plan.baselinePerWeek,
    goalType: plan.goalType,
    targetPerWeek: getTargetQuota(plan),
    paceFactor: plan.paceFactor,
  };
  return [firstSchedule, ...(plan.schedules ?? [])];
}

/** Lists a schedule's quotas, from its base to the first at its target. */
export function listScheduleQuotas({ basePerWeek, goalType, targetPerWeek, paceFactor }) {
  return weeklyQuotas({ baselinePerWeek: basePerWeek, goalType, targetPerWeek, paceFactor });
}
