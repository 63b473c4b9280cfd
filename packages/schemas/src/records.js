// Stored format 1. Data in this format is on users' devices: a constraint may be relaxed, but
// anything else needs a new format version and a migration.
import { GOAL_TYPES, PACE_FACTORS, TRIGGERS } from './enums.js';
import { LIMITS } from './limits.js';

// The year range bounds the number of days that a restored file can make the app iterate over.
const YEAR_PATTERN = '(?:19[7-9]\\d|2[01]\\d\\d)';
const MONTH_AND_DAY_PATTERN = '(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])';
const DAY_PATTERN = `${YEAR_PATTERN}-${MONTH_AND_DAY_PATTERN}`;
const TIME_PATTERN = '(?:[01]\\d|2[0-3]):[0-5]\\d';

function defineObject(properties) {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

function defineArray(items) {
  return { type: 'array', items };
}

function defineRange({ min, max }) {
  return { type: 'number', minimum: min, maximum: max };
}

function allowNull(schema) {
  return { ...schema, type: [schema.type, 'null'] };
}

const boolean = { type: 'boolean' };
const string = { type: 'string' };
const id = string;
const quantity = { type: 'number', minimum: 0 };
const day = { type: 'string', pattern: `^${DAY_PATTERN}$` };
const time = { type: 'string', pattern: `^${TIME_PATTERN}$` };
const instant = {
  type: 'string',
  pattern: `^${DAY_PATTERN}T${TIME_PATTERN}:[0-5]\\d(?:\\.\\d{3})?Z$`,
};
const moment = { at: instant, day, time };
const currency = { type: 'string', pattern: '^[A-Z]{3}$' };
const relativePath = { type: 'string', pattern: '^([\\w-]+/)*[\\w-]+\\.\\w+$' };
const trigger = { enum: [...TRIGGERS, null] };
const pricePerCan = defineRange(LIMITS.pricePerCan);
const taper = {
  goalType: { enum: GOAL_TYPES },
  targetPerWeek: quantity,
  paceFactor: { enum: PACE_FACTORS },
};

const plan = defineObject({
  id,
  baselinePerWeek: quantity,
  ...taper,
  startDate: day,
  currency,
  pricePerCan,
  dailyLimitMg: defineRange(LIMITS.dailyLimitMg),
  usualDrinkId: id,
  prices: defineArray(defineObject({ from: day, pricePerCan })),
  schedules: defineArray(defineObject({ from: day, basePerWeek: quantity, ...taper })),
});

const settings = defineObject({
  appearance: { enum: ['system', 'light', 'dark'] },
  theme: string,
  market: allowNull(string),
  dayStartHour: { type: 'integer', minimum: 0, maximum: 23 },
  bedtime: time,
  haptics: boolean,
  notifyCheckIn: boolean,
  checkInTime: time,
  notifyMilestones: boolean,
  coachConsentAt: allowNull(instant),
});

// Catalog drinks may lie outside the Custom form's limits, so those do not apply here.
const drink = defineObject({
  id,
  barcode: allowNull({ type: 'string', pattern: '^\\d{13}$' }),
  brand: string,
  name: string,
  sizeMl: quantity,
  caffeineMg: quantity,
  market: string,
  caffeineBasis: { enum: ['product', 'line', 'own'] },
  source: { enum: ['catalog', 'custom'] },
  favorite: boolean,
  removed: boolean,
});

const goal = defineObject({
  id,
  name: string,
  targetAmount: defineRange(LIMITS.goalAmount),
  currency,
  photoUri: allowNull(relativePath),
  createdAt: instant,
  active: boolean,
  completedAt: allowNull(instant),
  keptAmount: quantity,
});

const estimate = defineObject({
  id,
  at: instant,
  from: day,
  to: day,
  cansPerDay: quantity,
  caffeineMgPerCan: quantity,
});

const activity = defineObject({
  lastOpenedDay: allowNull(day),
  absences: defineArray(defineObject({ from: day, to: day })),
});

const drinkLog = defineObject({
  id,
  drinkId: id,
  ...moment,
  portion: defineRange(LIMITS.portion),
  caffeineMg: quantity,
  cost: quantity,
  trigger,
  note: allowNull(string),
  origin: { enum: ['phone', 'watch'] },
});

const craving = defineObject({
  id,
  ...moment,
  durationS: quantity,
  outcome: { enum: ['resisted', 'slipped', null] },
  trigger,
  drinkLogId: allowNull(id),
});

const coachMessage = defineObject({
  id,
  ...moment,
  role: { enum: ['user', 'coach'] },
  text: string,
  reported: boolean,
});

/** The records that share one storage key. */
export const profileSchema = defineObject({
  plan: allowNull(plan),
  settings,
  drinks: defineArray(drink),
  goals: defineArray(goal),
  badges: defineArray(defineObject({ days: quantity, earnedAt: instant, earnedDay: day })),
  estimates: defineArray(estimate),
  activity,
  seenNotices: defineArray(string),
});

/** The records that grow with time, stored under one key for each month. */
export const eventsSchema = defineObject({
  drinkLogs: defineArray(drinkLog),
  skips: defineArray(defineObject({ id, ...moment })),
  cravings: defineArray(craving),
  coachMessages: defineArray(coachMessage),
  watchReceipts: defineArray(defineObject({ id, at: instant, needsTrigger: boolean })),
});
