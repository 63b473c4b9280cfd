import { listPopularDrinks } from '@dwindle/catalog';
import {
  addDays,
  createBackdatedMoment,
  DAYS_PER_WEEK,
  deriveProgress,
  listEarnedBadges,
  weeklyQuotas,
} from '@dwindle/taper';

import { createDrinkLog } from '../../src/actions/logs';
import { createPlan } from '../../src/actions/onboarding';
import { createStoredDrink } from '../../src/actions/storedDrink';
import { createEmptyRecords } from '../../src/storage';

const LOG_TIMES = ['08:40', '15:10', '12:30', '10:15', '17:45', '19:20', '21:05'];
const CRAVINGS = [
  { time: '15:05', trigger: 'tiredness' },
  { time: '10:50', trigger: 'stress' },
  { time: '15:35', trigger: 'tiredness' },
  { time: '20:30', trigger: 'boredom' },
  { time: '14:20', trigger: 'tiredness' },
  { time: '11:15', trigger: 'stress' },
];
const DEFAULT_ANSWERS = { pricePerCan: 2.5, currency: 'GBP', goalType: 'stop', paceFactor: 0.2 };

function createDrinks() {
  const [redBull, monster, , , monsterMango] = listPopularDrinks('UK');
  return [monster, redBull, monsterMango].map(drink =>
    createStoredDrink({ ...drink, favorite: true })
  );
}

/** Spreads each week's quota over its days in half cans, so that every day is kept. */
function listOnPlanUsage(plan, dayCount) {
  const quotas = weeklyQuotas(plan);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const halfCanCount = 2 * (quotas[Math.floor(dayIndex / DAYS_PER_WEEK)] ?? quotas.at(-1));
    const extraHalfCan = dayIndex % DAYS_PER_WEEK < halfCanCount % DAYS_PER_WEEK ? 1 : 0;
    return (Math.floor(halfCanCount / DAYS_PER_WEEK) + extraHalfCan) / 2;
  });
}

function createLogs({ plan, drink, dailyUsage, hasTriggers }) {
  return dailyUsage.flatMap((usage, dayIndex) =>
    Array.from({ length: Math.ceil(usage) }, (_, canIndex) =>
      createDrinkLog(plan, {
        id: `log-${dayIndex}-${canIndex}`,
        drink,
        portion: Math.min(1, usage - canIndex),
        moment: createBackdatedMoment(
          addDays(plan.startDate, dayIndex),
          LOG_TIMES[canIndex % LOG_TIMES.length]
        ),
        trigger:
          hasTriggers && canIndex === 1 && dayIndex % 3 === 0
            ? CRAVINGS[(dayIndex / 3) % CRAVINGS.length].trigger
            : null,
      })
    )
  );
}

/** Returns one resisted craving for every second day. */
function createCravings(plan, dayCount) {
  return Array.from({ length: Math.floor(dayCount / 2) }, (_, index) => {
    const { time, trigger } = CRAVINGS[index % CRAVINGS.length];
    return {
      id: `craving-${index}`,
      ...createBackdatedMoment(addDays(plan.startDate, 2 * index), time),
      durationS: 90,
      outcome: 'resisted',
      trigger,
      drinkLogId: null,
    };
  });
}

/**
 * Returns the records of a plan that started `dayCount` days before `today`: by default 2 cans a
 * day of a 160 mg drink at GBP 2.50, stopping at the steady pace, with every quota used exactly.
 *
 * - `dailyUsage` lists the cans of each day from the start, and may include today.
 * - `hasTriggers` adds resisted cravings and logs with a trigger.
 * - `plan` and `settings` are merged into the defaults; any other option replaces that field.
 *
 * Earned badges are stored, and they and the one-time notices are marked as seen.
 */
export function createSampleRecords(today, options = {}) {
  const { dayCount = 0, cansPerDay = 2, dailyUsage, hasTriggers = false, ...overrides } = options;
  const emptyRecords = createEmptyRecords();
  const drinks = overrides.drinks ?? createDrinks();
  const [drink] = drinks;
  const startDate = addDays(today, -dayCount);
  const answers = { ...DEFAULT_ANSWERS, cansPerDay, drink };
  const plan = { ...createPlan({ id: 'sample-plan', startDate, answers }), ...overrides.plan };

  const usage = dailyUsage ?? listOnPlanUsage(plan, dayCount);
  const drinkLogs = createLogs({ plan, drink, dailyUsage: usage, hasTriggers });
  const badges = listEarnedBadges(deriveProgress({ plan, drinkLogs }, today)).map(badge => ({
    ...badge,
    earnedAt: createBackdatedMoment(badge.earnedDay, '09:00').at,
  }));

  return {
    ...emptyRecords,
    drinks,
    drinkLogs,
    badges,
    cravings: hasTriggers ? createCravings(plan, dayCount) : [],
    activity: { lastOpenedDay: today, absences: [] },
    seenNotices: [
      'withdrawal',
      'reminderOffer',
      `target:${startDate}`,
      ...badges.map(badge => `badge:${badge.days}`),
    ],
    ...overrides,
    plan,
    settings: { ...emptyRecords.settings, ...overrides.settings },
  };
}
