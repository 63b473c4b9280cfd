import { isOverQuota, listPlannedWeeks } from '@dwindle/taper';

import { sampleItems } from '../../utils/lists';

const MIN_STEP_COUNT = 7;
const MAX_STEP_COUNT = 16;

function getHeadline({ currentStreak, badgeDays }) {
  if (currentStreak > 0) return { count: currentStreak, label: 'day streak' };
  return { count: badgeDays, label: badgeDays === 1 ? 'badge day' : 'badge days' };
}

function describeReduction({ plan, currentWeek }, { formatCans, formatNumber }) {
  const baseline = `${formatCans(plan.baselinePerWeek)} a week`;
  const { quota, adjusted } = currentWeek;
  // The card claims the current quota only while the user is keeping to it.
  const isReduced = quota < plan.baselinePerWeek && !adjusted && !isOverQuota(currentWeek);
  if (!isReduced) return `Stepping down from ${baseline}`;
  return `From ${baseline} to ${quota === 0 ? 'none' : formatNumber(quota)}`;
}

/** Returns evenly spaced weeks from the first to the final quota. A short plan repeats that quota. */
function listSteps(progress) {
  const weeks = listPlannedWeeks(progress, MIN_STEP_COUNT);
  const finalQuota = weeks.at(-1).quota;
  const finalIndex = weeks.findLastIndex(week => week.quota !== finalQuota) + 1;
  const lastIndex = Math.max(MIN_STEP_COUNT - 1, finalIndex);
  const maxQuota = Math.max(...weeks.map(week => week.quota));

  return sampleItems(weeks.slice(0, lastIndex + 1), MAX_STEP_COUNT).map(week => ({
    fraction: week.quota / maxQuota,
    isReached: week.index <= progress.currentWeek.index,
  }));
}

/** Returns the `{ count, label, caption, steps }` of the Share Card. All but `steps` are text. */
export function getCardContent(progress, formatters) {
  const { count, label } = getHeadline(progress);
  return {
    count: formatters.formatNumber(count),
    label,
    caption: describeReduction(progress, formatters),
    steps: listSteps(progress),
  };
}
