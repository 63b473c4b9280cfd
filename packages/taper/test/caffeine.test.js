import { createBackdatedMoment, estimateBedtimeCaffeine, getLimitLevel } from '../src/index.js';

const TODAY = '2027-01-06';

function createDose(time, day = TODAY) {
  return { ...createBackdatedMoment(day, time, 0), caffeineMg: 160 };
}

function estimateMg(drinkLogs, options) {
  return estimateBedtimeCaffeine({
    drinkLogs,
    today: TODAY,
    bedtime: '23:00',
    dayStartHour: 0,
    ...options,
  });
}

test.each([
  [0, 'green'],
  [319, 'green'],
  [320, 'amber'],
  [350, 'amber'],
  [400, 'amber'],
  [401, 'red'],
  [420, 'red'],
])('%d mg of a 400 mg limit is %s', (caffeineMg, expectedLevel) => {
  expect(getLimitLevel(caffeineMg, 400)).toBe(expectedLevel);
});

describe('caffeine at bedtime', () => {
  test('a dose halves every five hours', () => {
    expect(estimateMg([createDose('13:00')])).toBe(40);
  });

  test("doses add up, yesterday's included", () => {
    expect(estimateMg([createDose('18:00'), createDose('22:00', '2027-01-05')])).toBe(85);
  });

  test('a drink after bedtime counts in full', () => {
    expect(estimateMg([createDose('23:30')])).toBe(160);
  });

  test.each([[0], [4]])(
    'a 01:00 bedtime is tonight when the day starts at hour %d',
    dayStartHour => {
      expect(estimateMg([createDose('20:00')], { bedtime: '01:00', dayStartHour })).toBe(80);
    }
  );

  test('on a night shift, a bedtime later this morning is used', () => {
    const now = new Date(`${TODAY}T03:00`);
    expect(estimateMg([createDose('03:00')], { bedtime: '08:00', now })).toBe(80);
  });

  test('the estimate is 0 without a recent log', () => {
    expect(estimateMg([createDose('12:00', '2026-12-01')])).toBe(0);
  });
});
