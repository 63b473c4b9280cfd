import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import { editLog, logDrink } from '../../src/actions/logs';

const TODAY = '2027-01-06';
const MOMENT = { at: '2027-01-06T12:00:00.000Z', day: TODAY, time: '12:00' };

const records = createSampleRecords(TODAY, { dayCount: 3, dailyUsage: [1] });
const [drink] = records.drinks;
const [storedLog] = records.drinkLogs;

function getLog(change) {
  return change.put.drinkLogs[0];
}

describe('logDrink', () => {
  const input = { id: 'new', drink, moment: MOMENT };

  test('scales caffeine and cost by the portion', () => {
    const change = logDrink(records, { ...input, portion: 0.5 });
    expect(getLog(change)).toMatchObject({ caffeineMg: 80, cost: 1.25 });
  });

  test('leaves the profile unchanged for a stored drink', () => {
    expect(logDrink(records, input).set).toBeUndefined();
  });

  test('copies a catalog drink into the records', () => {
    const change = logDrink(records, { ...input, drink: { ...drink, id: 'other' } });
    expect(change.set.drinks.at(-1)).toMatchObject({ id: 'other', source: 'catalog' });
  });

  test('uses the price of the day that the log is dated', () => {
    const plan = { ...records.plan, prices: [{ from: TODAY, pricePerCan: 4 }] };
    const moment = { ...MOMENT, day: '2027-01-05' };
    expect(getLog(logDrink({ ...records, plan }, { ...input, moment })).cost).toBe(2.5);
  });

  test('dates a log from before the plan on its first day', () => {
    const moment = { ...MOMENT, day: '2027-01-02' };
    expect(getLog(logDrink(records, { ...input, moment })).day).toBe('2027-01-03');
  });
});

describe('editLog', () => {
  test('rescales the logged caffeine, not the corrected figure of the drink', () => {
    const corrected = { ...records, drinks: [{ ...drink, caffeineMg: 200 }] };
    expect(getLog(editLog(corrected, { id: storedLog.id, portion: 0.5 })).caffeineMg).toBe(80);
  });

  test('keeps the fields that are not edited', () => {
    const change = editLog(records, { id: storedLog.id, trigger: 'stress' });
    expect(getLog(change)).toEqual({ ...storedLog, trigger: 'stress' });
  });

  test('does not recreate a deleted log', () => {
    expect(editLog(records, { id: 'deleted', trigger: 'stress' })).toBeNull();
  });
});
