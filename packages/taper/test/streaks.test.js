import { countDaysFree, getDaySummary, getNextBadge, listEarnedBadges } from '../src/index.js';
import { createDailyLogs, createLog, deriveOnDay, getDay } from './support/examplePlan.js';

describe('slips', () => {
  const tenCans = createDailyLogs(7, [2, 2, 2, 2, 2]);

  test('the log that takes the week over its quota is a slip, and so is each later one', () => {
    const [eleventh, twelfth, thirteenth] = createDailyLogs(12, [2, 1]);
    const progress = deriveOnDay(13, { drinkLogs: [thirteenth, twelfth, eleventh, ...tenCans] });
    expect(progress.slipLogIds).toEqual(new Set([twelfth.id, thirteenth.id]));
  });

  test('deleting an earlier log undoes the slip', () => {
    const drinkLogs = [...tenCans.slice(1), createLog(12, { portion: 2 })];
    expect(deriveOnDay(12, { drinkLogs }).slipLogIds.size).toBe(0);
  });

  test('a slip breaks the current streak but not the badge days', () => {
    const drinkLogs = [...tenCans, createLog(12, { portion: 2 })];
    expect(deriveOnDay(12, { drinkLogs })).toMatchObject({ currentStreak: 0, badgeDays: 12 });
  });

  test('a day without a can is kept although its week is over', () => {
    const progress = deriveOnDay(14, { drinkLogs: createDailyLogs(7, [12]) });
    expect(getDaySummary(progress, getDay(8))).toMatchObject({ isKept: true, isSlipDay: false });
  });
});

describe('streaks', () => {
  test('today is not counted until it is finished', () => {
    expect(deriveOnDay(3)).toMatchObject({ currentStreak: 3, longestStreak: 3 });
  });

  test('usage equal to the daily share keeps the day', () => {
    expect(deriveOnDay(2, { drinkLogs: createDailyLogs(0, [2, 2, 2]) }).currentStreak).toBe(2);
  });

  test('going over the share today ends the current streak immediately', () => {
    const progress = deriveOnDay(3, { drinkLogs: createDailyLogs(3, [3]) });
    expect(progress).toMatchObject({ currentStreak: 0, longestStreak: 3 });
  });

  test('the streak starts again after a day over its share', () => {
    const progress = deriveOnDay(6, { drinkLogs: createDailyLogs(3, [3]) });
    expect(progress).toMatchObject({ currentStreak: 2, longestStreak: 3 });
  });

  test('late in a plan one can exceeds the share without being a slip', () => {
    const progress = deriveOnDay(50, { drinkLogs: [createLog(50)] });
    expect(getDaySummary(progress, getDay(50))).toMatchObject({
      share: 0.5,
      isKept: false,
      isSlipDay: false,
    });
  });

  test.each([[-1], [4], [400]])('day %d is not evaluated on day 3', dayIndex => {
    expect(getDaySummary(deriveOnDay(3), getDay(dayIndex))).toMatchObject({
      usage: 0,
      isKept: false,
      isSlipDay: false,
      saved: 0,
    });
  });
});

describe('days free', () => {
  test('they are the finished days since the last can', () => {
    expect(countDaysFree(deriveOnDay(10, { drinkLogs: [createLog(6)] }))).toBe(3);
  });

  test('a can today sets them to zero', () => {
    expect(countDaysFree(deriveOnDay(10, { drinkLogs: [createLog(10)] }))).toBe(0);
  });
});

describe('badges', () => {
  test('a plan from 6 January earns the 7-day badge on 13 January', () => {
    expect(listEarnedBadges(deriveOnDay(6))).toEqual([]);
    expect(listEarnedBadges(deriveOnDay(7))).toEqual([{ days: 7, earnedDay: '2027-01-13' }]);
  });

  test('one slip day moves the badge to 14 January', () => {
    const progress = deriveOnDay(10, { drinkLogs: createDailyLogs(2, [15]) });
    expect(listEarnedBadges(progress)).toEqual([{ days: 7, earnedDay: '2027-01-14' }]);
  });

  test('a day over its share but within the quota is a badge day', () => {
    expect(deriveOnDay(7, { drinkLogs: createDailyLogs(2, [5]) }).badgeDays).toBe(7);
  });

  test('a slip today delays the next badge by a day', () => {
    const progress = deriveOnDay(2, { drinkLogs: createDailyLogs(2, [15]) });
    expect(getNextBadge(progress, [])).toEqual({ days: 7, daysToGo: 5, day: '2027-01-14' });
  });

  test('a stored badge is not offered again', () => {
    expect(getNextBadge(deriveOnDay(6), [{ days: 7 }]).days).toBe(14);
  });

  test('no badge follows 365 days', () => {
    expect(getNextBadge(deriveOnDay(365), [])).toBeNull();
  });
});
