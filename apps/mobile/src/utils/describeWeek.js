function describeZeroQuota({ used }, daysFree, { formatCans, formatNumber }) {
  return {
    ringValue: formatNumber(daysFree),
    ringCaption: daysFree === 1 ? 'day free' : 'days free',
    ringFraction: 1,
    ringTone: used > 0 ? 'amber' : 'green',
    headline: used > 0 ? `${formatCans(used)} this week` : 'None this week',
  };
}

function getHeadline({ used, quota }, { formatNumber }) {
  if (used > quota) return `${formatNumber(used - quota)} over this week`;
  return used === quota ? 'None left this week' : `${formatNumber(quota - used)} left this week`;
}

/** Returns the budget ring and headline of `week`. At a quota of 0 the ring shows `daysFree`. */
export function describeWeek(week, daysFree, formatters) {
  if (week.quota === 0) return describeZeroQuota(week, daysFree, formatters);
  return {
    ringValue: formatters.formatNumber(week.used),
    ringCaption: `of ${formatters.formatCans(week.quota)}`,
    ringFraction: Math.min(1, week.used / week.quota),
    ringTone: null,
    headline: getHeadline(week, formatters),
  };
}
