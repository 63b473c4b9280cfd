import { deriveProgress } from '@dwindle/taper';

import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import {
  relabelCurrency,
  setDailyLimit,
  setPrice,
  updateSettings,
} from '../../src/actions/settings';
import backupFixture from '../fixtures/backupVersion1.json';

const { records } = backupFixture;

test('updating one setting keeps the others', () => {
  const { settings } = updateSettings(records, { dayStartHour: 6 }).set;

  expect(settings).toEqual({ ...records.settings, dayStartHour: 6 });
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
