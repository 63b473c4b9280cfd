import { listTipTopics } from '../../src/index.js';
import { createDailyLogs, deriveOnDay, getDay } from '../support/examplePlan.js';

const CURRENT_HOUR = 9;
const GENERAL_TOPIC = { kind: 'general', dayPart: 'morning' };

function createEvents(trigger, hours) {
  return hours.map(hour => ({ trigger, day: getDay(0), hour, wasResisted: true }));
}

function listTopics(events, progress = deriveOnDay(5)) {
  return listTipTopics(progress, events, CURRENT_HOUR);
}

test('without triggers, the topic is the current part of the day', () => {
  expect(listTopics([])).toEqual([GENERAL_TOPIC]);
});

test('triggers are not used before the third day', () => {
  expect(listTopics(createEvents('stress', [15, 15, 15]), deriveOnDay(1))).toEqual([GENERAL_TOPIC]);
});

test('the first topic is the top trigger at its own peak hour', () => {
  const events = [...createEvents('stress', [10, 10]), ...createEvents('tiredness', [14, 15, 15])];
  expect(listTopics(events)[0]).toEqual({
    kind: 'trigger',
    trigger: 'tiredness',
    dayPart: 'afternoon',
    peakHour: 15,
  });
});

test('a single event gives a part of the day but no peak hour', () => {
  const [topic] = listTopics(createEvents('boredom', [23]));
  expect(topic).toMatchObject({ dayPart: 'night', peakHour: null });
});

test('a week with fewer cans but more caffeine comes before the triggers', () => {
  const drinkLogs = [...createDailyLogs(0, [3]), ...createDailyLogs(7, [2], { caffeineMg: 300 })];
  const topics = listTopics(createEvents('stress', [10]), deriveOnDay(14, { drinkLogs }));
  expect(topics.map(topic => topic.kind)).toEqual(['caffeineRise', 'trigger', 'general']);
});
