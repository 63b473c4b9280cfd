import fc from 'fast-check';

import { countDaysFree, createSnapshot, deriveProgress, getDaySummary } from '../src/index.js';
import { dayIndexArbitrary, recordsArbitrary } from './support/historyArbitraries.js';
import { createDailyLogs, createLog, getDay, PLAN } from './support/examplePlan.js';

const USUAL_DRINK = { id: 'usual', favorite: false, removed: false };
const BASE_RECORDS = {
  plan: { ...PLAN, dailyLimitMg: 400, usualDrinkId: USUAL_DRINK.id },
  settings: { dayStartHour: 0 },
  drinks: [USUAL_DRINK],
  goals: [],
  drinkLogs: [],
  skips: [],
};

function createSnapshotOnDay(dayIndex, records = {}) {
  return createSnapshot({ ...BASE_RECORDS, ...records }, getDay(dayIndex));
}

function createFavorite(id, fields) {
  return { id, favorite: true, removed: false, ...fields };
}

describe('the days of a snapshot', () => {
  test('are today and the next 14', () => {
    const { days } = createSnapshotOnDay(3);
    expect([days.length, days[0].day, days.at(-1).day]).toEqual([15, getDay(3), getDay(17)]);
  });

  test('are empty when there is no plan', () => {
    expect(createSnapshotOnDay(0, { plan: null })).toMatchObject({ days: [], favorite: null });
  });

  test('begin on the start date when the clock is before it', () => {
    expect(createSnapshotOnDay(-2).days[0].day).toBe(PLAN.startDate);
  });

  test('go from 10 of 11 on the last night of week 1 to 0 of 9 the next morning', () => {
    const { days } = createSnapshotOnDay(13, {
      drinkLogs: createDailyLogs(7, [2, 2, 2, 1, 1, 1, 1]),
    });
    expect(days[0].week).toMatchObject({ used: 10, quota: 11 });
    expect(days[1].week).toMatchObject({ used: 0, quota: 9 });
  });

  test('hold the quota after a week over it', () => {
    const { days } = createSnapshotOnDay(13, { drinkLogs: createDailyLogs(7, [12]) });
    expect([days[1].week.quota, days[8].week.quota]).toEqual([11, 9]);
  });

  test('list a budget for each number of earlier weeks over quota', () => {
    expect(createSnapshotOnDay(13).days[8].budgets).toEqual([
      { quota: 7, share: 1 },
      { quota: 9, share: 1.5 },
      { quota: 11, share: 2 },
    ]);
  });

  test('do not apply a stored hold to their budgets twice', () => {
    const { days } = createSnapshotOnDay(13, { drinkLogs: createDailyLogs(7, [12]) });
    expect(days[8].budgets.map(budget => budget.quota)).toEqual([9, 9, 11]);
  });

  test('start each morning without caffeine', () => {
    const { days } = createSnapshotOnDay(0, { drinkLogs: [createLog(0, { caffeineMg: 350 })] });
    expect(days[0]).toMatchObject({ caffeineMg: 350, caffeineLevel: 'amber' });
    expect(days[1]).toMatchObject({ caffeineMg: 0, caffeineLevel: 'green' });
  });

  test('equal what the app would derive if it were opened on each of them', () => {
    fc.assert(
      fc.property(recordsArbitrary, dayIndexArbitrary, (records, dayIndex) => {
        for (const entry of createSnapshotOnDay(dayIndex, records).days) {
          const progress = deriveProgress(records, entry.day);
          const { index, used, quota } = progress.currentWeek;
          const { usage, caffeineMg } = getDaySummary(progress, entry.day);
          expect(entry).toMatchObject({
            week: { index, used, quota },
            usage,
            caffeineMg,
            streak: progress.currentStreak,
            daysFree: countDaysFree(progress),
            saved: progress.saved,
          });
        }
      })
    );
  });
});

describe('the top favourite', () => {
  test('is the starred drink with the most logs', () => {
    const drinks = [USUAL_DRINK, createFavorite('rare'), createFavorite('frequent')];
    const drinkLogs = ['usual', 'usual', 'usual', 'rare', 'frequent', 'frequent'].map(drinkId =>
      createLog(0, { drinkId })
    );
    expect(createSnapshotOnDay(0, { drinks, drinkLogs }).favorite.id).toBe('frequent');
  });

  test('is the usual drink when the only starred drink is removed', () => {
    const drinks = [createFavorite('old', { removed: true }), USUAL_DRINK];
    expect(createSnapshotOnDay(0, { drinks }).favorite).toBe(USUAL_DRINK);
  });
});
