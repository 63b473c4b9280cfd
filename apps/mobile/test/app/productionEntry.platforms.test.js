import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressControl } from './productionApp';

async function completeOnboarding() {
  await pressControl('Continue');
  await pressControl(/^Monster Original/, 'radio');
  await pressControl('Continue');
  fireEvent.changeText(screen.getByLabelText('Price per can'), '2.50');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('See my plan');
  await pressControl('Start my plan');
}

test('a drink logged after Onboarding is still there after a relaunch', async () => {
  await launchApp();
  await completeOnboarding();
  await pressControl('Log one Monster Original');

  screen.unmount();
  await launchApp();

  expect(screen.getByText('13 left this week')).toBeOnTheScreen();
});
