import { findDecreaseCause } from '../src/index.js';
import {
  createDailyLogs,
  createEstimate,
  createSkip,
  deriveOnDay,
  getDay,
  PLAN,
} from './support/examplePlan.js';

const TODAY_INDEX = 5;
const skips = [createSkip(TODAY_INDEX)];

function findCauseOfChange(changedRecords) {
  const previous = deriveOnDay(TODAY_INDEX, { skips });
  return findDecreaseCause(previous, deriveOnDay(TODAY_INDEX, { skips, ...changedRecords }));
}

test.each([
  ['cancelledSkip', { drinkLogs: createDailyLogs(TODAY_INDEX, [2]) }],
  ['overBaseline', { drinkLogs: createDailyLogs(TODAY_INDEX, [3]) }],
  ['estimate', { estimates: [createEstimate(1, 3, 2)] }],
  ['baseline', { plan: { ...PLAN, baselinePerWeek: 7 } }],
  ['price', { plan: { ...PLAN, prices: [{ from: getDay(TODAY_INDEX), pricePerCan: 1 }] } }],
])('a decrease is attributed to %s', (expectedKind, changedRecords) => {
  expect(findCauseOfChange(changedRecords).kind).toBe(expectedKind);
});

test('a back-dated log is reported with its day', () => {
  const cause = findCauseOfChange({ drinkLogs: createDailyLogs(2, [1]) });

  expect(cause).toEqual({ kind: 'earlierLog', day: getDay(2) });
});

test('a log that leaves the total unchanged has no cause', () => {
  expect(findCauseOfChange({ drinkLogs: createDailyLogs(TODAY_INDEX, [1]) })).toBeNull();
});

test('an undone skip has no cause', () => {
  expect(findCauseOfChange({ skips: [] })).toBeNull();
});
