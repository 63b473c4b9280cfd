import { LIMITS } from '@dwindle/schemas';

import { clampDayToPlan, DAYS_PER_WEEK } from './days.js';
import { getTargetQuota, QUOTA_STEP, roundUpToHalf } from './quotas.js';
import { sumRange } from './usage.js';

/** The inclusive range of a schedule's base. */
export const BASE_PER_WEEK_RANGE = { min: QUOTA_STEP, max: LIMITS.cansPerDay.max * DAYS_PER_WEEK };

/** Returns the inclusive range of a reduce target. It is empty when `basePerWeek` is 0.5. */
export function getTargetRange(basePerWeek) {
  return { min: QUOTA_STEP, max: basePerWeek - QUOTA_STEP };
}

function assertGoal(basePerWeek, { goalType, targetPerWeek }) {
  if (!(basePerWeek >= BASE_PER_WEEK_RANGE.min && basePerWeek <= BASE_PER_WEEK_RANGE.max)) {
    const { min, max } = BASE_PER_WEEK_RANGE;
    throw new RangeError(`basePerWeek must be from ${min} to ${max}, received ${basePerWeek}.`);
  }
  if (goalType === 'stop') return;
  const { min, max } = getTargetRange(basePerWeek);
  if (!(targetPerWeek >= min && targetPerWeek <= max && targetPerWeek % QUOTA_STEP === 0)) {
    throw new RangeError(
      `targetPerWeek must be a multiple of 0.5 from ${min} to ${max}, received ${targetPerWeek}.`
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
 * Returns the plan with the week of `today` as step 0 of a new schedule. It replaces a schedule
 * from the same day.
 */
export function applyAdjustment(plan, adjustment, today) {
  const { basePerWeek, goalType, paceFactor } = adjustment;
  assertGoal(basePerWeek, adjustment);
  const from = clampDayToPlan(plan, today);
  const targetPerWeek = getTargetQuota(adjustment);
  const earlierSchedules = (plan.schedules ?? []).filter(schedule => schedule.from < from);
  return {
    ...plan,
    schedules: [...earlierSchedules, { from, basePerWeek, goalType, targetPerWeek, paceFactor }],
  };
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
