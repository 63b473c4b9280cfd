import { PACE_FACTORS } from '@dwindle/schemas';

import { BASE_PER_WEEK_RANGE, getDailyShare, previewPlan, weeklyQuotas } from '../src/index.js';
import { createDailyLogs, getDay, PLAN } from './support/examplePlan.js';
import { getExactQuota } from './support/referenceProgress.js';

describe('weeklyQuotas', () => {
  test('two cans a day at a steady pace reach zero in week 15', () => {
    expect(weeklyQuotas(PLAN)).toEqual([
      14, 11, 9, 7, 5.5, 4.5, 3.5, 3, 2.5, 2, 1.5, 1, 1, 1, 0.5, 0,
    ]);
  });

  test('a tie rounds up although floating point puts it just below', () => {
    expect(weeklyQuotas({ ...PLAN, baselinePerWeek: 87.5, paceFactor: 0.3 })[1]).toBe(61.5);
  });

  test.each(PACE_FACTORS)('every base agrees with exact arithmetic at pace %d', paceFactor => {
    for (let basePerWeek = 0.5; basePerWeek <= BASE_PER_WEEK_RANGE.max; basePerWeek += 0.5) {
      const quotas = weeklyQuotas({ ...PLAN, baselinePerWeek: basePerWeek, paceFactor });
      const schedule = { basePerWeek, goalType: 'stop', paceFactor };
      expect(quotas).toEqual(quotas.map((_, step) => getExactQuota(schedule, step)));
    }
  });

  test('a reduce goal ends at its target', () => {
    expect(weeklyQuotas({ ...PLAN, goalType: 'reduce', targetPerWeek: 6 })).toEqual([
      14, 11, 9, 7, 6,
    ]);
  });

  test('a reduce goal of half a can never falls to zero', () => {
    expect(weeklyQuotas({ ...PLAN, goalType: 'reduce', targetPerWeek: 0.5 }).at(-1)).toBe(0.5);
  });

  test('a stop goal ignores targetPerWeek', () => {
    expect(weeklyQuotas({ ...PLAN, targetPerWeek: 7 })).toEqual(weeklyQuotas(PLAN));
  });

  test.each([
    ['paceFactor', { paceFactor: 0 }],
    ['baselinePerWeek', { baselinePerWeek: Infinity }],
    ['targetPerWeek', { goalType: 'reduce', targetPerWeek: undefined }],
  ])('an invalid %s is named in the error', (name, fields) => {
    expect(() => weeklyQuotas({ ...PLAN, ...fields })).toThrow(name);
  });
});

test.each([
  [14, 2],
  [11, 2],
  [10.5, 1.5],
  [9, 1.5],
  [0.5, 0.5],
  [0, 0],
])('a quota of %d has a daily share of %d', (quota, expectedShare) => {
  expect(getDailyShare(quota)).toBe(expectedShare);
});

describe('previewPlan', () => {
  test('the finish date is the first day at the target', () => {
    expect(previewPlan(PLAN).finishDate).toBe(getDay(105));
  });

  test('stopping saves 357.50 on the way and 1,825 a year after', () => {
    expect(previewPlan(PLAN)).toMatchObject({ savedDuringTaper: 357.5, savedPerYear: 1825 });
  });

  test('an earlier week over quota delays the finish date by a week', () => {
    const records = { drinkLogs: createDailyLogs(0, [15]), skips: [] };

    expect(previewPlan(PLAN, records, getDay(10)).finishDate).toBe(getDay(112));
  });

  test('a reduce goal saves only the difference from its target', () => {
    expect(previewPlan({ ...PLAN, goalType: 'reduce', targetPerWeek: 7 }).savedPerYear).toBe(912.5);
  });
});
