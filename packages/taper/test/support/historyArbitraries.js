import { PACE_FACTORS } from '@dwindle/schemas';
import fc from 'fast-check';

import { PORTIONS } from '../../src/index.js';
import { createEstimate, createLog, createSkip, getDay, PLAN } from './examplePlan.js';

export const dayIndexArbitrary = fc.nat(45);

function createHalvesArbitrary(min, max) {
  return fc.integer({ min: min * 2, max: max * 2 }).map(halves => halves / 2);
}

function createScheduleArbitrary(basePerWeek) {
  return fc
    .record({
      targetPerWeek: fc.oneof(fc.constant(0), createHalvesArbitrary(0, basePerWeek - 0.5)),
      paceFactor: fc.constantFrom(...PACE_FACTORS),
    })
    .map(goal => ({ ...goal, basePerWeek, goalType: goal.targetPerWeek > 0 ? 'reduce' : 'stop' }));
}

/** Generates up to three values with distinct, ascending `from` days. */
function createDatedArbitrary(valueArbitrary) {
  return fc
    .uniqueArray(fc.tuple(dayIndexArbitrary, valueArbitrary), {
      maxLength: 3,
      selector: ([dayIndex]) => dayIndex,
    })
    .map(entries =>
      [...entries]
        .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
        .map(([dayIndex, value]) => ({ ...value, from: getDay(dayIndex) }))
    );
}

export const adjustmentArbitrary = createHalvesArbitrary(0.5, 42).chain(createScheduleArbitrary);

const priceArbitrary = fc.nat(900).map(cents => ({ pricePerCan: cents / 100 }));

const planArbitrary = fc
  .record({
    setUp: createHalvesArbitrary(0.5, 4).chain(cansPerDay =>
      createScheduleArbitrary(cansPerDay * 7)
    ),
    price: priceArbitrary,
    prices: createDatedArbitrary(priceArbitrary),
    schedules: createDatedArbitrary(adjustmentArbitrary),
  })
  .map(({ setUp: { basePerWeek, ...goal }, price, prices, schedules }) => ({
    ...PLAN,
    ...goal,
    ...price,
    baselinePerWeek: basePerWeek,
    prices,
    schedules,
  }));

const logArbitrary = fc
  .tuple(dayIndexArbitrary, fc.constantFrom(...PORTIONS))
  .map(([dayIndex, portion]) => createLog(dayIndex, { portion }));

const estimateArbitrary = fc
  .tuple(dayIndexArbitrary, fc.integer({ min: 2, max: 12 }), createHalvesArbitrary(0.5, 4))
  .map(([dayIndex, span, cansPerDay]) => createEstimate(dayIndex, dayIndex + span, cansPerDay));

/** Generates a plan with unsorted logs, skips and estimates. */
export const recordsArbitrary = fc.record({
  plan: planArbitrary,
  drinkLogs: fc
    .array(logArbitrary, { maxLength: 90, size: 'max' })
    .chain(logs => fc.shuffledSubarray(logs, { minLength: logs.length })),
  skips: fc.array(dayIndexArbitrary.map(createSkip), { maxLength: 40, size: 'max' }),
  estimates: fc.array(estimateArbitrary, { maxLength: 2 }),
});
