import { createBackdatedMoment, deriveProgress } from '@dwindle/taper';

import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import {
  relabelCurrency,
  setDailyLimit,
  setDayStartHour,
  setPrice,
  updateSettings,
} from '../../src/actions/settings';
import backupFixture from '../fixtures/backupVersion1.json';

const { records } = backupFixture;

test('updating one setting keeps the others', () => {
  const { settings } = updateSettings(records, { dayStartHour: 6 }).set;

  expect(settings).toEqual({ ...records.settings, dayStartHour: 6 });
});

describe('a day start of 14:00, chosen at 02:00', () => {
  const input = { dayStartHour: 14, at: createBackdatedMoment('2027-01-06', '02:00').at };

  test('moves the start date to the previous date on the first day', () => {
    const sample = createSampleRecords('2027-01-06');

    expect(setDayStartHour(sample, input).set.plan.startDate).toBe('2027-01-05');
  });

  test('restores the start date when it is set back to midnight', () => {
    const sample = createSampleRecords('2027-01-06');
    const changed = setDayStartHour(sample, input).set;

    expect(setDayStartHour(changed, { ...input, dayStartHour: 0 }).set.plan).toEqual(sample.plan);
  });

  test('keeps the start date on a later day', () => {
    const sample = createSampleRecords('2027-01-06', { dayCount: 2 });

    expect(setDayStartHour(sample, input).set.plan.startDate).toBe('2027-01-04');
  });
});

test('relabelling changes the currency of the plan and of every goal', () => {
  const { plan, goals } = relabelCurrency(records, 'JPY').set;

  expect([plan, ...goals].map(record => record.currency)).toEqual(['JPY', 'JPY', 'JPY']);
});

test('relabelling to a currency without decimals and back loses nothing', () => {
  const inYen = { ...records, ...relabelCurrency(records, 'JPY').set };

  expect({ ...inYen, ...relabelCurrency(inYen, 'EUR').set }).toEqual(records);
});

test('a new price leaves the savings of earlier days unchanged', () => {
  const today = '2027-01-06';
  const sample = createSampleRecords(today, { dayCount: 2, dailyUsage: [] });

  const progress = deriveProgress(
    { ...sample, ...setPrice(sample, { pricePerCan: 9, today }).set },
    today
  );

  expect(progress).toMatchObject({ pricePerCan: 9, saved: 10 });
});

test('the daily limit is stored in whole milligrams', () => {
  expect(setDailyLimit(records, 137.4).set.plan.dailyLimitMg).toBe(137);
});
