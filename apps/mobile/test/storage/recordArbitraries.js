import { GOAL_TYPES, PACE_FACTORS, TRIGGERS } from '@dwindle/schemas';
import { PORTIONS } from '@dwindle/taper';
import fc from 'fast-check';

const id = fc.uuid();
const text = fc.string({ unit: 'binary' });
const amount = fc.double({ min: 1, max: 1_000_000, noNaN: true });
const currency = fc.constantFrom('USD', 'JPY', 'BHD');
const trigger = fc.option(fc.constantFrom(...TRIGGERS));
const at = fc
  .date({ min: new Date('2026-01-01'), max: new Date('2036-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
const day = at.map(instant => instant.slice(0, 10));
const time = at.map(instant => instant.slice(11, 16));
const taper = {
  goalType: fc.constantFrom(...GOAL_TYPES),
  targetPerWeek: amount,
  paceFactor: fc.constantFrom(...PACE_FACTORS),
};

function generateCollection(fields, constraints) {
  return fc.uniqueArray(fc.record({ id, ...fields }), {
    selector: item => item.id,
    ...constraints,
  });
}

const drinks = generateCollection(
  {
    barcode: fc.option(fc.stringMatching(/^\d{13}$/)),
    brand: text,
    name: text,
    sizeMl: amount,
    caffeineMg: amount,
    market: fc.constantFrom('', 'UK'),
    caffeineBasis: fc.constantFrom('product', 'line', 'own'),
    source: fc.constantFrom('catalog', 'custom'),
    favorite: fc.boolean(),
    removed: fc.boolean(),
  },
  { minLength: 1 }
);

const goals = generateCollection({
  name: text,
  targetAmount: amount,
  currency,
  photoUri: fc.option(
    id.map(name => `photos/${name}.jpg`),
    { freq: 2 }
  ),
  createdAt: at,
  active: fc.boolean(),
  completedAt: fc.option(at),
  keptAmount: amount,
});

const settings = fc.record({
  appearance: fc.constantFrom('system', 'light', 'dark'),
  theme: text,
  market: fc.constantFrom(null, 'DE'),
  dayStartHour: fc.nat(23),
  bedtime: time,
  haptics: fc.boolean(),
  notifyCheckIn: fc.boolean(),
  checkInTime: time,
  notifyMilestones: fc.boolean(),
  coachConsentAt: fc.option(at),
});

function generateRecords(drinkList) {
  const drinkId = fc.constantFrom(...drinkList.map(drink => drink.id));
  return fc.record({
    plan: fc.option(
      fc.record({
        id,
        baselinePerWeek: amount,
        ...taper,
        startDate: day,
        currency,
        pricePerCan: amount,
        dailyLimitMg: fc.integer({ min: 10, max: 1000 }),
        usualDrinkId: drinkId,
        prices: fc.array(fc.record({ from: day, pricePerCan: amount })),
        schedules: fc.array(fc.record({ from: day, basePerWeek: amount, ...taper })),
      })
    ),
    settings,
    drinks: fc.constant(drinkList),
    goals,
    badges: fc.array(fc.record({ days: fc.nat(365), earnedAt: at, earnedDay: day })),
    estimates: generateCollection({
      at,
      from: day,
      to: day,
      cansPerDay: amount,
      caffeineMgPerCan: amount,
    }),
    activity: fc.record({
      lastOpenedDay: fc.option(day),
      absences: fc.array(fc.record({ from: day, to: day })),
    }),
    seenNotices: fc.array(text),
    drinkLogs: generateCollection({
      drinkId,
      at,
      day,
      time,
      portion: fc.constantFrom(...PORTIONS),
      caffeineMg: amount,
      cost: amount,
      trigger,
      note: fc.option(text),
      origin: fc.constantFrom('phone', 'watch'),
    }),
    skips: generateCollection({ at, day, time }),
    cravings: generateCollection({
      at,
      day,
      time,
      durationS: fc.nat(90),
      outcome: fc.constantFrom('resisted', 'slipped', null),
      trigger,
      drinkLogId: fc.option(id),
    }),
    coachMessages: generateCollection({
      at,
      day,
      time,
      role: fc.constantFrom('user', 'coach'),
      text,
      reported: fc.boolean(),
    }),
    watchReceipts: generateCollection({ at, needsTrigger: fc.boolean() }),
  });
}

/** Generates records that use every field of the stored format, with arbitrary Unicode text. */
export const recordsArbitrary = drinks.chain(generateRecords);
