import { getFinishWeek } from '@dwindle/taper';

/** Returns the target of a plan or schedule, such as 'zero' or '3 a week'. */
export function describeTarget({ goalType, targetPerWeek }, { formatNumber }) {
  return goalType === 'stop' ? 'zero' : `${formatNumber(targetPerWeek)} a week`;
}

/** Returns where a plan leads, such as 'Down to zero by 21 Apr'. */
export function describeOutcome(progress, formatters) {
  const target = describeTarget(progress.schedule, formatters);
  if (progress.isAtTarget) return `Stays at ${target}`;
  return `Down to ${target} by ${formatters.formatDay(getFinishWeek(progress).startDate)}`;
}
