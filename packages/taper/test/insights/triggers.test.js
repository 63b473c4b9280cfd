import {
  countResistedCravings,
  listTopTriggers,
  listTriggerEvents,
  rankTriggers,
} from '../../src/index.js';
import { createLog, getDay } from '../support/examplePlan.js';

function createCraving(outcome, trigger, drinkLogId = null) {
  return { day: getDay(0), time: '15:00', outcome, trigger, drinkLogId };
}

function createTriggerLog(trigger, portion = 1) {
  return createLog(0, { time: '15:05', trigger, portion });
}

function rankRecords({ drinkLogs = [], cravings = [] }) {
  return rankTriggers(listTriggerEvents({ drinkLogs, cravings }));
}

test('3 resisted cravings and 1 logged can give a resist rate of 75%', () => {
  const cravings = Array(3).fill(createCraving('resisted', 'stress'));
  expect(rankRecords({ cravings, drinkLogs: [createTriggerLog('stress')] })).toEqual([
    { trigger: 'stress', count: 4, resistedCount: 3, resistRate: 0.75 },
  ]);
});

test('a slipped craving and its log are one event', () => {
  const log = createTriggerLog('stress');
  const cravings = [createCraving('slipped', 'stress', log.id)];
  expect(rankRecords({ cravings, drinkLogs: [log] })).toMatchObject([{ count: 1, resistRate: 0 }]);
});

test('a slipped craving whose log was deleted is no event', () => {
  expect(rankRecords({ cravings: [createCraving('slipped', 'stress', 'deleted')] })).toEqual([]);
});

test('a log of two cans is one event', () => {
  expect(rankRecords({ drinkLogs: [createTriggerLog('social', 2)] })).toMatchObject([{ count: 1 }]);
});

test('records without a trigger are no events', () => {
  const cravings = [createCraving('resisted', null)];
  expect(rankRecords({ cravings, drinkLogs: [createTriggerLog(null)] })).toEqual([]);
});

test('a craving without an outcome does not lower the resist rate', () => {
  const cravings = [createCraving('resisted', 'stress'), createCraving(null, 'stress')];
  expect(rankRecords({ cravings })).toMatchObject([{ count: 1, resistRate: 1 }]);
});

test('the resisted count includes cravings without a trigger, and no other outcome', () => {
  const cravings = [
    createCraving('resisted', null),
    createCraving('resisted', 'stress'),
    createCraving('slipped', 'stress'),
    createCraving(null, null),
  ];
  expect(countResistedCravings(cravings)).toBe(2);
});

test('the top triggers are the three most frequent, with ties in a fixed order', () => {
  const triggers = ['other', 'boredom', 'social', 'boredom', 'stress'];
  const drinkLogs = triggers.map(trigger => createTriggerLog(trigger));
  const topTriggers = listTopTriggers(listTriggerEvents({ drinkLogs, cravings: [] }));
  expect(topTriggers.map(entry => entry.trigger)).toEqual(['boredom', 'stress', 'social']);
});
