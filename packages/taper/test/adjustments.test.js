import {
  applyAdjustment,
  applyPrice,
  applySetUp,
  getDaySummary,
  getRecentIntake,
  isSetUpCorrectable,
} from '../src/index.js';
import {
  createDailyLogs,
  createLog,
  deriveOnDay,
  getDay,
  listQuotas,
  PLAN,
} from './support/examplePlan.js';

const RESTART_AT_42 = { basePerWeek: 42, goalType: 'stop', targetPerWeek: 0, paceFactor: 0.2 };

describe('adjusting a plan', () => {
  const plan = applyAdjustment(PLAN, RESTART_AT_42, getDay(17));

  test('the current week becomes step 0 and earlier weeks stay', () => {
    expect(listQuotas(deriveOnDay(21, { plan }).weeks)).toEqual([14, 11, 42, 33.5, 27]);
  });

  test('days before the change are judged by the old quota', () => {
    const progress = deriveOnDay(18, { plan, drinkLogs: createDailyLogs(14, [6, 6, 6, 6]) });
    const slipDays = [14, 15, 16, 17].filter(
      dayIndex => getDaySummary(progress, getDay(dayIndex)).isSlipDay
    );
    expect(slipDays).toEqual([15, 16]);
  });

  test('a week within its new quota holds nothing', () => {
    const { nextWeek } = deriveOnDay(17, { plan, drinkLogs: createDailyLogs(14, [6, 6, 6]) });
    expect(nextWeek).toMatchObject({ quota: 33.5, adjusted: false });
  });

  test('a held week is no longer held once it starts a new schedule', () => {
    const { currentWeek } = deriveOnDay(17, { plan, drinkLogs: createDailyLogs(7, [12]) });
    expect(currentWeek.adjusted).toBe(false);
  });

  test('savings are still measured from the first baseline', () => {
    expect(deriveOnDay(20, { plan }).saved).toBe(deriveOnDay(20).saved);
  });

  test('a second adjustment on one day replaces the first', () => {
    const { schedules } = applyAdjustment(plan, { ...RESTART_AT_42, paceFactor: 0.1 }, getDay(17));
    expect(schedules).toEqual([{ ...RESTART_AT_42, from: getDay(17), paceFactor: 0.1 }]);
  });

  test.each([[0], [3.2], [42]])('a reduce target of %d is refused', targetPerWeek => {
    const adjustment = { ...RESTART_AT_42, goalType: 'reduce', targetPerWeek };
    expect(() => applyAdjustment(PLAN, adjustment, getDay(17))).toThrow('targetPerWeek');
  });

  test.each([[0], [140.5]])('a base of %d is refused', basePerWeek => {
    const adjustment = { ...RESTART_AT_42, basePerWeek };
    expect(() => applyAdjustment(PLAN, adjustment, getDay(17))).toThrow('basePerWeek');
  });
});

describe('correcting the set-up', () => {
  const setUp = { ...PLAN, baselinePerWeek: 21, pricePerCan: 3 };

  test.each([
    [6, true],
    [7, false],
  ])('on day %d isSetUpCorrectable is %s', (dayIndex, expected) => {
    expect(isSetUpCorrectable(deriveOnDay(dayIndex))).toBe(expected);
  });

  test('the new baseline and price apply from the first day', () => {
    const plan = applySetUp(applyPrice(PLAN, 9, getDay(1)), setUp);
    expect(deriveOnDay(2, { plan }).saved).toBe(18);
  });

  test('earlier days are judged again', () => {
    const records = { plan: applySetUp(PLAN, setUp), drinkLogs: createDailyLogs(0, [3, 3]) };
    expect(deriveOnDay(2, records).currentStreak).toBe(2);
  });
});

describe('recent intake', () => {
  test('an unfinished today does not lower it', () => {
    const drinkLogs = createDailyLogs(7, [6, 6, 6, 6, 6, 6, 6, 1]);
    expect(getRecentIntake(deriveOnDay(14, { drinkLogs }))).toBe(42);
  });

  test('a heavy today raises it', () => {
    expect(getRecentIntake(deriveOnDay(14, { drinkLogs: createDailyLogs(13, [2, 6]) }))).toBe(8);
  });

  test('it is rounded up to half a can', () => {
    expect(getRecentIntake(deriveOnDay(2, { drinkLogs: [createLog(1, { portion: 0.25 })] }))).toBe(
      0.5
    );
  });

  test('it never exceeds the largest base', () => {
    expect(getRecentIntake(deriveOnDay(2, { drinkLogs: createDailyLogs(1, [150]) }))).toBe(140);
  });
});
