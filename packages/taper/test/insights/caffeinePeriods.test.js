import {
  getCaffeinePeriod,
  getCaffeineTrend,
  getDayPart,
  hasTrendData,
  sumCaffeineByDayPart,
} from '../../src/index.js';
import {
  createDailyLogs,
  createEstimate,
  createLog,
  deriveOnDay,
  getDay,
  PLAN,
} from '../support/examplePlan.js';

function deriveWithLimit(dayIndex, records) {
  return deriveOnDay(dayIndex, { plan: { ...PLAN, dailyLimitMg: 400 }, ...records });
}

function getCurrentPeriod(unit, dayIndex, records) {
  return getCaffeinePeriod(deriveWithLimit(dayIndex, records), unit, getDay(dayIndex));
}

test.each([
  [0, false],
  [1, false],
  [2, true],
])('on day index %d, having enough data is %s', (dayIndex, expected) => {
  expect(hasTrendData(deriveOnDay(dayIndex))).toBe(expected);
});

describe('a day', () => {
  test.each([
    [350, 'amber'],
    [420, 'red'],
  ])('with %d mg of a 400 mg limit is %s', (caffeineMg, level) => {
    const period = getCurrentPeriod('day', 0, { drinkLogs: [createLog(0, { caffeineMg })] });
    expect(period).toMatchObject({ caffeineMg, limitMg: 400, level });
  });

  test('splits its own logs into parts of the day', () => {
    const drinkLogs = [
      createLog(0, { time: '09:00' }),
      createLog(1, { time: '08:00' }),
      createLog(1, { time: '11:59', portion: 0.5 }),
      createLog(1, { time: '23:00' }),
    ];
    expect(sumCaffeineByDayPart(drinkLogs, getDay(1))).toEqual([
      { dayPart: 'morning', caffeineMg: 240 },
      { dayPart: 'afternoon', caffeineMg: 0 },
      { dayPart: 'evening', caffeineMg: 0 },
      { dayPart: 'night', caffeineMg: 160 },
    ]);
  });

  test.each([
    [4, 'night'],
    [5, 'morning'],
    [12, 'afternoon'],
    [17, 'evening'],
    [22, 'night'],
  ])('has hour %d in the %s', (hour, expectedPart) => {
    expect(getDayPart(hour)).toBe(expectedPart);
  });
});

describe('a week', () => {
  test('is a plan week with seven daily limits', () => {
    const period = getCurrentPeriod('week', 9);
    expect(period).toMatchObject({ from: '2027-01-13', to: '2027-01-19', limitMg: 2800 });
  });

  test('gives a level to each day up to today', () => {
    const { days } = getCurrentPeriod('week', 3, { drinkLogs: createDailyLogs(0, [1, 2, 3]) });
    const levels = days.map(day => day.level);
    expect(levels).toEqual(['green', 'amber', 'red', 'green', null, null, null]);
  });

  test('of seven days of 0 mg is green, with an average of 0', () => {
    const period = getCaffeinePeriod(deriveWithLimit(7), 'week', getDay(0));
    expect(period).toMatchObject({ caffeineMg: 0, averageMg: 0, level: 'green' });
  });

  test('leaves today out of its average', () => {
    const period = getCurrentPeriod('week', 2, { drinkLogs: createDailyLogs(0, [2, 1, 1]) });
    expect(period).toMatchObject({ caffeineMg: 640, averageMg: 240 });
  });

  test('includes estimated days and marks them', () => {
    const period = getCurrentPeriod('week', 4, { estimates: [createEstimate(1, 3, 2)] });
    expect(period).toMatchObject({ caffeineMg: 960, hasEstimate: true });
    expect(period.days.filter(day => day.isEstimate)).toHaveLength(3);
  });

  test('includes a log dated tomorrow', () => {
    const { days } = getCurrentPeriod('week', 0, { drinkLogs: [createLog(1)] });
    expect(days[1]).toMatchObject({ caffeineMg: 160, level: 'green' });
  });
});

describe('a month', () => {
  test.each([
    ['2027-01-20', '2027-01-31', 12_400],
    ['2027-02-01', '2027-02-28', 11_200],
    ['2027-12-31', '2027-12-31', 12_400],
    ['2028-02-10', '2028-02-29', 11_600],
  ])('containing %s ends on %s, with a limit of %d mg', (day, to, limitMg) => {
    expect(getCaffeinePeriod(deriveWithLimit(500), 'month', day)).toMatchObject({ to, limitMg });
  });

  test('leaves the days before the plan out of its average', () => {
    const period = getCurrentPeriod('month', 2, { drinkLogs: createDailyLogs(0, [2, 1]) });
    expect(period.averageMg).toBe(240);
  });
});

describe('adjacent periods', () => {
  test.each(['day', 'week', 'month'])('the only %s of a plan has none', unit => {
    expect(getCurrentPeriod(unit, 0)).toMatchObject({ previousDay: null, nextDay: null });
  });

  test('an earlier week has one on each side', () => {
    const period = getCaffeinePeriod(deriveWithLimit(14), 'week', getDay(9));
    expect(period).toMatchObject({ previousDay: getDay(6), nextDay: getDay(14) });
  });
});

describe('the trend', () => {
  function getWeekTrend(dayIndex, canCounts) {
    const progress = deriveWithLimit(dayIndex, { drinkLogs: createDailyLogs(0, canCounts) });
    return getCaffeineTrend(progress, getCaffeinePeriod(progress, 'week', progress.today));
  }

  test('compares daily averages, so an unfinished week is comparable', () => {
    expect(getWeekTrend(9, [2, 2, 2, 2, 2, 2, 2, 2, 1])).toBe(-25);
  });

  test.each([
    ['in the first week', 3, [2, 2, 2]],
    ['before the week has a finished day', 7, [2, 2, 2]],
    ['after a week of 0 mg', 9, [0, 0, 0, 0, 0, 0, 0, 1]],
  ])('is null %s', (description, dayIndex, canCounts) => {
    expect(getWeekTrend(dayIndex, canCounts)).toBeNull();
  });
});
