import { applyPrice, getPriceOn } from '../src/index.js';
import {
  createDailyLogs,
  createLog,
  createSkip,
  deriveOnDay,
  getDay,
  PLAN,
} from './support/examplePlan.js';

describe('cans avoided', () => {
  test('four cans avoided at 2.50 save 10.00', () => {
    const drinkLogs = createDailyLogs(0, [1, 1, 1, 1]);
    expect(deriveOnDay(4, { drinkLogs })).toMatchObject({ cansAvoided: 4, saved: 10 });
  });

  test('a day over the baseline reduces the total', () => {
    expect(deriveOnDay(3, { drinkLogs: createDailyLogs(0, [0, 5, 0]) }).cansAvoided).toBe(1);
  });

  test('the total never falls below zero', () => {
    const progress = deriveOnDay(1, { drinkLogs: createDailyLogs(0, [5]) });
    expect(progress).toMatchObject({ cansAvoided: 0, saved: 0, netSaved: -7.5 });
  });

  test('cans over the baseline today reduce the total immediately', () => {
    expect(deriveOnDay(1, { drinkLogs: createDailyLogs(1, [3]) }).cansAvoided).toBe(1);
  });

  test('the money saved has no floating-point remainder', () => {
    expect(deriveOnDay(3, { plan: { ...PLAN, pricePerCan: 1.15 } }).saved).toBe(6.9);
  });
});

describe('skips', () => {
  test.each([
    [0, 0, 1],
    [1, 2.5, 1],
    [2, 5, 0],
    [3, 5, 0],
  ])(
    '%d skips on day one save %d, and one more would add %d',
    (skipCount, saved, skippableCans) => {
      const skips = Array.from({ length: skipCount }, () => createSkip(0));
      expect(deriveOnDay(0, { skips })).toMatchObject({ saved, skippableCans });
    }
  );

  test('a skip is not counted again once its day is finished', () => {
    expect(deriveOnDay(1, { skips: [createSkip(0)] }).saved).toBe(5);
  });

  test('a skip can add only what is left of the daily baseline', () => {
    expect(deriveOnDay(0, { drinkLogs: [createLog(0, { portion: 1.5 })] }).skippableCans).toBe(0.5);
  });
});

describe('prices', () => {
  const repricedPlan = applyPrice(PLAN, 4, getDay(2));

  test('a new price applies from its day', () => {
    expect([1, 2].map(dayIndex => getPriceOn(repricedPlan, getDay(dayIndex)))).toEqual([2.5, 4]);
  });

  test("each day's cans are valued at that day's price", () => {
    expect(deriveOnDay(3, { plan: repricedPlan }).saved).toBe(5 + 5 + 8);
  });

  test('money is floored once, on the total', () => {
    const drinkLogs = createDailyLogs(0, [3, 3]);
    expect(deriveOnDay(3, { plan: repricedPlan, drinkLogs }).saved).toBe(-5 + 8);
  });

  test('a second change on one day replaces the first', () => {
    expect(applyPrice(repricedPlan, 3, getDay(2)).prices).toEqual([
      { from: getDay(2), pricePerCan: 3 },
    ]);
  });

  test('changing back on the same day leaves no dated price', () => {
    expect(applyPrice(repricedPlan, 2.5, getDay(2)).prices).toEqual([]);
  });

  test('a change on the first day replaces the first price', () => {
    expect(applyPrice(PLAN, 3, getDay(0))).toMatchObject({ pricePerCan: 3, prices: [] });
  });
});
