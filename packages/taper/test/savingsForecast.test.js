import fc from 'fast-check';

import {
  deriveGoals,
  forecastActiveGoal,
  getAverageDailySavings,
  getYearlyProjection,
  previewPlan,
} from '../src/index.js';
import { createGoal } from './support/exampleGoal.js';
import { createDailyLogs, createSkip, deriveOnDay, getDay, PLAN } from './support/examplePlan.js';
import { dayIndexArbitrary, recordsArbitrary } from './support/historyArbitraries.js';

const TWO_WEEKS_ON_PLAN = [2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 1, 1, 1];

/** Derives the progress on the day after the last of `canCounts`. */
function deriveAfter(canCounts, records) {
  return deriveOnDay(canCounts.length, { drinkLogs: createDailyLogs(0, canCounts), ...records });
}

function forecastTarget(progress, targetAmount) {
  const allocation = deriveGoals([createGoal('trip', targetAmount)], progress.saved);
  return forecastActiveGoal(progress, allocation);
}

describe('the daily average', () => {
  test('uses all finished days while there are fewer than 14', () => {
    expect(getAverageDailySavings(deriveAfter([2, 0, 1, 1]))).toBe(2.5);
  });

  test('ignores days before the last 14', () => {
    expect(getAverageDailySavings(deriveAfter([9, ...Array(14).fill(1)]))).toBe(2.5);
  });

  test('ignores today', () => {
    expect(getAverageDailySavings(deriveAfter([2], { skips: [createSkip(1)] }))).toBe(0);
  });

  test("values each day at that day's price", () => {
    const plan = { ...PLAN, prices: [{ from: getDay(1), pricePerCan: 3.5 }] };

    expect(getAverageDailySavings(deriveAfter([1, 1], { plan }))).toBe(3);
  });
});

describe('the yearly projection', () => {
  test('is the daily average times 365', () => {
    expect(getYearlyProjection(deriveAfter([1, 1]))).toBe(912.5);
  });

  test('is never negative', () => {
    expect(getYearlyProjection(deriveAfter([3, 3]))).toBe(0);
  });
});

describe('the days at the recent pace', () => {
  test('are the remaining amount over the average, rounded up', () => {
    expect(forecastTarget(deriveAfter(TWO_WEEKS_ON_PLAN), 200).recentPaceDayCount).toBe(360);
  });

  test('are not rounded up by floating-point error', () => {
    const progress = deriveAfter([1], { plan: { ...PLAN, pricePerCan: 0.7 } });

    expect(forecastTarget(progress, 2.8).recentPaceDayCount).toBe(3);
  });

  test.each([
    ['no finished day', []],
    ['an average of 0', [1, 3]],
    ['a negative average', [3]],
  ])('are null with %s', (_, canCounts) => {
    expect(forecastTarget(deriveAfter(canCounts), 200).recentPaceDayCount).toBeNull();
  });
});

describe('the days on plan', () => {
  test('are 58 where the recent pace takes 360', () => {
    expect(forecastTarget(deriveAfter(TWO_WEEKS_ON_PLAN), 200).planDayCount).toBe(58);
  });

  test('exist on the first day', () => {
    expect(forecastTarget(deriveOnDay(0), 7.5).planDayCount).toBe(14);
  });

  test("agree with the plan preview's savings up to the finish date", () => {
    const { savedDuringTaper, finishDate } = previewPlan(PLAN);

    expect(getDay(forecastTarget(deriveOnDay(0), savedDuringTaper).planDayCount)).toBe(finishDate);
  });

  test('continue at the target quota after the last step', () => {
    const targetAmount = previewPlan(PLAN).savedDuringTaper + 100 * 5;

    expect(forecastTarget(deriveOnDay(0), targetAmount).planDayCount).toBe(15 * 7 + 100);
  });

  test("count today's skip once", () => {
    const progress = deriveOnDay(0, { skips: [createSkip(0)] });

    expect(forecastTarget(progress, 2.5 + 7.5).planDayCount).toBe(14);
  });

  test('do not assume that unused quota of earlier days is consumed later', () => {
    expect(forecastTarget(deriveAfter([0, 0, 0, 0, 0, 0]), 30 + 7.5).planDayCount).toBe(8);
  });

  test('assume no more cans in a week whose quota is exhausted', () => {
    expect(forecastTarget(deriveAfter([7, 7]), 7.5).planDayCount).toBe(12);
  });

  test('are null when cans are free', () => {
    const progress = deriveOnDay(0, { plan: { ...PLAN, pricePerCan: 0 } });

    expect(forecastTarget(progress, 50).planDayCount).toBeNull();
  });

  test('never decrease when the target increases', () => {
    const amountArbitrary = fc.integer({ min: 1, max: 2000 });
    fc.assert(
      fc.property(
        recordsArbitrary,
        dayIndexArbitrary,
        amountArbitrary,
        amountArbitrary,
        (records, dayIndex, targetAmount, increase) => {
          const progress = deriveOnDay(dayIndex, records);
          const lower = forecastTarget(progress, targetAmount).planDayCount ?? Infinity;
          const higher = forecastTarget(progress, targetAmount + increase).planDayCount ?? Infinity;

          expect(higher).toBeGreaterThanOrEqual(lower);
        }
      )
    );
  });
});

describe('the cans to skip', () => {
  test('are rounded up to whole cans', () => {
    expect(forecastTarget(deriveAfter([1]), 11).canCount).toBe(4);
  });

  test('include the deficit', () => {
    expect(forecastTarget(deriveAfter([4]), 10).canCount).toBe(6);
  });
});

test('a reached goal needs no more days or cans', () => {
  expect(forecastTarget(deriveAfter([0]), 5)).toEqual({
    canCount: 0,
    recentPaceDayCount: 0,
    planDayCount: 0,
  });
});
