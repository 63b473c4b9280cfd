export { applyOpenedDay, hasOpenAbsence } from './absences.js';
export {
  applyAdjustment,
  applySetUp,
  BASE_PER_WEEK_RANGE,
  getRecentIntake,
  isScheduleChanged,
  isSetUpCorrectable,
} from './adjustments.js';
export { parseAmount } from './amounts.js';
export { BADGE_DAYS, findHighestBadge, getNextBadge, listEarnedBadges } from './badges.js';
export { estimateBedtimeCaffeine } from './bedtime.js';
export { findCaffeineRise } from './caffeineRise.js';
export {
  addDays,
  clampDayToPlan,
  countDaysBetween,
  countDaysInRange,
  DAYS_PER_WEEK,
  DAYS_PER_YEAR,
  getWeekdayIndex,
} from './days.js';
export { countDaysFree, getDaySummary } from './daySummary.js';
export { ADULT_LIMIT_MG, getLimitLevel } from './limits.js';
export {
  compareByInstant,
  compareByTime,
  createBackdatedMoment,
  createMoment,
  getDayStart,
  listLoggableDays,
} from './moments.js';
export { findDueNotice } from './notices.js';
export { previewPlan, previewPlanChange } from './preview.js';
export { applyPrice, getPriceOn, roundMoney } from './prices.js';
export { deriveProgress } from './progress.js';
export { clampTarget, getDailyShare, getTargetQuota, QUOTA_STEP, weeklyQuotas } from './quotas.js';
export { PORTIONS } from './usage.js';
export {
  getFinishWeek,
  getWeekOf,
  getWeekRange,
  hasEstimateInWeek,
  isOverQuota,
  listPlannedWeeks,
} from './weeks.js';

export * from './insights/index.js';
export * from './savings/index.js';
export * from './snapshot.js';
