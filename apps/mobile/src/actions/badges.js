import { findHighestBadge, listEarnedBadges } from '@dwindle/taper';

import { markNoticeSeen } from './notices';

function getBadgeNoticeId(badge) {
  return `badge:${badge.days}`;
}

/** Stores the new badges that `progress` earns. A stored badge is never changed or removed. */
export function awardBadges({ plan, badges }, { progress, earnedAt }) {
  // The records may have been deleted or restored since `progress` was derived.
  if (plan !== progress.plan) return null;
  const newBadges = listEarnedBadges(progress)
    .filter(({ days }) => !badges.some(badge => badge.days === days))
    .map(({ days, earnedDay }) => ({ days, earnedAt, earnedDay }));
  return newBadges.length === 0 ? null : { set: { badges: [...badges, ...newBadges] } };
}

/** Of several badges earned at once, only the highest is celebrated. */
export function findUncelebratedBadge({ badges, seenNotices }) {
  const badge = findHighestBadge(badges);
  return badge && !seenNotices.includes(getBadgeNoticeId(badge)) ? badge : null;
}

export function markBadgeCelebrated(records, badge) {
  return markNoticeSeen(records, getBadgeNoticeId(badge));
}
