import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, launchApp, openTab, pressControl } from './productionApp';

const [, setScreenReaderEnabled] = AccessibilityInfo.addEventListener.mock.calls.find(
  ([eventName]) => eventName === 'screenReaderChanged'
);

beforeEach(async () => {
  setScreenReaderEnabled(true);
  await launchApp({ dayCount: 1 });
});

test('a sheet moves the focus to its heading', async () => {
  await openTab('Savings');

  await pressControl('How this is counted');

  const [[view, eventType]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
  expect([view.props.children, eventType]).toEqual(['How this is counted', 'focus']);
});

test('a validation error is announced', async () => {
  await openTab('Savings');
  await pressControl('Add a goal');

  await pressControl('Save goal');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Give your goal a name.',
    { queue: true }
  );
});

test('Undo stays available for longer than 5 seconds', async () => {
  await pressControl('Log one Monster Original');

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a switch has the label prop that the native view reads', async () => {
  await pressControl('Settings');

  expect(screen.getByRole('switch', { name: 'Vibration' })).toHaveProp('accessibilityLabel');
});
