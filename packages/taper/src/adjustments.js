import { LIMITS } from '@dwindle/schemas';

import { clampDayToPlan, DAYS_PER_WEEK } from './days.js';
import { getTargetQuota, QUOTA_STEP, roundUpToHalf } from './quotas.js';
import { sumRange } from './usage.js';

/** The inclusive range of a schedule's base. */
export const BASE_PER_WEEK_RANGE = { min: QUOTA_STEP, max: LIMITS.cansPerDay.max * DAYS_PER_WEEK };

function assertGoal(basePerWeek, { goalType, targetPerWeek }) {
  const { min, max } = BASE_PER_WEEK_RANGE;
  if (!(basePerWeek >= min && basePerWeek <= max)) {
    throw new RangeError(`basePerWeek must be from ${min} to ${max}, received ${basePerWeek}.`);
  }
  const isTargetValid =
    targetPerWeek > 0 && targetPerWeek < basePerWeek && targetPerWeek % QUOTA_STEP === 0;
  if (goalType === 'reduce' && !isTargetValid) {
    throw new RangeError(
      `targetPerWeek must be a multiple of ${QUOTA_STEP} above 0 and below ${basePerWeek}, ` +
        `received ${targetPerWeek}.`
    );
  }
}

/** During week 0 the set-up can be replaced outright. */
export function isSetUpCorrectable(progress) {
  return progress.currentWeek.index === 0;
}

/** Returns the plan as if it had been set up with these answers from its first day. */
export function applySetUp(plan, setUp) {
  const { baselinePerWeek, goalType, paceFactor, pricePerCan } = setUp;
  assertGoal(baselinePerWeek, setUp);
  return {
    ...plan,
    baselinePerWeek,
    goalType,
    targetPerWeek: getTargetQuota(setUp),
    paceFactor,
    pricePerCan,
    prices: [],
    schedules: [],
  };
}

/**
 * Returns the plan with the week of `today` as step 0 of a new schedule, which replaces one from
 * the same day. `adjustment.basePerWeek` is raised if necessary to stay above the target.
 */
export function applyAdjustment(plan, adjustment, today) {
  const { goalType, paceFactor } = adjustment;
  const targetPerWeek = getTargetQuota(adjustment);
  const basePerWeek = Math.max(adjustment.basePerWeek, targetPerWeek + QUOTA_STEP);
  assertGoal(basePerWeek, adjustment);
  const from = clampDayToPlan(plan, today);
  const earlierSchedules = (plan.schedules ?? []).filter(schedule => schedule.from < from);
  return {
    ...plan,
    schedules: [...earlierSchedules, { from, basePerWeek, goalType, targetPerWeek, paceFactor }],
  };
}

/** False when `adjustment` only restates the schedule in force. Pace has no effect at the target. */
export function isScheduleChanged({ currentWeek, schedule, isAtTarget }, adjustment) {
  return (
    adjustment.basePerWeek !== currentWeek.quota ||
    getTargetQuota(adjustment) !== getTargetQuota(schedule) ||
    (adjustment.paceFactor !== schedule.paceFactor && !isAtTarget)
  );
}

/**
 * Returns the cans of the last seven days, rounded up to 0.5, as a suggested base. Today is
 * unfinished, so the seven days end today or yesterday, whichever total is higher.
 */
export function getRecentIntake({ daily, dayIndex }) {
  const throughYesterday = sumRange(daily.usage, dayIndex - DAYS_PER_WEEK, dayIndex);
  const throughToday = sumRange(daily.usage, dayIndex + 1 - DAYS_PER_WEEK, dayIndex + 1);
  return Math.min(BASE_PER_WEEK_RANGE.max, roundUpToHalf(Math.max(throughYesterday, throughToday)));
}
