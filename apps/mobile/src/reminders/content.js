// Notifications appear on the Lock Screen, so they state no intake, slip or amount of money.

export const CHECK_IN_CONTENT = {
  id: 'checkIn',
  title: 'How has today been?',
  body: 'Take a moment to check in and see how your week is going.',
  url: 'dwindle://today',
};

export function createMilestoneContent(text) {
  return { id: 'milestone', title: 'A new badge', body: text, url: 'dwindle://badges' };
}

const DURATION_BY_BADGE_DAYS = {
  7: 'One week',
  14: 'Two weeks',
  30: 'A whole month',
  60: 'Two months',
  90: 'Three months',
  180: 'Half a year',
  365: 'A whole year',
};

export function describeMilestone(days) {
  return `${DURATION_BY_BADGE_DAYS[days]} on your plan. The ${days}-day badge is yours to keep.`;
}
