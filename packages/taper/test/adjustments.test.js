import {
  applyAdjustment,
  applyPrice,
  applySetUp,
  getDaySummary,
  getRecentIntake,
  isScheduleChanged,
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

  test('days before the change are evaluated by the old quota', () => {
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

  test.each([[0], [3.2]])('a reduce target of %d is refused', targetPerWeek => {
    const adjustment = { ...RESTART_AT_42, goalType: 'reduce', targetPerWeek };
    expect(() => applyAdjustment(PLAN, adjustment, getDay(17))).toThrow('targetPerWeek');
  });

  test('a base at or below the target is raised above it', () => {
    const adjustment = { basePerWeek: 2, goalType: 'reduce', targetPerWeek: 3, paceFactor: 0.2 };
    expect(applyAdjustment(PLAN, adjustment, getDay(63)).schedules[0].basePerWeek).toBe(3.5);
  });

  test.each([
    ['the same values', 17, { basePerWeek: 9 }, false],
    ['another pace', 17, { basePerWeek: 9, paceFactor: 0.1 }, true],
    ['another goal', 17, { basePerWeek: 9, goalType: 'reduce', targetPerWeek: 3 }, true],
    ['another pace at the target', 105, { basePerWeek: 0, paceFactor: 0.1 }, false],
    ['another base at the target', 105, { basePerWeek: 7 }, true],
  ])('isScheduleChanged evaluates %s', (_, dayIndex, fields, expected) => {
    expect(isScheduleChanged(deriveOnDay(dayIndex), { ...PLAN, ...fields })).toBe(expected);
  });

  test('a base above 20 cans a day is refused', () => {
    const adjustment = { ...RESTART_AT_42, basePerWeek: 140.5 };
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

  test('earlier days are evaluated again', () => {
    const records = { plan: applySetUp(PLAN, setUp), drinkLogs: createDailyLogs(0, [3, 3]) };
    expect(deriveOnDay(2, records).currentStreak).toBe(2);
  });
});

describe('recent intake', () => {
  test('an unfinished today does not lower it', () => {
    const drinkLogs = createDailyLogs(7, [6, 6, 6, 6, 6, 6, 6, 1]);
    expect(getRecentIntake(deriveOnDay(14, { drinkLogs }))).toBe(42);
  });

  test('high usage today raises it', () => {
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
