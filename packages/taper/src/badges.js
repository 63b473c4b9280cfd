import { addDays } from './days.js';

export const BADGE_DAYS = [7, 14, 30, 60, 90, 180, 365];

/** Counts the finished days that are no slip days. */
export function countBadgeDays(daily, todayIndex) {
  let badgeDays = 0;
  for (let dayIndex = 0; dayIndex < todayIndex; dayIndex++) {
    if (daily.slipFlags[dayIndex] === 0) badgeDays++;
  }
  return badgeDays;
}

/** Returns the first day with `days` badge days behind it, assuming no further slips. */
function findEarningDay({ plan, daily }, days) {
  let dayIndex = 0;
  let badgeDays = 0;
  while (badgeDays < days) {
    if (daily.slipFlags[dayIndex] !== 1) badgeDays++;
    dayIndex++;
  }
  return addDays(plan.startDate, dayIndex);
}

/** Lists the badges that the current records earn. Callers store them, so none is revoked. */
export function listEarnedBadges(progress) {
  return BADGE_DAYS.filter(days => days <= progress.badgeDays).map(days => ({
    days,
    earnedDay: findEarningDay(progress, days),
  }));
}

/**
 * Returns the first badge that is neither earned nor stored, or null. `daysToGo` counts the missing
 * badge days, and `day` is when it is earned if there is no further slip.
 */
export function getNextBadge(progress, storedBadges = []) {
  const storedDays = new Set(storedBadges.map(badge => badge.days));
  const days = BADGE_DAYS.find(count => count > progress.badgeDays && !storedDays.has(count));
  if (days === undefined) return null;
  return { days, daysToGo: days - progress.badgeDays, day: findEarningDay(progress, days) };
}

/** Returns the badge with the most days, or null if `badges` is empty. */
export function findHighestBadge(badges) {
  const maxDays = Math.max(...badges.map(badge => badge.days));
  return badges.find(badge => badge.days === maxDays) ?? null;
}
