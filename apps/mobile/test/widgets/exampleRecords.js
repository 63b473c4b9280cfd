import { addDays, createSnapshot } from '@dwindle/taper';

import { createDrinkLog } from '../../src/actions/logs';
import { createEmptyRecords } from '../../src/storage';
import { THEMES } from '../../src/styles';
import { createFormatters } from '../../src/utils/format';
import { createWidgetTimelines } from '../../src/widgets/timelines';
import { UK_LOCALE } from '../support/locale';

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

function createState(title, { props }, texts) {
  return { title, props, texts };
}

const timelines = createExampleTimelines();

/** Each state of a widget, with texts that every Home Screen size must show. */
export const WIDGET_STATES = [
  createState('on budget', timelines.BudgetWidget[0], [
    '9',
    'of 11 cans',
    '2 left this week',
    '12 days',
  ]),
  createState('in a new week', timelines.BudgetWidget[2], ['0', 'of 9 cans', '14 days']),
  createState(
    'over budget',
    createExampleTimelines({ records: createExampleRecords([12]) }).BudgetWidget[0],
    ['12', '1 over this week']
  ),
  createState('at a quota of 0', createExampleTimelines({ today: '2027-05-01' }).BudgetWidget[0], [
    '102',
    'days free',
  ]),
  createState(
    'before set-up',
    createExampleTimelines({ records: createEmptyRecords() }).BudgetWidget[0],
    ['Tap to make your plan']
  ),
  createState('past its last day', timelines.BudgetWidget.at(-1), ['Tap to catch up']),
  createState('showing caffeine', timelines.CaffeineWidget[0], [
    '160',
    'of 400 mg',
    'Under limit today',
  ]),
  createState('showing a goal', timelines.SavingsWidget[0], [
    'Headphones',
    '£40.00',
    'of £120.00',
    '33%',
  ]),
  createState(
    'without a goal',
    createExampleTimelines({ records: { ...createExampleRecords(), goals: [] } }).SavingsWidget[0],
    ['£40.00', 'Pick something you want']
  ),
];
