import { applyOpenedDay } from './absences.js';
import { findCaffeineRise } from './caffeineRise.js';
import { getWeekOf, isOverQuota } from './weeks.js';

// Withdrawal lasts up to nine days, so the guidance is out of date after the following week.
const WITHDRAWAL_WEEK_COUNT = 2;

function findAbsenceNotice(progress, { activity }) {
  const [absence] = applyOpenedDay(activity, progress.today).absences;
  return absence ? { kind: 'absence', id: `absence:${absence.from}`, absence } : null;
}

function findAdjustmentNotice(progress, { seenNotices }) {
  const { weeks, currentWeek, schedule } = progress;
  const lastIndex = isOverQuota(currentWeek) ? currentWeek.index : currentWeek.index - 1;
  const firstIndex = lastIndex - 1;
  if (firstIndex < getWeekOf(progress, schedule.from).index) return null;
  // After a declined offer, two further weeks must go over before the next one.
  if (seenNotices.includes(`adjustment:${firstIndex}`)) return null;

  const overWeeks = [weeks[firstIndex], weeks[lastIndex]];
  if (!overWeeks.every(isOverQuota)) return null;
  return { kind: 'adjustment', id: `adjustment:${lastIndex}`, weeks: overWeeks };
}

function findTargetNotice({ isAtTarget, currentWeek, schedule }) {
  if (!isAtTarget || isOverQuota(currentWeek)) return null;
  return { kind: 'target', id: `target:${schedule.from}` };
}

function findWithdrawalNotice({ weeks, currentWeek }) {
  const firstDrop = weeks.find(week => week.index > 0 && week.quota < weeks[week.index - 1].quota);
  if (!firstDrop) return null;
  const weeksSinceDrop = currentWeek.index - firstDrop.index;
  const isRecent = weeksSinceDrop >= 0 && weeksSinceDrop < WITHDRAWAL_WEEK_COUNT;
  return isRecent ? { kind: 'withdrawal', id: 'withdrawal' } : null;
}

function findCaffeineRiseNotice(progress) {
  const rise = findCaffeineRise(progress);
  return rise && { kind: 'caffeineRise', id: `caffeineRise:${rise.weekIndex}`, rise };
}

const FINDERS_BY_PRIORITY = [
  findAbsenceNotice,
  findAdjustmentNotice,
  findTargetNotice,
  findWithdrawalNotice,
  findCaffeineRiseNotice,
];

/** Returns the most important `{ kind, id, ... }` whose id is not in `seenNotices`, or null. */
export function findDueNotice(progress, { activity, seenNotices }) {
  for (const findNotice of FINDERS_BY_PRIORITY) {
    const notice = findNotice(progress, { activity, seenNotices });
    if (notice && !seenNotices.includes(notice.id)) return notice;
  }
  return null;
}
