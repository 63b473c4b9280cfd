import { TRIGGERS } from '@dwindle/schemas';
import { DAY_PARTS } from '@dwindle/taper';

import { listTips } from '../../src/components/tips/listTips';
import { FORMATTERS } from './helpers';

const TIREDNESS = { kind: 'trigger', trigger: 'tiredness', dayPart: 'afternoon', peakHour: 15 };

function getFirstTip(topic, dayIndex = 0) {
  return listTips([topic], dayIndex, FORMATTERS)[0];
}

function countDistinctTexts(topics) {
  return new Set(listTips(topics, 0, FORMATTERS).map(tip => tip.text)).size;
}

test('every trigger has two tips of its own for every part of the day', () => {
  const topics = TRIGGERS.flatMap(trigger =>
    DAY_PARTS.map(dayPart => ({ kind: 'trigger', trigger, dayPart, peakHour: null }))
  );
  expect(countDistinctTexts(topics)).toBe(2 * topics.length);
});

test('every part of the day has three general tips of its own', () => {
  const topics = DAY_PARTS.map(dayPart => ({ kind: 'general', dayPart }));
  expect(countDistinctTexts(topics)).toBe(3 * topics.length);
});

test('a trigger tip names its peak hour', () => {
  expect(getFirstTip(TIREDNESS).title).toBe('Tiredness finds you around 15:00.');
});

test('a trigger tip without a peak hour claims no pattern', () => {
  expect(getFirstTip({ ...TIREDNESS, peakHour: null }).title).toBe('Tiredness in the afternoon?');
});

test('the first tip changes from one day to the next', () => {
  expect(getFirstTip(TIREDNESS, 4).text).not.toBe(getFirstTip(TIREDNESS, 5).text);
});

test('the tip on a caffeine rise gives both weekly totals', () => {
  const rise = { previous: { caffeineMg: 1120 }, latest: { caffeineMg: 1500 } };
  expect(getFirstTip({ kind: 'caffeineRise', rise }).text).toContain('from 1,120 mg to 1,500 mg');
});
