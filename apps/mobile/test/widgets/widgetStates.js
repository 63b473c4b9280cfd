import { createEmptyRecords } from '../../src/storage';
import { createExampleRecords, createExampleTimelines } from '../support/exampleRecords';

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
