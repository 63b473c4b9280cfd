import { applyOpenedDay, getDaySummary, hasOpenAbsence } from '../src/index.js';
import {
  createDailyLogs,
  createEstimate,
  deriveOnDay,
  getDay,
  PLAN,
} from './support/examplePlan.js';

function openOnDays(dayIndexes) {
  return dayIndexes.reduce((activity, dayIndex) => applyOpenedDay(activity, getDay(dayIndex)), {
    lastOpenedDay: null,
    absences: [],
  });
}

describe('absences', () => {
  test('the first opening records no absence', () => {
    expect(openOnDays([10])).toEqual({ lastOpenedDay: getDay(10), absences: [] });
  });

  test('two unopened days are no absence', () => {
    expect(openOnDays([0, 3]).absences).toEqual([]);
  });

  test('three unopened days are an absence', () => {
    expect(openOnDays([0, 4]).absences).toEqual([{ from: getDay(1), to: getDay(3) }]);
  });

  test('an unanswered absence stays beside a later one', () => {
    expect(openOnDays([0, 4, 5, 10]).absences).toEqual([
      { from: getDay(1), to: getDay(3) },
      { from: getDay(6), to: getDay(9) },
    ]);
  });

  test('opening again on the same day returns the same object', () => {
    const activity = openOnDays([0]);
    expect(applyOpenedDay(activity, getDay(0))).toBe(activity);
  });

  test('correcting a clock that was a year ahead removes its absence', () => {
    expect(openOnDays([0, 365, 1])).toEqual({ lastOpenedDay: getDay(1), absences: [] });
  });

  test('an absence is open before the launch has stored it', () => {
    expect(hasOpenAbsence(openOnDays([0]), getDay(4))).toBe(true);
  });
});

describe('estimates', () => {
  test('an estimate of 6 a day subtracts the 252.00 of 14 unlogged days', () => {
    const plan = { ...PLAN, baselinePerWeek: 42, pricePerCan: 3 };
    expect(deriveOnDay(14, { plan }).saved).toBe(252);
    expect(deriveOnDay(14, { plan, estimates: [createEstimate(0, 13, 6)] }).saved).toBe(0);
  });

  test('an estimate can make slip days', () => {
    expect(deriveOnDay(7, { estimates: [createEstimate(0, 6, 3)] }).badgeDays).toBe(4);
  });

  test('only the covered days are marked as estimates', () => {
    const progress = deriveOnDay(5, { estimates: [createEstimate(1, 3, 1)] });
    const markedDays = [0, 1, 2, 3, 4].filter(
      dayIndex => getDaySummary(progress, getDay(dayIndex)).isEstimate
    );
    expect(markedDays).toEqual([1, 2, 3]);
  });

  test('cans logged on an estimated day are not counted twice', () => {
    const drinkLogs = createDailyLogs(1, [2], { caffeineMg: 80 });
    const progress = deriveOnDay(5, { drinkLogs, estimates: [createEstimate(1, 3, 3)] });
    expect(getDaySummary(progress, getDay(1))).toMatchObject({ usage: 3, caffeineMg: 320 });
  });

  test('an estimate below the logged usage is ignored', () => {
    const progress = deriveOnDay(5, {
      drinkLogs: createDailyLogs(1, [4]),
      estimates: [createEstimate(1, 3, 1)],
    });
    expect(getDaySummary(progress, getDay(1)).usage).toBe(4);
  });
});
