// Every text and tone that a widget shows is decided here; the layouts only draw it. iOS stores
// content in a property list, so no value may be null.
import { DAYS_PER_WEEK } from '@dwindle/taper';

import { describeWeek } from '../utils/describeWeek';
import { LIMIT_LEVEL_LABELS } from '../utils/limitLevels';

const TODAY_URL = 'dwindle://today';

const SHORTCUTS = [
  { label: 'Log', url: 'dwindle://log', tone: 'action', icon: 'add', symbol: 'plus' },
  {
    label: 'Scan',
    url: 'dwindle://scan',
    tone: 'card',
    icon: 'barcode-outline',
    symbol: 'barcode.viewfinder',
  },
  {
    label: 'Craving',
    url: 'dwindle://craving',
    tone: 'foreground',
    icon: 'leaf-outline',
    symbol: 'leaf',
  },
];

function createMessageContent(headline, detail) {
  return {
    layout: 'message',
    url: TODAY_URL,
    summary: `${headline}. ${detail}.`,
    headline,
    detail,
  };
}

export const SET_UP_CONTENT = createMessageContent('Dwindle', 'Tap to make your plan');
export const EXPIRED_CONTENT = createMessageContent('Welcome back', 'Tap to catch up');

function getDayTone({ isKept, isSlipDay }) {
  if (isSlipDay) return 'red';
  return isKept ? 'green' : 'amber';
}

function listDayMarkers({ week, usage }, { formatNumber }) {
  const markers = [
    ...week.finishedDays.map(day => ({ label: formatNumber(day.usage), tone: getDayTone(day) })),
    { label: formatNumber(usage), tone: 'action' },
  ];
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => markers[index] ?? { label: '', tone: 'card' }
  );
}

function createRingContent(entry, formatters, fields) {
  const streak = formatters.formatCount(entry.streak, 'day');
  const { title, ring, headline } = fields;
  return {
    layout: 'ring',
    summary: `${title}: ${ring.value} ${ring.caption}. ${headline}. Streak: ${streak}.`,
    streak,
    shortcuts: SHORTCUTS,
    ...fields,
  };
}

/** `entry` is one element of a snapshot's `days`. */
export function createBudgetContent(entry, formatters) {
  const { week } = entry;
  const description = describeWeek(week, entry.daysFree, formatters);
  return createRingContent(entry, formatters, {
    url: TODAY_URL,
    title: `Week ${week.index}`,
    ring: {
      fraction: description.ringFraction,
      tone: description.ringTone ?? 'action',
      value: description.ringValue,
      caption: description.ringCaption,
      shortCaption: week.quota === 0 ? 'free' : `of ${formatters.formatNumber(week.quota)}`,
    },
    headline: description.headline,
    dayMarkers: listDayMarkers(entry, formatters),
  });
}

export function createCaffeineContent(entry, formatters) {
  const { caffeineMg, caffeineLevel, dailyLimitMg, week } = entry;
  const weekMg = week.finishedDays.reduce((total, day) => total + day.caffeineMg, caffeineMg);
  return createRingContent(entry, formatters, {
    url: 'dwindle://stats',
    title: 'Caffeine',
    ring: {
      fraction: Math.min(1, caffeineMg / dailyLimitMg),
      tone: caffeineLevel,
      value: formatters.formatNumber(Math.round(caffeineMg)),
      caption: `of ${formatters.formatMg(dailyLimitMg)}`,
    },
    headline: `${LIMIT_LEVEL_LABELS[caffeineLevel]} today`,
    detail: `${formatters.formatMg(weekMg)} this week`,
  });
}

export function createSavingsContent({ goal, saved }, { formatMoney }) {
  const title = goal ? goal.name : 'Saved so far';
  const amount = formatMoney(goal ? goal.savedAmount : saved);
  const detail = goal ? `of ${formatMoney(goal.targetAmount)}` : 'Pick something you want';
  const content = {
    layout: 'savings',
    url: 'dwindle://savings',
    summary: `${title}: ${amount}, ${detail}.`,
    title,
    amount,
    detail,
  };
  if (!goal) return content;

  const { fraction, percent, remainingAmount } = goal;
  const progress = {
    fraction,
    percent: `${percent}%`,
    remaining: remainingAmount > 0 ? `${formatMoney(remainingAmount)} to go` : 'You got there',
  };
  return { ...content, progress };
}
