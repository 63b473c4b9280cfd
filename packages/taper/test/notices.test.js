import { applyAdjustment, findCaffeineRise, findDueNotice } from '../src/index.js';
import {
  createDailyLogs,
  createEstimate,
  deriveOnDay,
  getDay,
  PLAN,
} from './support/examplePlan.js';

function findNoticeOnDay(
  dayIndex,
  { seenNotices = [], lastOpenedIndex = dayIndex, ...records } = {}
) {
  const activity = { lastOpenedDay: getDay(lastOpenedIndex), absences: [] };
  return findDueNotice(deriveOnDay(dayIndex, records), { activity, seenNotices });
}

test('a new plan has no notice', () => {
  expect(findNoticeOnDay(0)).toBeNull();
});

test('an absence comes before any other notice', () => {
  expect(findNoticeOnDay(7, { lastOpenedIndex: 2 })).toMatchObject({
    kind: 'absence',
    absence: { from: getDay(3), to: getDay(6) },
  });
});

describe('the offer to adjust', () => {
  function createOverWeeks(weekIndexes) {
    return weekIndexes.flatMap(weekIndex => createDailyLogs(weekIndex * 7, [15]));
  }

  test('one week over is not enough', () => {
    expect(findNoticeOnDay(8, { drinkLogs: createOverWeeks([0]) })).toBeNull();
  });

  test.each([[7], [14]])('two weeks over in a row trigger it on day %d', dayIndex => {
    expect(findNoticeOnDay(dayIndex, { drinkLogs: createOverWeeks([0, 1]) }).id).toBe(
      'adjustment:1'
    );
  });

  test('two weeks over with a week on budget between do not trigger it', () => {
    const records = { drinkLogs: createOverWeeks([0, 2]), seenNotices: ['withdrawal'] };
    expect(findNoticeOnDay(15, records)).toBeNull();
  });

  test('adjusting the plan ends it', () => {
    const plan = applyAdjustment(PLAN, { ...PLAN, basePerWeek: 15 }, getDay(14));
    expect(findNoticeOnDay(14, { plan, drinkLogs: createOverWeeks([0, 1]) })).toBeNull();
  });

  test('once declined, it returns only after two further weeks over', () => {
    const records = { drinkLogs: createOverWeeks([0, 1, 2, 3]), seenNotices: ['adjustment:1'] };
    expect(findNoticeOnDay(14, records)).toBeNull();
    expect(findNoticeOnDay(21, records).id).toBe('adjustment:3');
  });
});

describe('reaching the target', () => {
  test('it is celebrated from the first day at the target', () => {
    expect(findNoticeOnDay(104)).toBeNull();
    expect(findNoticeOnDay(105).kind).toBe('target');
  });

  test('it is not celebrated in a week that is over', () => {
    expect(findNoticeOnDay(105, { drinkLogs: createDailyLogs(105, [1]) })).toBeNull();
  });

  test('the target of a later schedule is celebrated too', () => {
    const seenNotices = [findNoticeOnDay(105).id];
    const plan = applyAdjustment(PLAN, { ...PLAN, basePerWeek: 0.5 }, getDay(140));
    expect(findNoticeOnDay(147, { plan, seenNotices }).kind).toBe('target');
  });
});

describe('withdrawal guidance', () => {
  test('it appears when the quota first drops', () => {
    expect(findNoticeOnDay(6)).toBeNull();
    expect(findNoticeOnDay(7).kind).toBe('withdrawal');
  });

  test('a hold delays it', () => {
    const drinkLogs = createDailyLogs(0, [15]);
    expect(findNoticeOnDay(7, { drinkLogs })).toBeNull();
    expect(findNoticeOnDay(14, { drinkLogs }).kind).toBe('withdrawal');
  });

  test('it does not return once seen', () => {
    expect(findNoticeOnDay(8, { seenNotices: ['withdrawal'] })).toBeNull();
  });

  test('it expires two weeks after the first drop', () => {
    expect(findNoticeOnDay(21)).toBeNull();
  });
});

describe('fewer cans, more caffeine', () => {
  const smallCans = createDailyLogs(0, [14], { caffeineMg: 80 });
  const drinkLogs = [...smallCans, ...createDailyLogs(7, [11], { caffeineMg: 160 })];

  test('14 cans of 80 mg followed by 11 of 160 mg trigger the notice', () => {
    expect(findNoticeOnDay(14, { drinkLogs, seenNotices: ['withdrawal'] }).rise).toEqual({
      weekIndex: 1,
      previous: { cans: 14, caffeineMg: 1120 },
      latest: { cans: 11, caffeineMg: 1760 },
    });
  });

  test('an unfinished week is not compared', () => {
    expect(findCaffeineRise(deriveOnDay(13, { drinkLogs }))).toBeNull();
  });

  test('more caffeine from as many cans is not reported', () => {
    const records = { drinkLogs: [...smallCans, ...createDailyLogs(7, [14])] };
    expect(findCaffeineRise(deriveOnDay(14, records))).toBeNull();
  });

  test('estimated caffeine is not compared', () => {
    const records = { drinkLogs: smallCans, estimates: [createEstimate(7, 13, 1.5)] };
    expect(findCaffeineRise(deriveOnDay(14, records))).toBeNull();
  });
});
