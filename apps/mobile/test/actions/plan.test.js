import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import { adjustPlan, correctSetUp } from '../../src/actions/plan';

const TODAY = '2027-01-06';
const ADJUSTMENT = { basePerWeek: 42, goalType: 'stop', targetPerWeek: 3, paceFactor: 0.1 };

const records = createSampleRecords(TODAY, { dayCount: 20 });
const [usualDrink] = records.drinks;

describe('adjustPlan', () => {
  test('changes nothing but the schedules', () => {
    const schedules = [{ ...ADJUSTMENT, from: TODAY, targetPerWeek: 0 }];
    expect(adjustPlan(records, { adjustment: ADJUSTMENT, usualDrink, today: TODAY })).toEqual({
      set: { plan: { ...records.plan, schedules } },
    });
  });

  const drinkInput = {
    adjustment: null,
    usualDrink: { ...usualDrink, id: 'other', favorite: false },
    today: TODAY,
  };

  test('a new usual drink alone starts no schedule', () => {
    expect(adjustPlan(records, drinkInput).set.plan).toEqual({
      ...records.plan,
      usualDrinkId: 'other',
    });
  });

  test('a new usual drink is stored as a favourite', () => {
    expect(adjustPlan(records, drinkInput).set.drinks).toContainEqual(
      expect.objectContaining({ id: 'other', favorite: true })
    );
  });
});

test('correctSetUp keeps the start date, currency and daily limit', () => {
  const setUp = {
    baselinePerWeek: 21,
    goalType: 'reduce',
    targetPerWeek: 7,
    paceFactor: 0.3,
    pricePerCan: 3,
  };
  expect(correctSetUp(records, { setUp, usualDrink }).set.plan).toEqual({
    ...records.plan,
    ...setUp,
  });
});
