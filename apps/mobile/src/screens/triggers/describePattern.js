import { findTriggerPattern, rankTriggers } from '@dwindle/taper';

import { TRIGGER_DETAILS } from '../../utils/triggers';

const MIN_RELIABLE_EVENT_COUNT = 12;

/** In the order of `getWeekdayIndex`. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

function describeHours({ fromHour, toHour }, { formatHour }) {
  const [from, to] = [fromHour, toHour].map(hour => formatHour(hour));
  return `${from} to ${to}`;
}

/** Returns the most frequent trigger, or null if it is tied or has nothing to be compared with. */
function findTopTrigger(events) {
  const [first, second] = rankTriggers(events);
  return second && first.count > second.count ? first : null;
}

/** Returns a `{ title, text }` on what stands out in `events`, with the counts behind each claim. */
export function describePattern(events, formatters) {
  const { formatCount, formatNumber } = formatters;
  const cravings = formatCount(events.length, 'craving');
  const pattern = findTriggerPattern(events);
  if (pattern === null) {
    return { title: 'Too few to see a pattern.', text: `This is only ${cravings} so far.` };
  }

  const { hours, weekday } = pattern;
  const topTrigger = findTopTrigger(events);
  const sentences = [
    hours
      ? `${formatNumber(hours.count)} of ${cravings} came then.`
      : `Your ${cravings} are spread through the day.`,
    weekday && `${formatNumber(weekday.count)} fell on a ${WEEKDAY_NAMES[weekday.weekdayIndex]}.`,
    topTrigger &&
      `${TRIGGER_DETAILS[topTrigger.trigger].label} is your top trigger, with ${formatNumber(topTrigger.count)} in all.`,
    events.length < MIN_RELIABLE_EVENT_COUNT && 'With so few, take this as an early hint.',
  ];
  return {
    title: hours
      ? `Your peak is ${describeHours(hours, formatters)}.`
      : 'No time of day stands out.',
    text: sentences.filter(Boolean).join(' '),
  };
}
