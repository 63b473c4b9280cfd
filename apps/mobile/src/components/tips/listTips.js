import { GENERAL_TIPS } from './generalTips';
import { TRIGGER_TIPS } from './triggerTips';

const DAY_PART_PHRASES = {
  morning: 'in the morning',
  afternoon: 'in the afternoon',
  evening: 'in the evening',
  night: 'at night',
};

function listCaffeineRiseTips({ rise }, { formatMg }) {
  const change = `${formatMg(rise.previous.caffeineMg)} to ${formatMg(rise.latest.caffeineMg)}`;
  return [
    {
      title: 'Fewer cans, but more caffeine.',
      text: `Last week it rose from ${change}. Compare labels: a smaller or milder can brings it down.`,
    },
  ];
}

function listTriggerTips({ trigger, dayPart, peakHour }, { formatHour }) {
  const { subject } = TRIGGER_TIPS[trigger];
  const title =
    peakHour === null
      ? `${subject} ${DAY_PART_PHRASES[dayPart]}?`
      : `${subject} finds you around ${formatHour(peakHour)}.`;
  return TRIGGER_TIPS[trigger][dayPart].map(text => ({ title, text }));
}

function listTopicTips(topic, formatters) {
  if (topic.kind === 'caffeineRise') return listCaffeineRiseTips(topic, formatters);
  if (topic.kind === 'trigger') return listTriggerTips(topic, formatters);
  return GENERAL_TIPS[topic.dayPart];
}

/**
 * Returns `[{ title, text }]` for the result of `listTipTopics`, in its order. The tips of each
 * topic are rotated by `dayIndex`, so the first one changes daily.
 */
export function listTips(topics, dayIndex, formatters) {
  return topics.flatMap(topic => {
    const tips = listTopicTips(topic, formatters);
    return tips.map((_, index) => tips[(index + dayIndex) % tips.length]);
  });
}
