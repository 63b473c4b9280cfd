import {
  applyAdjustment,
  deriveProgress,
  getDaySummary,
  getFinishWeek,
  getWeekOf,
  listPlannedWeeks,
} from '../src/index.js';
import {
  createDailyLogs,
  createLog,
  deriveOnDay,
  getDay,
  listQuotas,
  PLAN,
} from './support/examplePlan.js';

const REDUCE_PLAN = { ...PLAN, goalType: 'reduce', targetPerWeek: 9 };

describe('weeks', () => {
  test('a new plan has this week and the next', () => {
    expect(deriveOnDay(0).weeks).toEqual([
      { index: 0, startDate: '2027-01-06', quota: 14, adjusted: false, used: 0 },
      { index: 1, startDate: '2027-01-13', quota: 11, adjusted: false, used: 0 },
    ]);
  });

  test('usage is the sum of portions, whatever their caffeine', () => {
    const drinkLogs = [
      createLog(0, { portion: 0.25 }),
      createLog(6, { portion: 2, caffeineMg: 0 }),
    ];
    expect(deriveOnDay(6, { drinkLogs }).currentWeek.used).toBe(2.25);
  });

  test('10 of 11 on the last night of week 1 is 0 of 9 the next morning', () => {
    const drinkLogs = createDailyLogs(7, [2, 2, 2, 2, 2]);
    expect(deriveOnDay(14, { drinkLogs }).currentWeek).toMatchObject({ used: 0, quota: 9 });
  });

  test('the quota stays at the target', () => {
    expect(listQuotas(deriveOnDay(28, { plan: REDUCE_PLAN }).weeks)).toEqual([14, 11, 9, 9, 9, 9]);
  });

  test.each([
    [13, false],
    [14, true],
  ])('on day %d isAtTarget is %s', (dayIndex, expected) => {
    expect(deriveOnDay(dayIndex, { plan: REDUCE_PLAN }).isAtTarget).toBe(expected);
  });

  test('weeks on budget are the finished weeks within their quota', () => {
    expect(deriveOnDay(22, { drinkLogs: createDailyLogs(7, [12]) }).weeksOnBudget).toBe(2);
  });
});

describe('holds', () => {
  test('a week over its quota holds the next and delays the rest', () => {
    const { weeks } = deriveOnDay(21, { drinkLogs: createDailyLogs(7, [12]) });
    expect(listQuotas(weeks)).toEqual([14, 11, 11, 9, 7]);
    expect(weeks.map(week => week.adjusted)).toEqual([false, false, true, false, false]);
  });

  test('usage equal to the quota holds nothing', () => {
    const { nextWeek } = deriveOnDay(7, { drinkLogs: createDailyLogs(7, [11]) });
    expect(nextWeek).toMatchObject({ quota: 9, adjusted: false });
  });

  test('a hold shows as soon as the current week goes over', () => {
    const { nextWeek } = deriveOnDay(7, { drinkLogs: createDailyLogs(7, [12]) });
    expect(nextWeek).toMatchObject({ quota: 11, adjusted: true });
  });

  test("a can back-dated into last week can change this week's quota", () => {
    const drinkLogs = [...createDailyLogs(7, [11]), createLog(13)];
    expect(deriveOnDay(15, { drinkLogs }).currentWeek.quota).toBe(11);
  });
});

describe('days outside the plan so far', () => {
  test('a today before the start is taken as the start', () => {
    expect(deriveOnDay(-3)).toEqual(deriveOnDay(0));
  });

  test('a log dated before the start counts on the first day', () => {
    expect(getDaySummary(deriveOnDay(0, { drinkLogs: [createLog(-1)] }), getDay(0)).usage).toBe(1);
  });

  test('a log dated tomorrow counts toward its week immediately', () => {
    expect(deriveOnDay(6, { drinkLogs: [createLog(7)] }).nextWeek.used).toBe(1);
  });

  test('a log dated tomorrow is evaluated on that day', () => {
    const drinkLogs = createDailyLogs(4, [3]);
    const streaks = [3, 4].map(dayIndex => deriveOnDay(dayIndex, { drinkLogs }).currentStreak);
    expect(streaks).toEqual([3, 0]);
  });

  test('a log dated decades ahead by a wrong clock adds no weeks', () => {
    expect(deriveOnDay(0, { drinkLogs: [createLog(20_000)] }).weeks).toHaveLength(2);
  });

  test('a today that is no day string is named in the error', () => {
    expect(() => deriveProgress({ plan: PLAN }, '6 Jan')).toThrow(/currentDay.*6 Jan/);
  });
});

describe('planned weeks', () => {
  test('they continue to the first week at the target', () => {
    const weeks = listPlannedWeeks(deriveOnDay(7, { drinkLogs: createDailyLogs(7, [12]) }));
    expect(weeks.at(-1)).toEqual({
      index: 16,
      startDate: getDay(112),
      quota: 0,
      adjusted: false,
      used: 0,
    });
  });

  test('minimumFutureCount continues them past the target', () => {
    const weeks = listPlannedWeeks(deriveOnDay(7, { plan: REDUCE_PLAN }), 3);
    expect(listQuotas(weeks)).toEqual([14, 11, 9, 9, 9]);
  });

  test('the finish week stays the same once it has passed', () => {
    expect(getFinishWeek(deriveOnDay(400)).index).toBe(15);
  });

  test('a new schedule after the target has its own finish week', () => {
    const plan = applyAdjustment(PLAN, { ...PLAN, basePerWeek: 14 }, getDay(140));
    expect(getFinishWeek(deriveOnDay(140, { plan })).index).toBe(35);
  });

  test('getWeekOf projects a week that is not derived yet', () => {
    expect(getWeekOf(deriveOnDay(0), getDay(30))).toMatchObject({ index: 4, quota: 5.5 });
  });
});
