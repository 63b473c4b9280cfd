/** Returns the target of a plan or schedule, such as 'zero' or '3 a week'. */
export function describeTarget({ goalType, targetPerWeek }, { formatNumber }) {
  return goalType === 'stop' ? 'zero' : `${formatNumber(targetPerWeek)} a week`;
}
