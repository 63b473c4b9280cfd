import { countDaysFree, getDaySummary, isOverQuota } from '@dwindle/taper';

const ON_BUDGET = { label: 'On budget', tone: 'green', icon: 'checkmark' };
const AT_TARGET = { label: 'At your goal', tone: 'green', icon: 'flag' };
const OVER_BUDGET = { label: 'Over budget', tone: 'amber', icon: 'arrow-up' };

function describeZeroQuota(progress, { formatCans, formatNumber }) {
  const { used } = progress.currentWeek;
  const daysFree = countDaysFree(progress);
  return {
    ringValue: formatNumber(daysFree),
    ringCaption: daysFree === 1 ? 'day free' : 'days free',
    ringFraction: 1,
    ringTone: used > 0 ? 'amber' : 'green',
    status: used > 0 ? OVER_BUDGET : AT_TARGET,
    headline: used > 0 ? `${formatCans(used)} this week` : 'None this week',
    detail:
      used > 0
        ? 'Your progress still stands.'
        : `Down from ${formatNumber(progress.plan.baselinePerWeek)} a week.`,
  };
}

function getHeadline({ used, quota }, formatNumber) {
  if (used > quota) return `${formatNumber(used - quota)} over this week`;
  return used === quota ? 'None left this week' : `${formatNumber(quota - used)} left this week`;
}

function getDetail(progress, formatNumber) {
  if (isOverQuota(progress.currentWeek)) {
    return `Next week stays at ${formatNumber(progress.nextWeek.quota)}.`;
  }
  const { usage, share } = getDaySummary(progress, progress.today);
  const relation = usage > share ? ', above' : ' of';
  return `Today: ${formatNumber(usage)}${relation} your ${formatNumber(share)} a day.`;
}

/** Returns the texts and the ring of the budget card. At a quota of 0 it leads with days free. */
export function describeBudget(progress, formatters) {
  const { currentWeek } = progress;
  if (currentWeek.quota === 0) return describeZeroQuota(progress, formatters);

  const { formatCans, formatNumber } = formatters;
  const withinQuotaStatus = progress.isAtTarget ? AT_TARGET : ON_BUDGET;
  return {
    ringValue: formatNumber(currentWeek.used),
    ringCaption: `of ${formatCans(currentWeek.quota)}`,
    ringFraction: currentWeek.used / currentWeek.quota,
    ringTone: null,
    status: isOverQuota(currentWeek) ? OVER_BUDGET : withinQuotaStatus,
    headline: getHeadline(currentWeek, formatNumber),
    detail: getDetail(progress, formatNumber),
  };
}
