import { countDaysFree, getDaySummary, isOverQuota } from '@dwindle/taper';

import { describeWeek } from '../../utils/describeWeek';

const ON_BUDGET = { label: 'On budget', tone: 'green', icon: 'checkmark' };
const AT_TARGET = { label: 'At your goal', tone: 'green', icon: 'flag' };
const OVER_BUDGET = { label: 'Over budget', tone: 'amber', icon: 'arrow-up' };

function getStatus({ currentWeek, isAtTarget }) {
  if (isOverQuota(currentWeek)) return OVER_BUDGET;
  return isAtTarget ? AT_TARGET : ON_BUDGET;
}

function getZeroQuotaDetail({ currentWeek, badgeDays, plan }, { formatCount, formatNumber }) {
  // A slip resets both the ring and the streak, so the text names what it does not reset.
  if (isOverQuota(currentWeek)) return `You keep your ${formatCount(badgeDays, 'badge day')}.`;
  return `You started at ${formatNumber(plan.baselinePerWeek)} a week.`;
}

function getDetail(progress, formatters) {
  const { formatDay, formatNumber } = formatters;
  const { currentWeek, nextWeek } = progress;
  if (currentWeek.quota === 0) return getZeroQuotaDetail(progress, formatters);
  if (isOverQuota(currentWeek)) return `Next week stays at ${formatNumber(nextWeek.quota)}.`;
  // Any further can is a slip, even one within today's share.
  if (currentWeek.used === currentWeek.quota) {
    return `Next week starts ${formatDay(nextWeek.startDate)}.`;
  }

  const { usage, share } = getDaySummary(progress, progress.today);
  const relation = usage > share ? ', above' : ' of';
  return `Today: ${formatNumber(usage)}${relation} your ${formatNumber(share)} a day.`;
}

/** Returns the ring and the texts of the budget card. */
export function describeBudget(progress, formatters) {
  return {
    ...describeWeek(progress.currentWeek, countDaysFree(progress), formatters),
    status: getStatus(progress),
    detail: getDetail(progress, formatters),
  };
}
