import { fireEvent, screen } from '@testing-library/react-native';

import { CaffeineChart } from '../../src/screens/stats/caffeine/CaffeineChart';
import {
  advanceTime,
  failNextStorageRead,
  launchApp,
  openTab,
  pressControl,
  storeSubscription,
} from './productionApp';

const SAMPLE = { dayCount: 20, hasTriggers: true };

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

test.each([
  ['Your plan', 'Today', [/See plan/]],
  ['Adjust my plan', 'Today', [/See plan/, 'Adjust my plan']],
  ['History', 'Today', ['History']],
  ['Share', 'Today', [/^Streak/]],
  ['Where do you shop?', 'Today', ['Settings', /^Market/]],
  ['Currency', 'Today', ['Settings', /^Currency/]],
  ['Daily caffeine limit', 'Today', ['Settings', /^Daily caffeine limit/]],
  ['When does your day start?', 'Today', ['Settings', /^Day starts at/]],
  ['Delete all data?', 'Today', ['Settings', 'Delete all data']],
  ['Your drinks', 'Today', ['Settings', 'Your drinks']],
  ['Privacy policy', 'Today', ['Settings', 'About Dwindle', 'Privacy policy']],
  ['Monster Mango Loco', 'Today', ['Log drink', 'Monster Mango Loco', /^When/]],
  ['Custom drink', 'Today', ['Log drink', 'Custom drink']],
  ['Type the digits', 'Today', ['Scan a barcode', 'Type the digits']],
  ['New goal', 'Savings', ['Add a goal']],
  ['How this is counted', 'Savings', ['How this is counted']],
  ['Badges', 'Stats', ['2 badges']],
  ['Dwindle Plus', 'Stats', [/^Trigger Analytics/, 'See Dwindle Plus']],
  ['Talk it through, any hour', 'Coach', []],
])('"%s" opens from the %s tab', async (heading, tabName, buttonNames) => {
  await launchApp(SAMPLE);

  await openTab(tabName);
  for (const name of buttonNames) await pressControl(name);

  expect(getHeading(heading)).toBeOnTheScreen();
});

test('Stats draws its chart once it has a width', async () => {
  await launchApp(SAMPLE);
  await openTab('Stats');

  const chartFrame = screen.UNSAFE_getByType(CaffeineChart).children[0];
  fireEvent(chartFrame, 'layout', { nativeEvent: { layout: { width: 358 } } });
  await advanceTime();

  expect(screen.getByLabelText(/^Caffeine, /)).toBeOnTheScreen();
});

test('in week 0 the plan editor has the price field', async () => {
  await launchApp({ dayCount: 1 });
  await pressControl(/See plan/);

  await pressControl('Adjust my plan');

  expect(screen.getByLabelText('Price per can')).toBeOnTheScreen();
});

test('a log opens its editor', async () => {
  await launchApp({ dailyUsage: [1] });

  await pressControl(/1 can · 160 mg/);

  expect(screen.getByRole('button', { name: 'Delete log' })).toBeOnTheScreen();
});

test('unreadable storage opens the recovery screen', async () => {
  failNextStorageRead();

  await launchApp();

  expect(getHeading('Your data could not be opened')).toBeOnTheScreen();
});

test('a log over the quota opens the Slip Sheet', async () => {
  await launchApp({ dayCount: 1, dailyUsage: [14] });

  await pressControl('Log one Monster Original');

  expect(getHeading('That happens.')).toBeOnTheScreen();
});

test('a new badge opens its celebration', async () => {
  await launchApp({ dayCount: 7, seenNotices: [] });

  await advanceTime();

  expect(getHeading('7-day badge earned')).toBeOnTheScreen();
});

test('a saved goal is shown on Savings', async () => {
  await launchApp(SAMPLE);
  await openTab('Savings');
  await pressControl('Add a goal');

  fireEvent.changeText(screen.getByLabelText('What are you saving for?'), 'Headphones');
  fireEvent.changeText(screen.getByLabelText('How much is it?'), '120');
  await pressControl('Save goal');

  expect(getHeading('Headphones')).toBeOnTheScreen();
});

test('the Craving Reset runs to its last step', async () => {
  await launchApp(SAMPLE);
  await pressControl('Craving');

  jest.setSystemTime(Date.now() + 90_000);
  await advanceTime();
  await pressControl('Yes');

  expect(getHeading('You rode it out.')).toBeOnTheScreen();
});

describe('with Plus', () => {
  beforeEach(async () => {
    await storeSubscription();
    await launchApp(SAMPLE);
  });

  test('Trigger Analytics shows its report', async () => {
    await openTab('Stats');

    await pressControl('Trigger Analytics');

    expect(getHeading('When cravings come')).toBeOnTheScreen();
  });

  test('the Coach shows a reply', async () => {
    await openTab('Coach');

    fireEvent.changeText(screen.getByLabelText('Message'), 'I have chest pain');
    await pressControl('Send');

    expect(screen.getByText('Get help now')).toBeOnTheScreen();
  });
});
