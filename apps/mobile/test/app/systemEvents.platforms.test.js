import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Toast } from '../../src/components/Toast';
import { listHistoryEntries } from '../../src/screens/history/listHistoryEntries';
import { ProgressTiles } from '../../src/screens/stats/ProgressTiles';
import { emitNativeEvent, launchApp, pressControl, setLaunchNotification } from './productionApp';

jest.mock('../../src/screens/history/listHistoryEntries');
jest.mock('../../src/screens/stats/ProgressTiles');

const SAMPLE = { dayCount: 1 };

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

function throwRenderingError() {
  throw new Error('Simulated rendering error');
}

afterEach(() => {
  ProgressTiles.mockReset();
});

test('the URL that launches the app opens its screen', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('dwindle://log');

  await launchApp(SAMPLE);

  expect(queryHeading('Log a drink')).toBeOnTheScreen();
});

test('a root mounted again in the same process opens its own launch URL', async () => {
  await launchApp(SAMPLE);
  screen.unmount();
  Linking.getInitialURL.mockResolvedValueOnce('dwindle://savings');

  await launchApp();

  expect(queryHeading('Savings')).toBeOnTheScreen();
});

test.each([
  ['dwindle://badges', 'Badges'],
  ['dwindle://today', 'Today'],
])('the notification for %s that launches the app opens %s', async (url, heading) => {
  setLaunchNotification(url);

  await launchApp(SAMPLE);

  expect(queryHeading(heading)).toBeOnTheScreen();
});

test('a toast moves to the top while the keyboard is visible', async () => {
  await launchApp(SAMPLE);
  await pressControl('Log one Monster Original');

  await emitNativeEvent('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } });
  expect(screen.UNSAFE_getByType(Toast).props.isAtTop).toBe(true);

  await emitNativeEvent('keyboardDidHide');
  expect(screen.UNSAFE_getByType(Toast).props.isAtTop).toBe(false);
});

test('"Try again" after a rendering error returns to Today', async () => {
  listHistoryEntries.mockImplementation(throwRenderingError);
  await launchApp(SAMPLE);
  await pressControl('History');
  // React logs an error that a boundary catches.
  console.error.mockClear();

  await pressControl('Try again');

  expect(queryHeading('Today')).toBeOnTheScreen();
});

test('a rendering error in a hidden tab leaves Today on the screen', async () => {
  ProgressTiles.mockImplementation(throwRenderingError);

  await launchApp(SAMPLE);
  console.error.mockClear();

  expect(ProgressTiles).toHaveBeenCalled();
  expect(queryHeading('Today')).toBeOnTheScreen();
});
