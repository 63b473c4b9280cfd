import { compareByTime, deriveProgress, getDaySummary, listLoggableDays } from '../src/index.js';
import { getDay, PLAN } from './support/examplePlan.js';
import { runInTimeZone } from './support/timeZone.js';

describe('createMoment', () => {
  test('a moment has the day and time on the local clock', () => {
    const moment = runInTimeZone('Europe/Berlin', taper =>
      taper.createMoment(new Date('2027-01-04T23:30:00Z'), 0)
    );
    expect(moment).toEqual({ at: '2027-01-04T23:30:00.000Z', day: '2027-01-05', time: '00:30' });
  });

  test('with a 04:00 start, 03:59 on 6 January is 5 January and 04:00 is not', () => {
    const days = runInTimeZone('Asia/Tokyo', taper =>
      ['03:59', '04:00'].map(time => taper.createMoment(new Date(`2027-01-06T${time}`), 4).day)
    );
    expect(days).toEqual(['2027-01-05', '2027-01-06']);
  });

  test('a can from 00:30 on 5 January in Berlin stays on that day in New York', () => {
    const log = {
      id: 'berlin',
      at: '2027-01-04T23:30:00.000Z',
      day: '2027-01-05',
      portion: 1,
      caffeineMg: 80,
    };
    const { day: today } = runInTimeZone('America/New_York', taper =>
      taper.createMoment(new Date('2027-01-05T20:00:00Z'), 0)
    );
    const plan = { ...PLAN, startDate: '2027-01-01' };
    const progress = deriveProgress({ plan, drinkLogs: [log] }, today);
    const usage = ['2027-01-04', '2027-01-05'].map(day => getDaySummary(progress, day).usage);
    expect(usage).toEqual([0, 1]);
  });

  test('week 1 starts after 167 hours when the clocks go forward', () => {
    const { day: today } = runInTimeZone('America/New_York', taper =>
      taper.createMoment(
        new Date(taper.getDayStart('2027-03-08', 0).getTime() + 167 * 3_600_000),
        0
      )
    );
    const plan = { ...PLAN, startDate: '2027-03-08' };
    expect(deriveProgress({ plan }, today).currentWeek.index).toBe(1);
  });
});

describe('createBackdatedMoment', () => {
  test('with a 06:00 start, 02:00 on 5 January is listed under that day and falls on the next date', () => {
    const moment = runInTimeZone('UTC', taper =>
      taper.createBackdatedMoment('2027-01-05', '02:00', 6)
    );
    expect(moment).toEqual({ at: '2027-01-06T02:00:00.000Z', day: '2027-01-05', time: '02:00' });
  });

  test('a time after the day start falls on the same date', () => {
    const moment = runInTimeZone('Europe/Berlin', taper =>
      taper.createBackdatedMoment('2027-01-05', '06:00', 6)
    );
    expect(moment.at).toBe('2027-01-05T05:00:00.000Z');
  });
});

describe('getDayStart', () => {
  test('a day whose start hour is skipped by a clock change starts at the next valid time', () => {
    const moment = runInTimeZone('America/New_York', taper =>
      taper.createMoment(taper.getDayStart('2027-03-14', 2), 2)
    );
    expect(moment).toMatchObject({ day: '2027-03-14', time: '03:00' });
  });
});

describe('listLoggableDays', () => {
  test('a log may be dated up to seven days ago', () => {
    expect(listLoggableDays(PLAN, getDay(20))).toEqual(
      [20, 19, 18, 17, 16, 15, 14, 13].map(getDay)
    );
  });

  test('a log may not be dated before the plan', () => {
    expect(listLoggableDays(PLAN, getDay(2))).toEqual([2, 1, 0].map(getDay));
  });

  test('a today before the plan gives the first day', () => {
    expect(listLoggableDays(PLAN, getDay(-1))).toEqual([PLAN.startDate]);
  });
});

test('records are ordered by day before instant', () => {
  const beforeFlight = { day: '2027-01-05', at: '2027-01-04T23:30:00.000Z' };
  const afterFlight = { day: '2027-01-04', at: '2027-01-05T03:00:00.000Z' };
  const morning = { day: '2027-01-04', at: '2027-01-04T08:00:00.000Z' };
  expect([beforeFlight, afterFlight, morning].sort(compareByTime)).toEqual([
    morning,
    afterFlight,
    beforeFlight,
  ]);
});
