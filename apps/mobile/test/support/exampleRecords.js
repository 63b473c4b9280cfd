import { addDays, createSnapshot } from '@dwindle/taper';

import { createDrinkLog } from '../../src/actions/logs';
import { createEmptyRecords } from '../../src/storage';
import { THEMES } from '../../src/styles';
import { createFormatters } from '../../src/utils/format';
import { createWidgetTimelines } from '../../src/widgets/timelines';
import { UK_LOCALE } from './locale';

export const TODAY = '2027-01-18';

const DRINK = {
  id: 'volt',
  barcode: null,
  brand: 'Volt',
  name: 'Original',
  sizeMl: 500,
  caffeineMg: 160,
  market: 'UK',
  caffeineBasis: 'own',
  source: 'custom',
  favorite: true,
  removed: false,
};

const PLAN = {
  id: 'plan-1',
  baselinePerWeek: 14,
  goalType: 'stop',
  targetPerWeek: 0,
  paceFactor: 0.2,
  startDate: '2027-01-06',
  currency: 'GBP',
  pricePerCan: 2.5,
  dailyLimitMg: 400,
  usualDrinkId: DRINK.id,
  prices: [],
  schedules: [],
};

const GOAL = {
  id: 'goal-1',
  name: 'Headphones',
  targetAmount: 120,
  currency: 'GBP',
  photoUri: null,
  createdAt: '2027-01-06T12:00:00.000Z',
  active: true,
  completedAt: null,
  keptAmount: 0,
};

/** Returns records of a 14, 11, 9 plan. `canCounts` has the cans of each day of week 1 so far. */
export function createExampleRecords(canCounts = [2, 2, 2, 1, 1, 1]) {
  const drinkLogs = canCounts.flatMap((canCount, offset) => {
    const day = addDays('2027-01-13', offset);
    const moment = { at: `${day}T08:00:00.000Z`, day, time: '08:00' };
    return Array.from({ length: canCount }, (_, index) =>
      createDrinkLog(PLAN, { id: `${day}-${index}`, drink: DRINK, moment })
    );
  });
  return { ...createEmptyRecords(), plan: PLAN, drinks: [DRINK], goals: [GOAL], drinkLogs };
}

export function createExampleTimelines({
  records = createExampleRecords(),
  today = TODAY,
  canUsePlusWidgets = true,
} = {}) {
  const formatters = createFormatters(UK_LOCALE, 'GBP', today);
  return createWidgetTimelines(createSnapshot(records, today, THEMES.peach), {
    formatters,
    canUsePlusWidgets,
  });
}
