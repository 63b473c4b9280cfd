import { addDays, countDaysBetween, DAYS_PER_WEEK } from './days.js';
import { getTargetQuota } from './quotas.js';
import { listScheduleQuotas, listSchedules } from './schedules.js';
import { sumWeek } from './usage.js';

export function getWeekIndex(dayIndex) {
  return Math.floor(dayIndex / DAYS_PER_WEEK);
}

/**
 * Applies the plan's schedules and holds to `usage`, the cans of each day of whole weeks. Returns
 * - `weeks`;
 * - `quotas`: the weekly quota that each day is evaluated by, which differs from its week's quota on
 *   the days before a mid-week adjustment;
 * - `remainingQuotas`: the steps after the last week, ending with the target.
 */
function buildWeeks(plan, usage) {
  const schedules = listSchedules(plan);
  const scheduleDayIndexes = schedules.map(({ from }) => countDaysBetween(plan.startDate, from));
  const weeks = [];
  const quotas = new Float64Array(usage.length);
  let nextScheduleIndex = 0;
  let steps = [];
  let stepIndex = 0;
  let isHeld = false;

  for (let firstDayIndex = 0; firstDayIndex < usage.length; firstDayIndex += DAYS_PER_WEEK) {
    let used = 0;
    for (let dayIndex = firstDayIndex; dayIndex < firstDayIndex + DAYS_PER_WEEK; dayIndex++) {
      while (
        nextScheduleIndex < schedules.length &&
        scheduleDayIndexes[nextScheduleIndex] <= dayIndex
      ) {
        steps = listScheduleQuotas(schedules[nextScheduleIndex]);
        stepIndex = 0;
        isHeld = false;
        nextScheduleIndex++;
      }
      quotas[dayIndex] = steps[stepIndex];
      used += usage[dayIndex];
    }

    const quota = steps[stepIndex];
    const startDate = addDays(plan.startDate, firstDayIndex);
    weeks.push({ index: weeks.length, startDate, quota, adjusted: isHeld, used });

    isHeld = used > quota;
    if (!isHeld && stepIndex < steps.length - 1) stepIndex++;
  }

  return { weeks, quotas, remainingQuotas: steps.slice(stepIndex) };
}

/** Returns the part of the progress that follows from the plan's schedules and the daily `usage`. */
export function deriveWeeks(plan, usage, weekIndex) {
  const { weeks, quotas, remainingQuotas } = buildWeeks(plan, usage);
  const [currentWeek, nextWeek] = weeks.slice(weekIndex);
  const schedule = listSchedules(plan).findLast(({ from }) => from < nextWeek.startDate);
  const isAtTarget = currentWeek.quota <= getTargetQuota(schedule);
  return { plan, weeks, currentWeek, nextWeek, quotas, remainingQuotas, schedule, isAtTarget };
}

/** Returns the first and the last day of `week`, as `{ from, to }`. */
export function getWeekRange({ startDate }) {
  return { from: startDate, to: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function isOverQuota(week) {
  return week.used > week.quota;
}

/** Returns week `index`. Past the derived weeks, it assumes that every quota is kept. */
function getWeekAt({ plan, weeks, remainingQuotas }, index) {
  if (index < weeks.length) return weeks[index];
  const offset = index - weeks.length;
  return {
    index,
    startDate: addDays(plan.startDate, index * DAYS_PER_WEEK),
    quota: remainingQuotas[Math.min(offset, remainingQuotas.length - 1)],
    adjusted: offset === 0 && isOverQuota(weeks.at(-1)),
    used: 0,
  };
}

/** Returns the week that contains `day`; week 0 for a day before the plan. */
export function getWeekOf(progress, day) {
  const dayIndex = Math.max(0, countDaysBetween(progress.plan.startDate, day));
  return getWeekAt(progress, getWeekIndex(dayIndex));
}

/**
 * Lists `progress.weeks`, continued to the first week at the target and until at least
 * `minimumFutureCount` weeks follow the current one.
 */
export function listPlannedWeeks(progress, minimumFutureCount = 0) {
  const target = progress.remainingQuotas.at(-1);
  const minimumCount = progress.currentWeek.index + 1 + minimumFutureCount;
  const weeks = [...progress.weeks];
  while (weeks.at(-1).quota > target || weeks.length < minimumCount) {
    weeks.push(getWeekAt(progress, weeks.length));
  }
  return weeks;
}

/** Returns the first week at the target of the schedule in force, which may be past or planned. */
export function getFinishWeek(progress) {
  const firstIndex = getWeekOf(progress, progress.schedule.from).index;
  const weeks = listPlannedWeeks(progress).slice(firstIndex);
  // A schedule dated next week, after a flight west, can replace this one before its target.
  return weeks.find(week => week.quota <= getTargetQuota(progress.schedule)) ?? weeks.at(-1);
}

export function hasEstimateInWeek({ daily }, weekIndex) {
  return sumWeek(daily.estimateFlags, weekIndex) > 0;
}
